import { dayjs } from '@/lib/dayjs';
import type { Day } from '@/schemas/fields';

import { DAY_FORMAT, type DayRange, getWeekRange } from './days';

/** A calendar month, as `YYYY-MM`. */
export type Month = string;

export function getMonth(day: Day): Month {
    return day.slice(0, 7);
}

export function getYear(dayOrMonth: string): number {
    return Number(dayOrMonth.slice(0, 4));
}

export function addMonths(month: Month, monthCount: number): Month {
    return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

export function countMonthsBetween(fromMonth: Month, toMonth: Month): number {
    return Math.round(dayjs(toMonth).diff(fromMonth, 'month', true));
}

export function listMonths({ firstDay, lastDay }: DayRange): Month[] {
    const monthCount = countMonthsBetween(getMonth(firstDay), getMonth(lastDay)) + 1;
    return Array.from({ length: monthCount }, (_, index) => addMonths(getMonth(firstDay), index));
}

export function getYearRange(year: number): DayRange {
    return { firstDay: `${year}-01-01`, lastDay: `${year}-12-31` };
}

export function listMonthsOfYear(year: number): Month[] {
    return listMonths(getYearRange(year));
}

export function getMonthRange(month: Month): DayRange {
    return { firstDay: `${month}-01`, lastDay: dayjs(month).endOf('month').format(DAY_FORMAT) };
}

/** Returns the whole weeks that cover `month`. */
export function getMonthGridRange(month: Month, weekStart: number): DayRange {
    const { firstDay, lastDay } = getMonthRange(month);
    return { firstDay: getWeekRange(firstDay, weekStart).firstDay, lastDay: getWeekRange(lastDay, weekStart).lastDay };
}
