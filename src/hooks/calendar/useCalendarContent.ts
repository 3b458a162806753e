import { useMemo } from 'react';

import { type CalendarItem, mapDaysToColors } from '@/domain/calendar/CalendarItem';
import type { DayMarker } from '@/domain/calendar/DayMarker';
import type { DayRange } from '@/domain/dates/days';
import { useRetainedRange } from '@/hooks/externalCalendars/useRetainedRange';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTimeZone } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';
import {
    type CalendarDetail,
    type CalendarFilter,
    calendarItemTables,
    listCalendarItems
} from '@/services/calendar/calendarItems';
import { countUndoneItemsByDay, undoneItemTables } from '@/services/calendar/countUndoneItemsByDay';
import { dayMarkerTables, loadMarkersByDay } from '@/services/calendar/dayMarkers';

function useCalendarFilter(): CalendarFilter {
    return {
        timeZone: useTimeZone(),
        hiddenCategoryNames: useSetting('hiddenCategoryNames'),
        hiddenCalendarIds: useSetting('hiddenCalendarIds')
    };
}

export function useCalendarItems(range: DayRange, detail: CalendarDetail): CalendarItem[] | undefined {
    const filter = useCalendarFilter();
    useRetainedRange(range);
    return useDatabaseQuery({
        queryKey: ['calendarItems', range, filter, detail],
        tables: calendarItemTables,
        query: (orm) => listCalendarItems(orm, range, filter, detail),
        keepsPreviousResult: true
    });
}

/** Returns the colour of the first item of each day that has one. */
export function useBusyDayColors(range: DayRange): Record<Day, string> | undefined {
    const filter = useCalendarFilter();
    useRetainedRange(range);
    return useDatabaseQuery({
        queryKey: ['busyDayColors', range, filter],
        tables: calendarItemTables,
        query: async (orm) => mapDaysToColors(await listCalendarItems(orm, range, filter, 'overview'), range)
    });
}

/** Everything that the cells of one month grid show. */
export interface MonthContent {
    items: CalendarItem[];
    undoneTaskCounts: Record<Day, number>;
    markersByDay: Record<Day, DayMarker[]>;
}

/** Each part is a query of its own, so that ticking a task or typing a diary does not read the events again. */
export function useMonthContent(range: DayRange): MonthContent | undefined {
    const hiddenCategoryNames = useSetting('hiddenCategoryNames');
    const items = useCalendarItems(range, 'overview');
    const undoneTaskCounts = useDatabaseQuery({
        queryKey: ['undoneTaskCounts', range, hiddenCategoryNames],
        tables: undoneItemTables,
        query: (orm) => countUndoneItemsByDay(orm, range, hiddenCategoryNames),
        keepsPreviousResult: true
    });
    const markersByDay = useDatabaseQuery({
        queryKey: ['dayMarkers', range],
        tables: dayMarkerTables,
        query: (orm) => loadMarkersByDay(orm, range)
    });
    return useMemo(
        () => items && undoneTaskCounts && markersByDay && { items, undoneTaskCounts, markersByDay },
        [items, undoneTaskCounts, markersByDay]
    );
}
