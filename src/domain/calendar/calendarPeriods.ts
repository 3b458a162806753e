import { DAYS_PER_WEEK } from '@/constants/time';
import { addDays, countDaysBetween, getWeekRange } from '@/domain/dates/days';
import { addMonths, countMonthsBetween, getMonth, getYear } from '@/domain/dates/months';
import type { Day } from '@/schemas/fields';
import type { CalendarMode } from '@/schemas/settings/settings';

const ORIGIN_DAY = '2000-01-01';

/** Numbers the consecutive periods (days, weeks, months or years) that a calendar mode pages through. */
export interface PeriodSequence {
    getIndex: (day: Day) => number;
    getFirstDay: (index: number) => Day;
}

function createFixedLengthSequence(originDay: Day, dayCount: number): PeriodSequence {
    return {
        getIndex: (day) => Math.floor(countDaysBetween(originDay, day) / dayCount),
        getFirstDay: (index) => addDays(originDay, index * dayCount)
    };
}

export const daySequence = createFixedLengthSequence(ORIGIN_DAY, 1);

const monthSequence: PeriodSequence = {
    getIndex: (day) => countMonthsBetween(getMonth(ORIGIN_DAY), getMonth(day)),
    getFirstDay: (index) => `${addMonths(getMonth(ORIGIN_DAY), index)}-01`
};

const yearSequence: PeriodSequence = { getIndex: getYear, getFirstDay: (year) => `${year}-01-01` };

export function getPeriodSequence(mode: CalendarMode, weekStart: number): PeriodSequence {
    if (mode === 'week') {
        return createFixedLengthSequence(getWeekRange(ORIGIN_DAY, weekStart).firstDay, DAYS_PER_WEEK);
    }
    return { day: daySequence, month: monthSequence, agenda: monthSequence, year: yearSequence }[mode];
}
