import { MINUTES_PER_DAY } from '@/constants/time';
import { type DayRange, isDayInRange, listDays } from '@/domain/dates/days';
import type { Day } from '@/schemas/fields';

/** The id of the app's own calendar. */
export const LOCAL_CALENDAR_ID = 'local';

/** When an item takes place, in the viewer's time zone. */
export interface CalendarPosition extends DayRange {
    allDay: boolean;
    /** Minutes after midnight on `firstDay`. */
    startMinute: number;
    /** Minutes after midnight on `lastDay`, up to 1440. */
    endMinute: number;
}

/** Anything that the calendar draws as an event: an occurrence, class, exam or anniversary. */
export interface CalendarItem extends CalendarPosition {
    /** Unique among all sources. */
    key: string;
    title: string;
    subtitle: string;
    color: string;
    /** A short label on the item's card, such as its category name or "Exam". */
    tag: string | null;
    /** The drawer hides items by `categoryName` and by `calendarId`. */
    categoryName: string | null;
    calendarId: string;
    /** The link that opens the item, such as `/events/<id>`. */
    path: string;
}

export function buildAllDayPosition(firstDay: Day, lastDay: Day = firstDay): CalendarPosition {
    return { allDay: true, firstDay, lastDay, startMinute: 0, endMinute: MINUTES_PER_DAY };
}

function compareStrings(first: string, second: string): number {
    return Number(first > second) - Number(first < second);
}

/** Orders by first day; within a day, longer spans come first, then all-day items, then earlier starts. */
export function compareCalendarItems(first: CalendarItem, second: CalendarItem): number {
    return (
        compareStrings(first.firstDay, second.firstDay) ||
        compareStrings(second.lastDay, first.lastDay) ||
        Number(second.allDay) - Number(first.allDay) ||
        first.startMinute - second.startMinute ||
        compareStrings(first.title, second.title)
    );
}

/** Returns the colour of the first of `items` on each day of `range` that has one. */
export function mapDaysToColors(items: CalendarItem[], range: DayRange): Record<Day, string> {
    const days = listDays(range);
    const colorsByDay: Record<Day, string> = {};
    for (const item of items) {
        const itemDays =
            item.firstDay === item.lastDay ? [item.firstDay] : days.filter((day) => isDayInRange(day, item));
        for (const day of itemDays) {
            colorsByDay[day] ??= item.color;
        }
    }
    return colorsByDay;
}

/** Returns the minutes that an item covers on `day`, which must be one of its days. */
export function clipPositionToDay(position: CalendarPosition, day: Day): { startMinute: number; endMinute: number } {
    return {
        startMinute: day === position.firstDay ? position.startMinute : 0,
        endMinute: day === position.lastDay ? position.endMinute : MINUTES_PER_DAY
    };
}
