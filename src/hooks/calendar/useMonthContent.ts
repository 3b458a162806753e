import countBy from 'lodash/countBy';

import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import type { DayMarker } from '@/domain/calendar/DayMarker';
import type { DayRange } from '@/domain/dates/days';
import type { Month } from '@/domain/dates/months';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { Day } from '@/schemas/fields';
import { dayMarkerTables, loadMarkersByDay } from '@/services/calendar/dayMarkers';

import { useMonthPlans } from './useMonthPlans';

/** Everything that the cells of one month grid show. */
export interface MonthContent {
    items: CalendarItem[];
    /** Assignments count as tasks. */
    undoneTaskCounts: Record<Day, number>;
    markersByDay: Record<Day, DayMarker[]>;
}

/** `range` is the grid range of `month`. */
export function useMonthContent(month: Month, range: DayRange): MonthContent | undefined {
    const plans = useMonthPlans(month);
    const markersByDay = useDatabaseQuery({
        queryKey: ['dayMarkers', range],
        tables: dayMarkerTables,
        query: (orm) => loadMarkersByDay(orm, range)
    });

    if (!plans || !markersByDay) {
        return undefined;
    }
    const undoneDays = [
        ...plans.tasks.filter(({ done }) => !done).map(({ day }) => day),
        ...plans.assignments.filter(({ done }) => !done).map(({ due }) => due)
    ];
    return { items: plans.events, undoneTaskCounts: countBy(undoneDays), markersByDay };
}
