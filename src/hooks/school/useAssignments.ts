import {
    type CourseAssignment,
    listAssignmentsInRange,
    listCurrentAssignments
} from '@/database/school/assignmentRepository';
import { assignmentTable, periodTable } from '@/database/school/schoolTables';
import type { DayRange } from '@/domain/dates/days';
import { SCHOOL_CATEGORY_ID } from '@/domain/school/schoolCategory';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useCategory } from '@/hooks/settings/useCategories';
import { useSetting } from '@/hooks/settings/useSetting';
import { useToday } from '@/hooks/useClock';

/** Returns the assignments due in `range`; without it, the undone overdue ones and all from today on. */
export function useAssignments(range?: DayRange): CourseAssignment[] | undefined {
    const today = useToday();
    const schoolCategory = useCategory(SCHOOL_CATEGORY_ID);
    const hiddenCategoryNames = useSetting('hiddenCategoryNames');
    const assignments = useDatabaseQuery({
        queryKey: ['assignments', range ?? today],
        tables: [assignmentTable, periodTable],
        query: (orm) => (range ? listAssignmentsInRange(orm, range) : listCurrentAssignments(orm, today)),
        keepsPreviousResult: true
    });
    return schoolCategory && hiddenCategoryNames.includes(schoolCategory.name) ? [] : assignments;
}
