import { searchAssignments, searchCourses, searchExams } from '@/database/school/schoolSearch';
import {
    assignmentTable,
    examPaperTable,
    examTable,
    periodTable,
    timetableTable
} from '@/database/school/schoolTables';

import type { SearchProvider } from '../search/SearchProvider';

export const schoolSearchProviders: SearchProvider[] = [
    { kind: 'class', tables: [periodTable, timetableTable], listResults: searchCourses },
    { kind: 'assignment', tables: [assignmentTable, periodTable], listResults: searchAssignments },
    { kind: 'exam', tables: [examTable, examPaperTable], listResults: searchExams }
];
