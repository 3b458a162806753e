import groupBy from 'lodash/groupBy';

import { categoryTable } from '@/database/settings/categoryTable';
import { listOverdueTasks, listTasksInRange, listUpcomingTasks } from '@/database/tasks/taskRepository';
import { taskTable } from '@/database/tasks/taskTable';
import type { DayRange } from '@/domain/dates/days';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/records/usePagedQuery';
import { useReminderDueItems } from '@/hooks/reminders/useReminderDueItems';
import { useAssignmentItemBuilder } from '@/hooks/school/useAssignmentItemBuilder';
import { useAssignments } from '@/hooks/school/useAssignments';
import { useSetting } from '@/hooks/settings/useSetting';
import { useLayout } from '@/hooks/ui/useLayout';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';
import type { Task } from '@/schemas/tasks/task';

import type { DueItem } from './DueItem';

const OVERDUE_PAGE_SIZE = 20;
const UPCOMING_PAGE_SIZE = 60;

const tables = [taskTable, categoryTable];

export interface TaskGroup {
    /** Null for the Overdue group. */
    day: Day | null;
    tasks: Task[];
    dueItems: DueItem[];
}

export function useTasksInRange(range: DayRange, categoryId?: string): Task[] | undefined {
    const filter = { categoryId, hiddenCategoryNames: useSetting('hiddenCategoryNames') };
    return useDatabaseQuery({
        queryKey: ['tasksInRange', range, filter],
        tables,
        query: (orm) => listTasksInRange(orm, range, filter),
        keepsPreviousResult: true
    });
}

/** Returns the groups of the Tasks tab: Today, Overdue if it has items, then each upcoming day that has items. */
export function useTaskGroups(categoryId: string | undefined) {
    const today = useToday();
    const todayTasks = useTasksInRange({ firstDay: today, lastDay: today }, categoryId);
    const filter = { categoryId, hiddenCategoryNames: useSetting('hiddenCategoryNames') };
    const overdue = usePagedQuery({
        queryKey: ['overdueTasks', today, filter],
        tables,
        pageSize: OVERDUE_PAGE_SIZE,
        query: (orm, limit) => listOverdueTasks(orm, today, filter, limit)
    });
    const upcoming = usePagedQuery({
        queryKey: ['upcomingTasks', today, filter],
        tables,
        pageSize: UPCOMING_PAGE_SIZE,
        query: (orm, limit) => listUpcomingTasks(orm, today, filter, limit)
    });
    const assignments = useAssignments();
    const buildAssignmentItem = useAssignmentItemBuilder();
    const reminders = useReminderDueItems();
    const { hasTwoPanes } = useLayout();

    const groups: TaskGroup[] = [];
    if (todayTasks && overdue.items && upcoming.items && assignments && reminders) {
        // Due items have no task category, and a second pane lists the reminders itself.
        const dueItems = categoryId ? [] : [...assignments.map(buildAssignmentItem), ...(hasTwoPanes ? [] : reminders)];
        const dueItemsByDay = groupBy(dueItems, 'day');
        groups.push({ day: today, tasks: todayTasks, dueItems: dueItemsByDay[today] ?? [] });

        const overdueItems = dueItems.filter((item) => item.day < today);
        if (overdue.items.length + overdueItems.length > 0) {
            groups.push({ day: null, tasks: overdue.items, dueItems: overdueItems });
        }

        const tasksByDay = groupBy(upcoming.items, 'day');
        const upcomingDays = Object.keys({ ...tasksByDay, ...dueItemsByDay }).filter((day) => day > today);
        for (const day of upcomingDays.sort()) {
            groups.push({ day, tasks: tasksByDay[day] ?? [], dueItems: dueItemsByDay[day] ?? [] });
        }
    }
    return { groups, loadMoreOverdue: overdue.loadMore, loadMoreUpcoming: upcoming.loadMore };
}
