import partition from 'lodash/partition';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { dayjs } from '@/lib/dayjs';
import { i18n } from '@/lib/i18n';
import type { Day } from '@/schemas/fields';
import type { Anniversary } from '@/schemas/log/anniversary';

import { formatShortDay } from '../dates/dateLabels';
import { DAY_FORMAT, type DayRange, isDayInRange } from '../dates/days';
import { getYear } from '../dates/months';

export interface AnniversaryOccurrence {
    anniversary: Anniversary;
    day: Day;
    /** Years from the anniversary's date to `day`. */
    yearCount: number;
}

/** Returns 1 for January and 12 for December. */
export function getMonthOfYear(dayOrMonth: string): number {
    return Number(dayOrMonth.slice(5, 7));
}

/** Counting from the original date clamps 29 February in common years without drifting. */
function getOccurrence(anniversary: Anniversary, yearCount: number): AnniversaryOccurrence {
    return { anniversary, yearCount, day: dayjs(anniversary.date).add(yearCount, 'year').format(DAY_FORMAT) };
}

/** Returns the first occurrence on or after `day`, or the only occurrence of an anniversary that does not repeat. */
export function getNearestOccurrence(anniversary: Anniversary, day: Day): AnniversaryOccurrence {
    if (!anniversary.yearly || anniversary.date >= day) {
        return getOccurrence(anniversary, 0);
    }
    const occurrence = getOccurrence(anniversary, getYear(day) - getYear(anniversary.date));
    return occurrence.day >= day ? occurrence : getOccurrence(anniversary, occurrence.yearCount + 1);
}

export function listAnniversaryOccurrences(anniversary: Anniversary, dayRange: DayRange): AnniversaryOccurrence[] {
    const firstYearCount = getNearestOccurrence(anniversary, dayRange.firstDay).yearCount;
    const lastYearCount = anniversary.yearly ? getYear(dayRange.lastDay) - getYear(anniversary.date) : 0;
    return range(firstYearCount, lastYearCount + 1, 1)
        .map((yearCount) => getOccurrence(anniversary, yearCount))
        .filter(({ day }) => isDayInRange(day, dayRange));
}

/** Returns the nearest occurrence of each anniversary: upcoming ones soonest first, past ones latest first. */
export function groupAnniversaries(anniversaries: Anniversary[], today: Day) {
    const occurrences = anniversaries.map((anniversary) => getNearestOccurrence(anniversary, today));
    const [upcoming, past] = partition(sortBy(occurrences, 'day'), ({ day }) => day >= today);
    return { upcoming, past: past.reverse() };
}

/** "5 years on Tue 2 Feb", "2 Feb 2024 · 2 years ago", or only the day when no whole year is involved. */
export function describeAnniversary({ day, yearCount }: AnniversaryOccurrence, today: Day): string {
    const dayText = formatShortDay(day, today);
    if (yearCount > 0) {
        return i18n.t('log.anniversaries.yearsOn', { count: yearCount, day: dayText });
    }
    const elapsedYears = dayjs(today).diff(day, 'year');
    return elapsedYears > 0 ? i18n.t('log.anniversaries.yearsAgo', { count: elapsedYears, day: dayText }) : dayText;
}
