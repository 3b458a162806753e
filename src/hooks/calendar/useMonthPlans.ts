import { useMemo } from 'react';

import type { CourseAssignment } from '@/database/school/assignmentRepository';
import { type CalendarItem, compareCalendarItems } from '@/domain/calendar/CalendarItem';
import { type DayRange, doRangesOverlap } from '@/domain/dates/days';
import { getMonthGridRange, type Month } from '@/domain/dates/months';
import { useAssignments } from '@/hooks/school/useAssignments';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTasksInRange } from '@/hooks/tasks/useTasks';
import type { Task } from '@/schemas/tasks/task';

import { useCalendarItems } from './useCalendarItems';

/** What is planned in the weeks of one month grid. */
interface MonthPlans {
    events: CalendarItem[];
    classes: CalendarItem[];
    tasks: Task[];
    assignments: CourseAssignment[];
}

/**
 * The month, its weeks and its Day pages share these queries, so a day opens filled without one of its own.
 * Each part is a separate query, so that ticking a task does not read the events again.
 */
export function useMonthPlans(month: Month): MonthPlans | undefined {
    const weekStart = useSetting('weekStart');
    const range = useMemo(() => getMonthGridRange(month, weekStart), [month, weekStart]);
    const events = useCalendarItems(range, 'events');
    const classes = useCalendarItems(range, 'classes');
    const tasks = useTasksInRange(range);
    const assignments = useAssignments(range);
    return events && classes && tasks && assignments && { events, classes, tasks, assignments };
}

/** Returns the events and classes that overlap `range`, in calendar order. */
export function selectItemsInRange({ events, classes }: MonthPlans, range: DayRange): CalendarItem[] {
    return [...events, ...classes].filter((item) => doRangesOverlap(item, range)).sort(compareCalendarItems);
}
