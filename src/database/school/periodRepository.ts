import { eq, getTableColumns } from 'drizzle-orm';

import { listCoursePeriods } from '@/domain/school/courses';
import type { Period } from '@/schemas/school/period';

import type { Orm, Transaction } from '../Database';
import { deleteRecords, saveFormValues, saveRecords } from '../records/recordWrites';

import { listAssignmentsOfPeriods } from './assignmentRepository';
import { listAttendance } from './attendanceRepository';
import { periodTable } from './schoolTables';

const { searchText, ...periodColumns } = getTableColumns(periodTable);

export function listPeriods(orm: Orm, timetableId: string): Promise<Period[]> {
    return orm
        .select(periodColumns)
        .from(periodTable)
        .where(eq(periodTable.timetableId, timetableId))
        .orderBy(periodTable.weekday, periodTable.slot, periodTable.id);
}

/** A course has one colour and one credit value: those changed since `initialPeriod`, or else the course's own. */
export async function savePeriod(transaction: Transaction, period: Period, initialPeriod: Period): Promise<void> {
    const periods = await listPeriods(transaction.orm, period.timetableId);
    const siblings = listCoursePeriods(periods, period).filter(({ id }) => id !== period.id);
    const course = siblings[0] ?? period;
    const color = period.color === initialPeriod.color ? course.color : period.color;
    const credits = period.credits === initialPeriod.credits ? course.credits : period.credits;
    const updatedSiblings = siblings.map((sibling) => ({ ...sibling, color, credits }));
    await saveFormValues(transaction, 'period', { ...period, color, credits }, initialPeriod);
    await saveRecords(transaction, 'period', updatedSiblings);
}

/** Deletes the period and its attendance. Its assignments pass to another period of the course, if there is one. */
export async function deletePeriod(transaction: Transaction, period: Period): Promise<void> {
    const { orm } = transaction;
    const attendanceIds = (await listAttendance(orm, [period.id])).map(({ id }) => id);
    const assignments = await listAssignmentsOfPeriods(orm, [period.id]);
    await deleteRecords(transaction, 'attendance', attendanceIds);
    await deleteRecords(transaction, 'period', [period.id]);

    const [sibling] = listCoursePeriods(await listPeriods(orm, period.timetableId), period);
    if (sibling) {
        const movedAssignments = assignments.map((assignment) => ({ ...assignment, periodId: sibling.id }));
        await saveRecords(transaction, 'assignment', movedAssignments);
    } else {
        const assignmentIds = assignments.map(({ id }) => id);
        await deleteRecords(transaction, 'assignment', assignmentIds);
    }
}
