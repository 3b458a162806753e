import { createReminderServices } from '@/services/reminders/ReminderServices';
import { createLocalReminderStore } from '@/services/reminders/createLocalReminderStore';

import { createTestServer } from '../../support/createTestServer';
import { buildReminder } from '../../support/reminderBuilders';
import { startTestDevice, syncDevices, type TestDevice } from '../../support/startTestDevice';

const reminder = buildReminder({ dueDate: '2027-03-01', repeatRule: 'FREQ=WEEKLY' });

async function startDevices() {
    const server = await createTestServer();
    const phone = await startTestDevice(await server.createSignedInDevice());
    const tablet = await startTestDevice(await server.createSignedInDevice());
    await phone.saveRecords('reminder', [reminder]);
    await syncDevices(phone, tablet);
    return { phone, tablet };
}

function completeReminder(device: TestDevice) {
    return createLocalReminderStore(device).completeReminder(reminder.id, '2027-03-01');
}

it('has one open reminder after a completion elsewhere and three syncs', async () => {
    const { phone, tablet } = await startDevices();
    await completeReminder(tablet);

    await syncDevices(tablet, phone, tablet, phone, tablet, phone);

    expect(await phone.listRecords('reminder')).toMatchObject([{ dueDate: '2027-03-08', done: false }]);
});

it('advances once when two devices complete the same occurrence', async () => {
    const { phone, tablet } = await startDevices();
    await completeReminder(phone);
    await completeReminder(tablet);

    await syncDevices(phone, tablet, phone);

    expect(await phone.listRecords('reminder')).toMatchObject([{ dueDate: '2027-03-08', done: false }]);
});

it('cancels the notification of an occurrence that was completed elsewhere', async () => {
    const { phone, tablet } = await startDevices();
    const { notifications } = await createReminderServices(phone);
    await notifications.reconcileNotifications();
    await completeReminder(tablet);

    await syncDevices(tablet, phone);
    await notifications.reconcileNotifications();

    expect(phone.platform.notifier.listPending()[0]?.fireTime).toBe(Date.parse('2027-03-08T09:00Z'));
});
