import { listOpenReminders } from '@/database/reminders/reminderRepository';
import type { ReminderDraft } from '@/schemas/reminders/reminder';
import { createSystemReminderCache, createSystemReminderStateStore } from '@/services/reminders/SystemReminderCache';

import { createEventKitPlatform } from '../../support/createEventKitPlatform';
import { createReminderAsync, eventKit, getCalendars } from '../../support/eventKitMock';
import { openTestDatabase } from '../../support/openTestDatabase';

const draft: ReminderDraft = {
    title: 'Pay rent',
    startDate: '2027-01-29',
    dueDate: '2027-01-31',
    time: null,
    repeatRule: null
};

afterEach(() => jest.restoreAllMocks());

/** Los Angeles is eight hours behind UTC in January. */
async function openStore(fields?: Partial<ReminderDraft>) {
    const platform = createEventKitPlatform({ timeZone: 'America/Los_Angeles' });
    const database = await openTestDatabase({}, platform);
    const store = createSystemReminderCache(platform.systemReminderStore, database, createSystemReminderStateStore());
    if (fields) {
        await store.createReminder({ ...draft, ...fields });
    }
    return {
        store,
        systemId: eventKit.reminders[0]?.id ?? '',
        listCached: () => database.runQuery((orm) => listOpenReminders(orm, '2028-01-01', 10))
    };
}

describe('writing to EventKit', () => {
    it('sends a reminder without a time as all-day local midnights', async () => {
        await openStore({});

        expect(eventKit.reminders).toMatchObject([
            { startDate: '2027-01-29T08:00:00.000Z', dueDate: '2027-01-31T08:00:00.000Z', allDay: true, alarms: [] }
        ]);
    });

    it('gives a timed reminder an alarm', async () => {
        await openStore({ time: '18:00' });

        expect(eventKit.reminders).toMatchObject([
            { allDay: false, alarms: [{ absoluteDate: '2027-02-01T02:00:00.000Z' }] }
        ]);
    });

    it.each([
        ['FREQ=MONTHLY', { frequency: 'monthly', daysOfTheMonth: [28, 29, 30, 31], setPositions: [-1] }],
        [
            'FREQ=WEEKLY;BYDAY=MO,SU',
            {
                daysOfTheWeek: [
                    { dayOfTheWeek: 2, weekNumber: 0 },
                    { dayOfTheWeek: 1, weekNumber: 0 }
                ]
            }
        ],
        ['FREQ=DAILY;UNTIL=20270301', { endDate: '2027-03-02T07:59:59.000Z' }]
    ])('converts the rule %s', async (repeatRule, expectedRule) => {
        await openStore({ repeatRule });

        expect(eventKit.reminders[0]?.recurrenceRule).toMatchObject(expectedRule);
    });

    it('moves the alarm with the time, and keeps the notes and alarms of other apps', async () => {
        const { store } = await openStore();
        const dueDate = '2027-01-31T17:00:00.000Z';
        const systemId = await createReminderAsync(null, {
            title: 'Call',
            notes: 'Ask for a refund',
            dueDate,
            alarms: [{ absoluteDate: dueDate }, { relativeOffset: -30 }]
        });

        await store.updateReminder(systemId, { time: '10:00' });

        expect(eventKit.reminders).toMatchObject([
            {
                notes: 'Ask for a refund',
                alarms: [{ relativeOffset: -30 }, { absoluteDate: '2027-01-31T18:00:00.000Z' }]
            }
        ]);
    });

    it('advances once when a completion is retried', async () => {
        const { store, systemId, listCached } = await openStore({ repeatRule: 'FREQ=WEEKLY' });

        await Promise.all([1, 2, 3].map(() => store.completeReminder(systemId, '2027-01-31')));

        expect(await listCached()).toMatchObject([{ systemId, dueDate: '2027-02-07' }]);
    });

    it('leaves no completed copy when a repeating completion is undone', async () => {
        const { store, systemId } = await openStore({ repeatRule: 'FREQ=WEEKLY' });
        const revertWrite = await store.completeReminder(systemId, '2027-01-31');

        await revertWrite?.();

        expect(eventKit.reminders).toMatchObject([{ id: systemId, dueDate: '2027-01-31T08:00:00.000Z' }]);
    });

    it('recreates a deleted reminder on Undo', async () => {
        const { store, systemId, listCached } = await openStore({});
        const revertWrite = await store.deleteReminder(systemId);

        await revertWrite?.();

        expect(await listCached()).toMatchObject([draft]);
    });
});

describe('reading from EventKit', () => {
    it.each<Partial<ReminderDraft>>([
        { time: '00:00' },
        { time: '23:30' },
        { repeatRule: 'FREQ=MONTHLY' },
        { repeatRule: 'FREQ=MONTHLY;INTERVAL=2;BYDAY=-1SU;COUNT=4' },
        { repeatRule: 'FREQ=DAILY;UNTIL=20270301' }
    ])('returns %j as it was saved', async (fields) => {
        const { listCached } = await openStore(fields);

        expect(await listCached()).toMatchObject([{ ...draft, ...fields }]);
    });

    it('starts a reminder that has no start date on its due date', async () => {
        const { store, listCached } = await openStore();
        await createReminderAsync(null, { title: 'Call', dueDate: '2027-02-01T02:00:00.000Z' });

        await store.refreshCache();

        expect(await listCached()).toMatchObject([{ startDate: '2027-01-31', dueDate: '2027-01-31', time: '18:00' }]);
    });

    it('drops a reminder that was deleted in another app', async () => {
        const { store, listCached } = await openStore({});
        eventKit.reminders = [];

        await store.refreshCache();

        expect(await listCached()).toEqual([]);
    });

    it('keeps the cache when the listing fails', async () => {
        const { store, listCached } = await openStore({});
        jest.spyOn(console, 'error').mockImplementation();
        getCalendars.mockRejectedValueOnce(new Error('EventKit is unavailable'));

        await store.refreshCache();

        expect(await listCached()).toHaveLength(1);
    });

    it('empties the cache when permission is withdrawn', async () => {
        const { store, listCached } = await openStore({});
        eventKit.permission = 'denied';

        await store.refreshCache();

        expect(await listCached()).toEqual([]);
    });
});
