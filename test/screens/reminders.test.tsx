import { act, screen, waitFor, within } from '@testing-library/react-native';

import type { LocalReminder } from '@/schemas/reminders/reminder';

import { createEventKitPlatform } from '../support/createEventKitPlatform';
import { createTestPlatform } from '../support/createTestPlatform';
import { createReminderAsync, eventKit } from '../support/eventKitMock';
import { enterText, pickValue, pressButton, pressControl, setSwitch } from '../support/interactions';
import { buildReminder } from '../support/reminderBuilders';
import { renderApp } from '../support/renderApp';

function renderWithReminder(path: string, fields: Partial<LocalReminder> = {}) {
    return renderApp({ path, records: { reminder: [buildReminder(fields)] } });
}

function expectInGroup(label: string, text = 'Renew passport') {
    return waitFor(() => expect(within(screen.getByLabelText(label)).getByText(text)).toBeOnTheScreen());
}

describe('reminders', () => {
    it('lists a started reminder in Tasks under Today', async () => {
        await renderWithReminder('/tasks', { startDate: '2027-01-10', dueDate: '2027-01-20' });

        await expectInGroup('Today');
    });

    it('lists a reminder past its due date in Tasks under Overdue', async () => {
        await renderWithReminder('/tasks', { dueDate: '2027-01-13' });

        await expectInGroup('Overdue');
    });

    it('finds a reminder that has not started by search', async () => {
        await renderWithReminder('/search', { dueDate: '2027-06-01' });

        await enterText('Search everything', 'passport');

        expect(await screen.findByText('Renew passport')).toBeOnTheScreen();
    });

    it('adds a reminder from Quick add', async () => {
        await renderApp({ path: '/day/2027-01-14' });
        await pressButton('Quick add');
        await pressControl('radio', 'Reminder');
        await enterText('Title', 'Call the dentist 3pm');

        await pressButton('Add reminder');

        await expectInGroup('Reminders', 'Today · 15:00');
    });

    it('saves a time and a repeat rule', async () => {
        await renderWithReminder('/reminders');
        await pressButton(/^Renew passport/);
        await setSwitch('At a set time', true);
        await pickValue('Time', { time: '18:30' });
        await pressButton(/^Repeat/);
        await pressControl('radio', 'Every day');

        await pressButton('Save');

        await expectInGroup('Due today', 'Today · 18:30 · Every day');
    });

    it('describes a monthly rule by its first due date in a shorter month', async () => {
        await renderWithReminder('/reminders', {
            repeatRule: 'FREQ=MONTHLY',
            anchorDate: '2026-12-31',
            startDate: '2027-01-14',
            dueDate: '2027-02-28'
        });

        await pressButton(/^Renew passport/);

        expect(await screen.findByRole('button', { name: /^Repeat/ })).toHaveTextContent(/day 31/);
    });

    it('reopens a completed reminder on Undo', async () => {
        await renderWithReminder('/reminders');
        await pressControl('checkbox', 'Renew passport');
        await expectInGroup('Completed');

        await pressButton('Undo');

        await expectInGroup('Due today');
    });

    it('deletes a reminder from its editor', async () => {
        await renderWithReminder('/reminders');
        await pressButton(/^Renew passport/);

        await pressButton('Delete reminder');

        expect(await screen.findByText('Nothing to remember')).toBeOnTheScreen();
    });
});

describe('with a system store', () => {
    it('lists an undated reminder from another app once access is allowed', async () => {
        const platform = createEventKitPlatform();
        eventKit.permission = 'undetermined';
        await createReminderAsync(null, { title: 'Buy stamps' });
        await renderApp({ platform, path: '/reminders' });

        await pressButton('Allow');

        await expectInGroup('No date', 'Buy stamps');
    });

    it('completes a synced reminder in its own store', async () => {
        await renderApp({
            platform: createEventKitPlatform(),
            path: '/reminders',
            records: { reminder: [buildReminder()] }
        });

        await pressControl('checkbox', 'Renew passport');

        await expectInGroup('Completed');
        expect(eventKit.reminders).toEqual([]);
    });

    it('keeps the form open with an error when permission is denied', async () => {
        const platform = createEventKitPlatform();
        eventKit.permission = 'denied';
        await renderApp({ platform, path: '/reminders/new?title=Buy stamps' });

        await pressButton('Save');

        await screen.findByText('Fernday cannot use your reminders. Allow access in Settings.');
        expect(screen.getByDisplayValue('Buy stamps')).toBeOnTheScreen();
    });

    it('recovers when the user returns from allowing access in Settings', async () => {
        const platform = createEventKitPlatform();
        eventKit.permission = 'denied';
        await renderApp({ platform, path: '/reminders' });
        await screen.findByText('Allow access in Settings');

        eventKit.permission = 'granted';
        await act(async () => platform.lifecycle.setForeground(true));

        await waitFor(() => expect(screen.queryByText('Allow access in Settings')).toBeNull());
    });
});

describe('notifications', () => {
    it('asks for permission when the first alert is saved', async () => {
        const platform = createTestPlatform();
        platform.notifier.state.permission = 'undetermined';
        await renderApp({ platform, path: '/reminders/new?title=Call&time=15:00' });

        await pressButton('Save');

        await waitFor(() => expect(platform.notifier.listPending()).toHaveLength(1));
        expect(platform.notifier.state.requestCount).toBe(1);
    });

    it('opens the item of the notification that launched the app', async () => {
        const platform = createTestPlatform();
        const reminder = buildReminder();
        platform.notifier.tapNotification(`/reminders/${reminder.id}`);

        await renderApp({ platform, records: { reminder: [reminder] } });

        expect(await screen.findByDisplayValue('Renew passport')).toBeOnTheScreen();
    });

    it('opens the Log tab from the daily prompt while the app is running', async () => {
        const { platform } = await renderApp({ path: '/reminders' });

        await act(async () => platform.notifier.tapNotification('/log'));

        expect(await screen.findByRole('tab', { name: 'Log', selected: true })).toBeOnTheScreen();
    });

    it('schedules the daily prompt when it is switched on in Settings', async () => {
        const { platform } = await renderApp({ path: '/settings' });

        await setSwitch('Daily prompt to log', true);

        await waitFor(() => expect(platform.notifier.listPending()).toHaveLength(60));
    });
});
