import { saveRecords, updateRecord } from '@/database/records/recordWrites';
import { addDays } from '@/domain/dates/days';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';
import { createCoreServices } from '@/services/CoreServices';
import { createReminderServices } from '@/services/reminders/ReminderServices';

import { buildEvent } from '../../support/builders';
import { createEventKitPlatform } from '../../support/createEventKitPlatform';
import { createTestPlatform, type TestPlatform } from '../../support/createTestPlatform';
import { openTestDatabase, type TestRecords } from '../../support/openTestDatabase';
import { buildReminder } from '../../support/reminderBuilders';
import { buildAssignment, buildExam, buildExamPaper, buildPeriod } from '../../support/schoolBuilders';

/** Starts the services at 09:41 on 14 January in London, and reconciles once. */
async function launchApp(records: TestRecords, platform: TestPlatform = createTestPlatform()) {
    await openTestDatabase(records, platform);
    const core = await createCoreServices(platform);
    const { notifications, defaultStore } = await createReminderServices(core);
    await notifications.reconcileNotifications();
    const describePending = () =>
        platform.notifier
            .listPending()
            .map(({ fireTime, title, body }) => `${new Date(fireTime).toISOString().slice(0, 16)}Z ${title}: ${body}`);
    return { ...notifications, ...platform, platform, database: core.database, defaultStore, describePending };
}

describe('what is scheduled', () => {
    it('is each future alert of an event', async () => {
        const { describePending } = await launchApp({
            event: [buildEvent({ location: 'Room 4', alerts: [0, 10, 30] })]
        });

        expect(describePending()).toEqual([
            '2027-01-14T09:50Z Design review: Today · 10:00 · Room 4',
            '2027-01-14T10:00Z Design review: Today · 10:00 · Room 4'
        ]);
    });

    it('follows a series, without its deleted occurrences', async () => {
        const event = buildEvent({
            alerts: [0],
            repeatRule: 'FREQ=WEEKLY;COUNT=3',
            exceptions: [{ originalStart: '2027-01-21T10:00:00.000Z', override: null }]
        });

        const { notifier } = await launchApp({ event: [event] });

        expect(notifier.listPending().map(({ path }) => path)).toEqual([
            `/events/${event.id}?start=2027-01-14T10:00:00.000Z`,
            `/events/${event.id}?start=2027-01-28T10:00:00.000Z`
        ]);
    });

    it('keeps the 09:00 alert of an all-day event on the day that the clocks go forward', async () => {
        const { describePending } = await launchApp({
            event: [buildEvent({ allDay: true, start: '2027-03-28', end: '2027-03-29', alerts: [-540] })]
        });

        expect(describePending()).toEqual(['2027-03-28T08:00Z Design review: Today']);
    });

    it('is 09:00 on the due date for a reminder without a time', async () => {
        const { describePending } = await launchApp({
            reminder: [buildReminder({ startDate: '2027-01-15', dueDate: '2027-01-17' })]
        });

        expect(describePending()).toEqual(['2027-01-17T09:00Z Renew passport: Due today']);
    });

    it('is the evening before an assignment that is not done', async () => {
        const period = buildPeriod({ subject: 'Calculus' });
        const fields = { title: 'Problem set', due: '2027-01-18' };

        const { describePending } = await launchApp({
            period: [period],
            assignment: [
                buildAssignment(period, fields),
                buildAssignment(period, { ...fields, title: 'Essay', done: true })
            ]
        });

        expect(describePending()).toEqual(['2027-01-17T18:00Z Problem set: Due tomorrow · Calculus']);
    });

    it('is the evening before an exam and the hour before its paper', async () => {
        const exam = buildExam({ title: 'Finals', date: '2027-01-26', venue: 'Main hall' });

        const { describePending } = await launchApp({
            exam: [exam],
            examPaper: [{ ...buildExamPaper(exam, '2027-01-26T13:30'), subject: 'Physics' }]
        });

        expect(describePending()).toEqual([
            '2027-01-25T18:00Z Finals: Tomorrow · Main hall',
            '2027-01-26T12:30Z Finals: Physics · 13:30 · Main hall'
        ]);
    });

    it('omits a reminder of the system store, which alerts by itself', async () => {
        const { defaultStore, reconcileNotifications, describePending } = await launchApp({}, createEventKitPlatform());
        await defaultStore.createReminder(buildReminder({ time: '15:00' }));

        await reconcileNotifications();

        expect(describePending()).toEqual([]);
    });

    it("omits today's prompt to log once the diary is written", async () => {
        const { preferencesStore, reconcileNotifications, describePending } = await launchApp({
            diaryEntry: [{ ...buildEmptyDiaryEntry('2027-01-14'), mood: 4 }]
        });
        preferencesStore.setState({ disabledTopics: [] });

        await reconcileNotifications();

        expect(describePending()[0]).toBe('2027-01-15T21:00Z How was your day?: Take a minute for your log or diary.');
    });
});

