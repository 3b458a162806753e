import { desc, inArray } from 'drizzle-orm';

import type { Day } from '@/schemas/fields';
import { type Attendance, type AttendanceStatus, getAttendanceId } from '@/schemas/school/attendance';

import type { Orm, Transaction } from '../Database';
import { deleteRecords, saveRecords } from '../records/recordWrites';

import { attendanceTable } from './schoolTables';

/** Returns the records of the periods, the latest first. */
export function listAttendance(orm: Orm, periodIds: string[]): Promise<Attendance[]> {
    return orm
        .select()
        .from(attendanceTable)
        .where(inArray(attendanceTable.periodId, periodIds))
        .orderBy(desc(attendanceTable.date));
}

/** A null `status` deletes the record of that date. */
export function setAttendance(
    transaction: Transaction,
    periodId: string,
    date: Day,
    status: AttendanceStatus | null
): Promise<void> {
    const id = getAttendanceId(periodId, date);
    return status
        ? saveRecords(transaction, 'attendance', [{ id, periodId, date, status }])
        : deleteRecords(transaction, 'attendance', [id]);
}
