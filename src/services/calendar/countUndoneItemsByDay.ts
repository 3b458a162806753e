import type { Orm } from '@/database/Database';
import { findRecord } from '@/database/records/recordReads';
import { listAssignmentsInRange } from '@/database/school/assignmentRepository';
import { assignmentTable, periodTable } from '@/database/school/schoolTables';
import { categoryTable } from '@/database/settings/categoryTable';
import { countUndoneTasksByDay } from '@/database/tasks/taskRepository';
import { taskTable } from '@/database/tasks/taskTable';
import type { DayRange } from '@/domain/dates/days';
import { SCHOOL_CATEGORY_ID } from '@/domain/school/schoolCategory';
import type { Day } from '@/schemas/fields';

export const undoneItemTables = [taskTable, categoryTable, assignmentTable, periodTable];

/** Counts what each day's Tasks section leaves to do: its tasks and the assignments due. */
export async function countUndoneItemsByDay(
    orm: Orm,
    range: DayRange,
    hiddenCategoryNames: string[]
): Promise<Record<Day, number>> {
    const [counts, assignments, schoolCategory] = await Promise.all([
        countUndoneTasksByDay(orm, range, { hiddenCategoryNames }),
        listAssignmentsInRange(orm, range),
        findRecord(orm, 'category', SCHOOL_CATEGORY_ID)
    ]);
    const isSchoolHidden = schoolCategory !== null && hiddenCategoryNames.includes(schoolCategory.name);
    for (const { due } of assignments.filter(({ done }) => !done && !isSchoolHidden)) {
        counts[due] = (counts[due] ?? 0) + 1;
    }
    return counts;
}
