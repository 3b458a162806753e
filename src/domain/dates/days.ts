import { DAYS_PER_WEEK } from '@/constants/time';
import { dayjs } from '@/lib/dayjs';
import type { Day } from '@/schemas/fields';

export const DAY_FORMAT = 'YYYY-MM-DD';

/** Both ends are inclusive. */
export interface DayRange {
    firstDay: Day;
    lastDay: Day;
}

export function addDays(day: Day, dayCount: number): Day {
    return dayjs(day).add(dayCount, 'day').format(DAY_FORMAT);
}

/** Returns `toDay` minus `fromDay` in calendar days. */
export function countDaysBetween(fromDay: Day, toDay: Day): number {
    // Rounding absorbs the missing hour in zones where daylight saving time starts at midnight.
    return Math.round(dayjs(toDay).diff(fromDay, 'day', true));
}

export function listDays({ firstDay, lastDay }: DayRange): Day[] {
    return Array.from({ length: countDaysBetween(firstDay, lastDay) + 1 }, (_, index) => addDays(firstDay, index));
}

export function doRangesOverlap(first: DayRange, second: DayRange): boolean {
    return first.firstDay <= second.lastDay && second.firstDay <= first.lastDay;
}

export function isDayInRange(day: Day, { firstDay, lastDay }: DayRange): boolean {
    return firstDay <= day && day <= lastDay;
}

export function getDayOfMonth(day: Day): number {
    return Number(day.slice(-2));
}

/** Returns the ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(day: Day): number {
    return dayjs(day).isoWeekday();
}

/** Returns the seven ISO weekdays, starting with `weekStart`. */
export function listWeekdays(weekStart: number): number[] {
    return Array.from({ length: DAYS_PER_WEEK }, (_, index) => ((weekStart - 1 + index) % DAYS_PER_WEEK) + 1);
}

export function getWeekRange(day: Day, weekStart: number): DayRange {
    const firstDay = addDays(day, -listWeekdays(weekStart).indexOf(getWeekday(day)));
    return { firstDay, lastDay: addDays(firstDay, DAYS_PER_WEEK - 1) };
}

/** Returns the ISO week number of the Thursday among the seven days that start on `firstDay`. */
export function getWeekNumber(firstDay: Day): number {
    const thursdayIndex = listWeekdays(getWeekday(firstDay)).indexOf(4);
    return dayjs(addDays(firstDay, thursdayIndex)).isoWeek();
}