describe('reconciling', () => {
    const reminder = buildReminder({ time: '15:00' });

    it('replaces the notification of an edited record', async () => {
        const { database, reconcileNotifications, describePending } = await launchApp({ reminder: [reminder] });
        await database.runTransaction((transaction) =>
            updateRecord(transaction, 'reminder', reminder.id, { title: 'Call' })
        );

        await reconcileNotifications();

        expect(describePending()).toEqual(['2027-01-14T15:00Z Call: Due now']);
    });

    it('schedules nothing again when nothing changed', async () => {
        const { notifier, reconcileNotifications } = await launchApp({ reminder: [reminder] });

        await reconcileNotifications();

        expect(notifier.state.scheduleCount).toBe(1);
    });

    it('cancels the notifications of a topic that is switched off', async () => {
        const { preferencesStore, reconcileNotifications, describePending } = await launchApp({ reminder: [reminder] });
        preferencesStore.setState({ disabledTopics: ['reminders', 'logPrompt'] });

        await reconcileNotifications();

        expect(describePending()).toEqual([]);
    });

    it('keeps the wall time of a reminder in a new time zone', async () => {
        const { clock, reconcileNotifications, describePending } = await launchApp({ reminder: [reminder] });
        clock.setClock({ timeZone: 'America/New_York' });

        await reconcileNotifications();

        expect(describePending()).toEqual(['2027-01-14T20:00Z Renew passport: Due now']);
    });

    it('does not cancel a notification that the system is delivering late', async () => {
        const { clock, reconcileNotifications, describePending } = await launchApp({ reminder: [reminder] });
        clock.setClock({ currentTime: '15:02' });

        await reconcileNotifications();

        expect(describePending()).toHaveLength(1);
    });

    it('does not notify again for a reminder that fired and was completed, after a relaunch', async () => {
        const { platform, clock, notifier, defaultStore } = await launchApp({ reminder: [reminder] });
        clock.setClock({ currentTime: '15:00' });
        notifier.fireDueNotifications(clock.getCurrentTime());
        await defaultStore.completeReminder(reminder.id, '2027-01-14');

        const { describePending } = await launchApp({}, platform);

        expect(describePending()).toEqual([]);
    });

    it('fires two daily reminders for 60 days with at most 60 pending', async () => {
        const reminders = ['10:00', '20:00'].map((time) => buildReminder({ time, repeatRule: 'FREQ=DAILY;COUNT=60' }));
        const { clock, notifier, reconcileNotifications } = await launchApp({ reminder: reminders });
        const counts = { fired: 0, maxPending: 0 };

        for (let dayOffset = 0; dayOffset <= 70; dayOffset += 10) {
            clock.setClock({ currentDate: addDays('2027-01-14', dayOffset) });
            counts.fired += notifier.fireDueNotifications(clock.getCurrentTime()).length;
            await reconcileNotifications();
            counts.maxPending = Math.max(counts.maxPending, notifier.listPending().length);
        }

        expect(counts).toEqual({ fired: 120, maxPending: 60 });
    });
});

describe('the permission prompt', () => {
    function createUndecidedPlatform() {
        const platform = createTestPlatform();
        platform.notifier.state.permission = 'undetermined';
        return platform;
    }

    it('does not appear at launch', async () => {
        const { notifier } = await launchApp(
            { reminder: [buildReminder({ time: '15:00' })] },
            createUndecidedPlatform()
        );

        expect(notifier.state.requestCount).toBe(0);
    });

    it.each([
        [[], 0],
        [[10], 1]
    ])('for a new event with the alerts %j appears %d times', async (alerts, expectedCount) => {
        const { database, notifier, startScheduling, reconcileNotifications } = await launchApp(
            {},
            createUndecidedPlatform()
        );
        const stopScheduling = startScheduling();

        await database.runTransaction((transaction) => saveRecords(transaction, 'event', [buildEvent({ alerts })]));
        await reconcileNotifications();
        stopScheduling();

        expect(notifier.state.requestCount).toBe(expectedCount);
    });
});
