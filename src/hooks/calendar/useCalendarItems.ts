import { type CalendarItem, mapDaysToColors } from '@/domain/calendar/CalendarItem';
import type { DayRange } from '@/domain/dates/days';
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
