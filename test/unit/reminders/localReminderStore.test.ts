import { listRemindersOfDay } from '@/database/reminders/reminderRepository';
import { reminderTable } from '@/database/reminders/reminderTables';
import { changeDueDate, changeStartDate } from '@/domain/reminders/reminderDrafts';
import type { LocalReminder } from '@/schemas/reminders/reminder';
import { createLocalReminderStore } from '@/services/reminders/createLocalReminderStore';
import { createClockStore } from '@/stores/clockStore';

import { createTestClock } from '../../support/createTestPlatform';
import { openTestDatabase } from '../../support/openTestDatabase';
import { buildReminder } from '../../support/reminderBuilders';

async function openStore(fields: Partial<LocalReminder>) {
    const reminder = buildReminder(fields);
    const database = await openTestDatabase({ reminder: [reminder] });
    const store = createLocalReminderStore({ database, clockStore: createClockStore(createTestClock()) });
    const listRows = () => database.runQuery((orm) => orm.select().from(reminderTable));

    /** Completes the current occurrence and returns the next due date. */
    async function completeOccurrence() {
        await store.completeReminder(reminder.id, (await listRows())[0]?.dueDate ?? null);
        const [row] = await listRows();
        return row?.done ? 'done' : row?.dueDate;
    }

    return { id: reminder.id, database, store, listRows, completeOccurrence };
}

describe('completion', () => {
    it.each([
        ['FREQ=MONTHLY', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
        ['FREQ=MONTHLY', '2027-01-30', ['2027-02-28', '2027-03-30']],
        ['FREQ=YEARLY', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
        ['FREQ=YEARLY;INTERVAL=10', '2027-03-01', ['2037-03-01']],
        ['FREQ=WEEKLY;BYDAY=MO,TH', '2027-01-14', ['2027-01-18', '2027-01-21']],
        ['FREQ=MONTHLY;BYDAY=2TH', '2027-01-14', ['2027-02-11']],
        ['FREQ=DAILY;COUNT=2', '2027-01-14', ['2027-01-15', 'done']],
        ['FREQ=WEEKLY;UNTIL=20270121', '2027-01-14', ['2027-01-21', 'done']],
        [null, '2027-01-14', ['done']]
    ])('advances %s from %s', async (repeatRule, dueDate, expected) => {
        const { completeOccurrence } = await openStore({ dueDate, repeatRule });

        const results = [];
        while (results.length < expected.length) {
            results.push(await completeOccurrence());
        }

        expect(results).toEqual(expected);
    });

    it('keeps the gap between the start and due dates', async () => {
        const { completeOccurrence, listRows } = await openStore({
            startDate: '2027-01-28',
            dueDate: '2027-01-31',
            repeatRule: 'FREQ=MONTHLY'
        });

        await completeOccurrence();

        expect(await listRows()).toMatchObject([{ startDate: '2027-02-25', dueDate: '2027-02-28' }]);
    });

    it('skips the occurrences that are already past', async () => {
        const { completeOccurrence } = await openStore({ dueDate: '2027-01-04', repeatRule: 'FREQ=DAILY' });

        expect(await completeOccurrence()).toBe('2027-01-14');
    });

    it('advances once, in one row, when it is retried', async () => {
        const { id, store, listRows } = await openStore({ dueDate: '2027-03-01', repeatRule: 'FREQ=WEEKLY' });

        await Promise.all([1, 2, 3].map(() => store.completeReminder(id, '2027-03-01')));

        expect(await listRows()).toMatchObject([{ dueDate: '2027-03-08', done: false }]);
    });
});

describe('editing a monthly reminder that is clamped to 28 February', () => {
    const fields = { anchorDate: '2027-01-31', dueDate: '2027-02-28', repeatRule: 'FREQ=MONTHLY' };

    it('returns to the 31st after a new title', async () => {
        const { id, store, completeOccurrence } = await openStore(fields);

        await store.updateReminder(id, { title: 'Pay rent' });

        expect(await completeOccurrence()).toBe('2027-03-31');
    });

    it('repeats from a new due date', async () => {
        const { id, store, completeOccurrence } = await openStore(fields);

        await store.updateReminder(id, { dueDate: '2027-03-05' });

        expect(await completeOccurrence()).toBe('2027-04-05');
    });
});

it.each([
    ['2027-01-14', 0],
    ['2027-01-15', 1],
    ['2027-01-17', 1],
    ['2027-01-18', 0]
])('lists a reminder of 15 to 17 January on %s %d times', async (day, expectedCount) => {
    const { database } = await openStore({ startDate: '2027-01-15', dueDate: '2027-01-17' });

    expect(await database.runQuery((orm) => listRemindersOfDay(orm, day))).toHaveLength(expectedCount);
});

describe('a draft', () => {
    it('moves its due date when the start date passes it', () => {
        expect(changeStartDate(buildReminder(), '2027-01-20')).toMatchObject({
            startDate: '2027-01-20',
            dueDate: '2027-01-20'
        });
    });

    it('moves its rule to the weekday of a new due date', () => {
        expect(changeDueDate(buildReminder({ repeatRule: 'FREQ=MONTHLY;BYDAY=2TH' }), '2027-01-15').repeatRule).toBe(
            'FREQ=MONTHLY;BYDAY=3FR'
        );
    });
});
