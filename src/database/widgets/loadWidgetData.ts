import { and, between, count, eq, lt } from 'drizzle-orm';

import { addDays } from '@/domain/dates/days';
import { WIDGET_DAY_COUNT, type WidgetData } from '@/domain/widgets/buildWidgetSnapshot';
import type { Day } from '@/schemas/fields';

import type { Orm } from '../Database';
import { listRecentEntries } from '../log/logEntryRepository';
import { logEntryTable } from '../log/logEntryTable';
import { listUpcomingExams } from '../school/examRepository';
import { examPaperTable, examTable } from '../school/schoolTables';
import { taskTable } from '../tasks/taskTable';

export const widgetDataTables = [taskTable, examTable, examPaperTable, logEntryTable];

export async function loadWidgetData(orm: Orm, today: Day): Promise<WidgetData> {
    const tasks = await orm
        .select()
        .from(taskTable)
        .where(between(taskTable.day, today, addDays(today, WIDGET_DAY_COUNT - 1)))
        .orderBy(taskTable.day, taskTable.order, taskTable.id);
    const [overdue] = await orm
        .select({ taskCount: count() })
        .from(taskTable)
        .where(and(eq(taskTable.done, false), lt(taskTable.day, today)));
    const exams = await listUpcomingExams(orm, today);
    const weightEntries = await listRecentEntries(orm, 'weight', today);
    return { today, tasks, overdueCount: overdue?.taskCount ?? 0, exams, weightEntries };
}
