import { randomUUID } from 'node:crypto';

import type { Transaction } from '@/database/Database';
import { updateRecord } from '@/database/records/recordWrites';
import { setAttendance } from '@/database/school/attendanceRepository';
import { deletePeriod, savePeriod } from '@/database/school/periodRepository';
import {
    copyTimetable,
    deleteTimetable,
    findTimetableContent,
    saveTimetable
} from '@/database/school/timetableRepository';
import { changeSlotTime } from '@/domain/school/slotTimes';
import { buildNextTerm } from '@/domain/school/timetables';
import type { Period } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';

import { openTestDatabase, type TestRecords } from '../../support/openTestDatabase';
import { buildAssignment, buildAttendance, buildPeriod, buildTimetable } from '../../support/schoolBuilders';

const timetable = buildTimetable();
const period = buildPeriod({ credits: 4 });
const mondayPeriod = buildPeriod({ weekday: 1, credits: 4 });
const courseRecords = {
    period: [period],
    attendance: [buildAttendance(period, '2027-01-07', 'present')],
    assignment: [buildAssignment(period)]
};

/** Runs `write` on a database that holds `records`, and returns the content of the timetable `id`. */
async function readAfterWrite(
    records: TestRecords,
    write: (transaction: Transaction) => Promise<void>,
    id = timetable.id
) {
    const database = await openTestDatabase({ timetable: [timetable], ...records });
    await database.runTransaction(write);
    return database.runQuery((orm) => findTimetableContent(orm, id));
}

it('keeps one attendance record per period and date', async () => {
    const content = await readAfterWrite(courseRecords, (transaction) =>
        setAttendance(transaction, period.id, '2027-01-07', 'late')
    );

    expect(content?.attendance).toMatchObject([{ status: 'late' }]);
});

describe('saving a period', () => {
    it('applies changed credits to the whole course', async () => {
        const content = await readAfterWrite({ period: [period, mondayPeriod] }, (transaction) =>
            savePeriod(transaction, { ...period, credits: 5 }, period)
        );

        expect(content?.periods).toMatchObject([{ credits: 5 }, { credits: 5 }]);
    });

    it('keeps a field that changed while the form was open', async () => {
        const content = await readAfterWrite({ period: [{ ...period, room: 'B12' }] }, (transaction) =>
            savePeriod(transaction, { ...period, credits: 5 }, period)
        );

        expect(content?.periods).toMatchObject([{ room: 'B12', credits: 5 }]);
    });

    it('takes the credits and colour of a course whose subject was only typed', async () => {
        const newPeriod = buildPeriod({ weekday: 5, color: '#e74c3c' });

        const content = await readAfterWrite(courseRecords, (transaction) =>
            savePeriod(transaction, newPeriod, { ...newPeriod, subject: '' })
        );

        expect(content?.periods[1]).toMatchObject({ credits: 4, color: '#3498db' });
    });
});

it("passes a deleted period's assignments to another period of the course", async () => {
    const content = await readAfterWrite({ ...courseRecords, period: [period, mondayPeriod] }, (transaction) =>
        deletePeriod(transaction, period)
    );

    expect(content?.assignments).toMatchObject([{ periodId: mondayPeriod.id }]);
});

describe('saving a timetable', () => {
    async function listPeriodsAfterSave(periods: Period[], fields: Partial<Timetable>) {
        const content = await readAfterWrite({ period: periods }, (transaction) =>
            saveTimetable(transaction, { ...timetable, ...fields }, timetable)
        );
        return content?.periods;
    }

    it('deletes the periods of a removed day', async () => {
        expect(await listPeriodsAfterSave([period, mondayPeriod], { days: [1, 2] })).toMatchObject([{ weekday: 1 }]);
    });

    it('shortens a period that reaches into a removed slot', async () => {
        const fields = { periodsPerDay: 1, slotTimes: timetable.slotTimes.slice(0, 1) };

        const periods = await listPeriodsAfterSave([buildPeriod({ slotCount: 2, endTime: '10:50' })], fields);

        expect(periods).toMatchObject([{ slotCount: 1, endTime: '09:50' }]);
    });

    it('moves only the periods that use the default times', async () => {
        const slotTimes = changeSlotTime(timetable.slotTimes, 0, 'startTime', '08:30');

        const periods = await listPeriodsAfterSave([mondayPeriod, buildPeriod({ startTime: '09:15' })], { slotTimes });

        expect(periods).toMatchObject([{ startTime: '08:30' }, { startTime: '09:15' }]);
    });

    it('merges week B into the free cells of week A when weeks stop alternating', async () => {
        const periods = [
            buildPeriod({ subject: 'Art', weekPattern: 'A' }),
            buildPeriod({ subject: 'Biology', weekPattern: 'B' }),
            buildPeriod({ subject: 'Drama', weekPattern: 'B', weekday: 5 })
        ];

        expect(await listPeriodsAfterSave(periods, { hasAlternatingWeeks: false })).toMatchObject([
            { subject: 'Art', weekPattern: 'every' },
            { subject: 'Drama', weekPattern: 'every' }
        ]);
    });
});

describe('saving a timetable that another device edited after the form opened', () => {
    async function saveAfterRemoteEdit(remoteFields: Partial<Timetable>, formFields: Partial<Timetable>) {
        const content = await readAfterWrite({}, async (transaction) => {
            await updateRecord(transaction, 'timetable', timetable.id, remoteFields);
            await saveTimetable(transaction, { ...timetable, ...formFields }, timetable);
        });
        return content?.timetable;
    }

    it('keeps the remote value of a field that the form did not change', async () => {
        expect(await saveAfterRemoteEdit({ days: [1, 2] }, { name: 'Lent term' })).toMatchObject({
            name: 'Lent term',
            days: [1, 2]
        });
    });

    it('takes both term dates from the form when it changed one', async () => {
        const savedTimetable = await saveAfterRemoteEdit({ termStart: '2027-03-01' }, { termEnd: '2027-02-01' });

        expect(savedTimetable).toMatchObject({ termStart: timetable.termStart, termEnd: '2027-02-01' });
    });

    it('takes the slot count from the form when it changed a slot time', async () => {
        const remoteFields = { periodsPerDay: 1, slotTimes: timetable.slotTimes.slice(0, 1) };
        const slotTimes = changeSlotTime(timetable.slotTimes, 0, 'startTime', '08:30');

        const savedTimetable = await saveAfterRemoteEdit(remoteFields, { slotTimes });

        expect(savedTimetable).toMatchObject({ periodsPerDay: timetable.periodsPerDay, slotTimes });
    });
});

it('copies periods to a new term without attendance or assignments', async () => {
    const nextTerm = buildNextTerm(randomUUID(), timetable);

    const content = await readAfterWrite(
        courseRecords,
        (transaction) => copyTimetable(transaction, timetable, nextTerm),
        nextTerm.id
    );

    expect(content).toMatchObject({ periods: [{ subject: 'Calculus' }], attendance: [], assignments: [] });
});

it('deletes everything in a deleted timetable', async () => {
    const database = await openTestDatabase({ timetable: [timetable], ...courseRecords });

    const changes = await database.runTransaction(async (transaction) => {
        await deleteTimetable(transaction, timetable.id);
        return transaction.recordChanges;
    });

    expect(changes.map(({ type }) => type)).toEqual(['assignment', 'attendance', 'period', 'timetable']);
});
