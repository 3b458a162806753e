import { and, desc, gte, lte } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';

import type { DayRange } from '@/domain/dates/days';
import { fitPeriods } from '@/domain/school/periods';
import { pickTimetableChanges } from '@/domain/school/timetables';
import type { Attendance } from '@/schemas/school/attendance';
import type { Period } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';

import type { Orm, Transaction } from '../Database';
import { findRecord } from '../records/recordReads';
import { deleteRecords, saveRecords } from '../records/recordWrites';

import { type CourseAssignment, listAssignmentsOfPeriods } from './assignmentRepository';
import { listAttendance } from './attendanceRepository';
import { deletePeriod, listPeriods } from './periodRepository';
import { timetableTable } from './schoolTables';

export interface TimetableContent {
    timetable: Timetable;
    periods: Period[];
    attendance: Attendance[];
    assignments: CourseAssignment[];
}

/** Returns every timetable, the latest term first. */
export function listTimetables(orm: Orm): Promise<Timetable[]> {
    return orm.select().from(timetableTable).orderBy(desc(timetableTable.termStart), timetableTable.name);
}

export function listTimetablesInRange(orm: Orm, { firstDay, lastDay }: DayRange): Promise<Timetable[]> {
    return orm
        .select()
        .from(timetableTable)
        .where(and(lte(timetableTable.termStart, lastDay), gte(timetableTable.termEnd, firstDay)));
}

export async function findTimetableContent(orm: Orm, id: string): Promise<TimetableContent | null> {
    const timetable = await findRecord(orm, 'timetable', id);
    if (!timetable) {
        return null;
    }
    const periods = await listPeriods(orm, id);
    const periodIds = periods.map((period) => period.id);
    const attendance = await listAttendance(orm, periodIds);
    const assignments = await listAssignmentsOfPeriods(orm, periodIds);
    return { timetable, periods, attendance, assignments };
}

/**
 * Saves the form's changes to `initialValues`, which keeps another device's edits. Adapts the periods to the result
 * and deletes those for which it has no room.
 */
export async function saveTimetable(
    transaction: Transaction,
    values: Timetable,
    initialValues: Timetable
): Promise<void> {
    const storedTimetable = await findRecord(transaction.orm, 'timetable', values.id);
    const timetable = storedTimetable ? { ...storedTimetable, ...pickTimetableChanges(values, initialValues) } : values;
    const periods = await listPeriods(transaction.orm, timetable.id);
    const fittedPeriods = fitPeriods(periods, storedTimetable ?? timetable, timetable);

    await saveRecords(transaction, 'timetable', [timetable]);
    await saveRecords(transaction, 'period', fittedPeriods);
    for (const period of differenceBy(periods, fittedPeriods, 'id')) {
        await deletePeriod(transaction, period);
    }
}

/** Creates `timetable` with copies of those periods of `source` that fit it. */
export async function copyTimetable(transaction: Transaction, source: Timetable, timetable: Timetable): Promise<void> {
    const periods = fitPeriods(await listPeriods(transaction.orm, source.id), source, timetable);
    const copies = periods.map((period) => ({ ...period, id: transaction.generateId(), timetableId: timetable.id }));
    await saveRecords(transaction, 'timetable', [timetable]);
    await saveRecords(transaction, 'period', copies);
}

export async function deleteTimetable(transaction: Transaction, id: string): Promise<void> {
    const content = await findTimetableContent(transaction.orm, id);
    const listIds = (records: { id: string }[] = []) => records.map((record) => record.id);
    await deleteRecords(transaction, 'assignment', listIds(content?.assignments));
    await deleteRecords(transaction, 'attendance', listIds(content?.attendance));
    await deleteRecords(transaction, 'period', listIds(content?.periods));
    await deleteRecords(transaction, 'timetable', [id]);
}
