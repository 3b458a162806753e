import { useMemo } from 'react';

import { type CalendarItem, compareCalendarItems, mapDaysToColors } from '@/domain/calendar/CalendarItem';
import type { DayMarker } from '@/domain/calendar/DayMarker';
import { type DayRange, doRangesOverlap } from '@/domain/dates/days';
import { getMonth, getMonthGridRange } from '@/domain/dates/months';
import { useRetainedRange } from '@/hooks/externalCalendars/useRetainedRange';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTimeZone } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';
import {
    type CalendarFilter,
    type CalendarItemKind,
    listCalendarItems,
    listCalendarItemTables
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

export function useCalendarItems(range: DayRange, kind: CalendarItemKind): CalendarItem[] | undefined {
    const filter = useCalendarFilter();
    useRetainedRange(range);
    return useDatabaseQuery({
        queryKey: ['calendarItems', range, filter, kind],
        tables: listCalendarItemTables(kind),
        query: (orm) => listCalendarItems(orm, range, filter, kind),
        keepsPreviousResult: true
    });
}

/** For a day or a calendar week. The events come from the query of its month grid, which is usually cached. */
export function useItemsWithClasses(range: DayRange): CalendarItem[] | undefined {
    const weekStart = useSetting('weekStart');
    const monthEvents = useCalendarItems(getMonthGridRange(getMonth(range.firstDay), weekStart), 'events');
    const classes = useCalendarItems(range, 'classes');
    const events = monthEvents?.filter((event) => doRangesOverlap(event, range));
    return events && classes && [...events, ...classes].sort(compareCalendarItems);
}

/** Returns the colour of the first item of each day that has one. */
export function useBusyDayColors(range: DayRange): Record<Day, string> | undefined {
    const filter = useCalendarFilter();
    useRetainedRange(range);
    return useDatabaseQuery({
        queryKey: ['busyDayColors', range, filter],
        tables: listCalendarItemTables('events'),
        query: async (orm) => mapDaysToColors(await listCalendarItems(orm, range, filter, 'events'), range)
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
    const items = useCalendarItems(range, 'events');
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
