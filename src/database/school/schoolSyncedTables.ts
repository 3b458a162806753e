import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { assignmentSchema } from '@/schemas/school/assignment';
import { attendanceSchema } from '@/schemas/school/attendance';
import { examPaperSchema, examSchema } from '@/schemas/school/exam';
import { periodSchema } from '@/schemas/school/period';
import { timetableSchema } from '@/schemas/school/timetable';

import { defineSyncedTable } from '../records/SyncedTable';

import {
    assignmentTable,
    attendanceTable,
    examPaperTable,
    examTable,
    periodTable,
    timetableTable
} from './schoolTables';

export const schoolSyncedTables = {
    timetable: defineSyncedTable({
        table: timetableTable,
        schema: timetableSchema,
        buildRow: (timetable) => timetable
    }),
    period: defineSyncedTable({
        table: periodTable,
        schema: periodSchema,
        buildRow: (period) => ({
            ...period,
            searchText: normalizeSearchText(period.subject, period.room, period.teacher)
        })
    }),
    attendance: defineSyncedTable({
        table: attendanceTable,
        schema: attendanceSchema,
        buildRow: (attendance) => attendance
    }),
    assignment: defineSyncedTable({
        table: assignmentTable,
        schema: assignmentSchema,
        buildRow: (assignment) => ({ ...assignment, searchText: normalizeSearchText(assignment.title) })
    }),
    exam: defineSyncedTable({
        table: examTable,
        schema: examSchema,
        buildRow: (exam) => ({ ...exam, searchText: normalizeSearchText(exam.title, exam.venue, exam.ticketNo) })
    }),
    examPaper: defineSyncedTable({
        table: examPaperTable,
        schema: examPaperSchema,
        buildRow: (paper) => ({ ...paper, searchText: normalizeSearchText(paper.subject) })
    })
};
