import { useRetainedRange } from '@/hooks/externalCalendars/useRetainedRange';
import { type CalendarItem, mapDaysToColors } from '@/domain/calendar/CalendarItem';
import type { DayRange } from '@/domain/dates/days';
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
import { loadMonthContent, type MonthContent, monthContentTables } from '@/services/calendar/monthContent';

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

export function useMonthContent(range: DayRange): MonthContent | undefined {
    const filter = useCalendarFilter();
    useRetainedRange(range);
    return useDatabaseQuery({
        queryKey: ['monthContent', range, filter],
        tables: monthContentTables,
        query: (orm) => loadMonthContent(orm, range, filter)
    });
}
