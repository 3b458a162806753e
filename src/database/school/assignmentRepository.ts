import { and, between, eq, getTableColumns, gte, inArray, lt, type SQL } from 'drizzle-orm';

import type { DayRange } from '@/domain/dates/days';
import type { Day } from '@/schemas/fields';
import type { Assignment } from '@/schemas/school/assignment';
import type { Period } from '@/schemas/school/period';

import type { Orm } from '../Database';

import { assignmentTable, periodTable } from './schoolTables';

export type CourseAssignment = Assignment & Pick<Period, 'subject' | 'color'>;

const { searchText, ...assignmentColumns } = getTableColumns(assignmentTable);

/** The join omits an assignment whose period is deleted or has not synced yet. */
export function selectAssignments(orm: Orm, condition: SQL | undefined) {
    return orm
        .select({ ...assignmentColumns, subject: periodTable.subject, color: periodTable.color })
        .from(assignmentTable)
        .innerJoin(periodTable, eq(periodTable.id, assignmentTable.periodId))
        .where(condition);
}

const dueOrder = [assignmentTable.due, assignmentTable.title];

export function listAssignmentsInRange(orm: Orm, { firstDay, lastDay }: DayRange): Promise<CourseAssignment[]> {
    return selectAssignments(orm, between(assignmentTable.due, firstDay, lastDay)).orderBy(...dueOrder);
}

/** Returns the undone assignments due before `today`, then all that are due from `today` on. */
export async function listCurrentAssignments(orm: Orm, today: Day): Promise<CourseAssignment[]> {
    const isOverdue = and(eq(assignmentTable.done, false), lt(assignmentTable.due, today));
    return [
        ...(await selectAssignments(orm, isOverdue).orderBy(...dueOrder)),
        ...(await selectAssignments(orm, gte(assignmentTable.due, today)).orderBy(...dueOrder))
    ];
}

export function listAssignmentsOfPeriods(orm: Orm, periodIds: string[]): Promise<CourseAssignment[]> {
    return selectAssignments(orm, inArray(assignmentTable.periodId, periodIds)).orderBy(...dueOrder);
}
