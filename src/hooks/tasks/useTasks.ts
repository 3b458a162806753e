import groupBy from 'lodash/groupBy';
import { useState } from 'react';

import type { DueItem } from './DueItem';

import { categoryTable } from '@/database/settings/categoryTable';
import { listOverdueTasks, listTasksOfDay, listUpcomingTasks } from '@/database/tasks/taskRepository';
import { taskTable } from '@/database/tasks/taskTable';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useReminderDueItems } from '@/hooks/reminders/useReminderDueItems';
import { useAssignmentDueItems } from '@/hooks/school/useAssignmentDueItems';
import { useSetting } from '@/hooks/settings/useSetting';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';
import type { Task } from '@/schemas/tasks/task';

const OVERDUE_PAGE_SIZE = 20;
const UPCOMING_PAGE_SIZE = 60;

const tables = [taskTable, categoryTable];

export interface TaskGroup {
    /** Null for the Overdue group. */
    day: Day | null;
    tasks: Task[];
    dueItems: DueItem[];
}

export function useTasksOfDay(day: Day, categoryId?: string): Task[] | undefined {
    const filter = { categoryId, hiddenCategoryNames: useSetting('hiddenCategoryNames') };
    return useDatabaseQuery({
        queryKey: ['tasksOfDay', day, filter],
        tables,
        query: (orm) => listTasksOfDay(orm, day, filter),
        keepsPreviousResult: true
    });
}

function usePagedTasks(kind: 'overdue' | 'upcoming', categoryId: string | undefined) {
    const today = useToday();
    const filter = { categoryId, hiddenCategoryNames: useSetting('hiddenCategoryNames') };
    const pageSize = kind === 'overdue' ? OVERDUE_PAGE_SIZE : UPCOMING_PAGE_SIZE;
    const listTasks = kind === 'overdue' ? listOverdueTasks : listUpcomingTasks;
    const [limit, setLimit] = useState(pageSize);
    const tasks = useDatabaseQuery({
        queryKey: ['pagedTasks', kind, today, filter, limit],
        tables,
        query: (orm) => listTasks(orm, today, filter, limit + 1),
        keepsPreviousResult: true
    });
    const hasMore = tasks !== undefined && tasks.length > limit;
    return { tasks: tasks?.slice(0, limit), loadMore: hasMore ? () => setLimit(limit + pageSize) : undefined };
}

/** Returns the groups of the Tasks tab: Today, Overdue if it has items, then each upcoming day that has items. */
export function useTaskGroups(categoryId: string | undefined) {
    const today = useToday();
    const todayTasks = useTasksOfDay(today, categoryId);
    const overdue = usePagedTasks('overdue', categoryId);
    const upcoming = usePagedTasks('upcoming', categoryId);
    const allDueItems = [...useAssignmentDueItems(), ...useReminderDueItems()];
    const dueItems = categoryId ? [] : allDueItems;

    const groups: TaskGroup[] = [];
    if (todayTasks && overdue.tasks && upcoming.tasks) {
        const dueItemsByDay = groupBy(dueItems, 'day');
        groups.push({ day: today, tasks: todayTasks, dueItems: dueItemsByDay[today] ?? [] });

        const overdueItems = dueItems.filter((item) => item.day < today);
        if (overdue.tasks.length + overdueItems.length > 0) {
            groups.push({ day: null, tasks: overdue.tasks, dueItems: overdueItems });
        }

        const tasksByDay = groupBy(upcoming.tasks, 'day');
        const upcomingDays = Object.keys({ ...tasksByDay, ...dueItemsByDay }).filter((day) => day > today);
        for (const day of upcomingDays.sort()) {
            groups.push({ day, tasks: tasksByDay[day] ?? [], dueItems: dueItemsByDay[day] ?? [] });
        }
    }
    return { groups, loadMoreOverdue: overdue.loadMore, loadMoreUpcoming: upcoming.loadMore };
}
