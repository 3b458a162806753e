import { findRecord } from '@/database/records/recordReads';
import { assignmentTable, attendanceTable, periodTable, timetableTable } from '@/database/school/schoolTables';
import { findTimetableContent, type TimetableContent } from '@/database/school/timetableRepository';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { Period } from '@/schemas/school/period';

export const timetableContentTables = [timetableTable, periodTable, attendanceTable, assignmentTable];

export type PeriodContent = TimetableContent & { period: Period };

/** Returns undefined while loading and null when the timetable does not exist. */
export function useTimetableContent(id: string): TimetableContent | null | undefined {
    return useDatabaseQuery({
        queryKey: ['timetableContent', id],
        tables: timetableContentTables,
        query: (orm) => findTimetableContent(orm, id)
    });
}

/** Returns undefined while loading and null when the period or its timetable does not exist. */
export function usePeriodContent(id: string): PeriodContent | null | undefined {
    return useDatabaseQuery({
        queryKey: ['periodContent', id],
        tables: timetableContentTables,
        async query(orm) {
            const period = await findRecord(orm, 'period', id);
            const content = period && (await findTimetableContent(orm, period.timetableId));
            return period && content && { ...content, period };
        }
    });
}
