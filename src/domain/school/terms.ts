import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { DAYS_PER_WEEK } from '@/constants/time';
import { i18n } from '@/lib/i18n';
import type { Day } from '@/schemas/fields';
import type { Period, WeekLetter } from '@/schemas/school/period';
import type { TermBreak, Timetable } from '@/schemas/school/timetable';

import { formatShortDay } from '../dates/dateLabels';
import {
    addDays,
    countDaysBetween,
    type DayRange,
    getWeekday,
    getWeekRange,
    isDayInRange,
    listWeekdays
} from '../dates/days';

export function getTermRange({ termStart, termEnd }: Timetable): DayRange {
    return { firstDay: termStart, lastDay: termEnd };
}

function findBreak({ breaks }: Timetable, day: Day): TermBreak | undefined {
    return breaks.find((termBreak) => isDayInRange(day, termBreak));
}

function isClassDay(timetable: Timetable, day: Day): boolean {
    return (
        isDayInRange(day, getTermRange(timetable)) &&
        !findBreak(timetable, day) &&
        timetable.days.includes(getWeekday(day))
    );
}

/** The term's first week with a class day is A. A week without any class day does not advance the rotation. */
export function getWeekLetter(timetable: Timetable, day: Day): WeekLetter {
    const origin = getWeekRange(timetable.termStart, timetable.days[0] ?? 1).firstDay;
    const getWeekIndex = (dayInWeek: Day) =>
        Math.max(0, Math.floor(countDaysBetween(origin, dayInWeek) / DAYS_PER_WEEK));
    const hasClassDay = (index: number) =>
        range(DAYS_PER_WEEK).some((offset) => isClassDay(timetable, addDays(origin, index * DAYS_PER_WEEK + offset)));

    // Only the first week and the weeks that a break touches can lack a class day.
    const breakWeekIndexes = timetable.breaks.flatMap(({ firstDay, lastDay }) =>
        range(getWeekIndex(firstDay), getWeekIndex(lastDay) + 1)
    );
    const weekIndex = getWeekIndex(day);
    const skippedWeekCount = uniq([0, ...breakWeekIndexes]).filter(
        (index) => index < weekIndex && !hasClassDay(index)
    ).length;
    return (weekIndex - skippedWeekCount) % 2 === 0 ? 'A' : 'B';
}

export function listPeriodsOfWeek(periods: Period[], weekLetter: WeekLetter): Period[] {
    return periods.filter(({ weekPattern }) => weekPattern === 'every' || weekPattern === weekLetter);
}

/** Returns those of `periods` that meet on `day`. */
export function listPeriodsOnDay(timetable: Timetable, periods: Period[], day: Day): Period[] {
    if (!isClassDay(timetable, day)) {
        return [];
    }
    const weekday = getWeekday(day);
    const weekdayPeriods = periods.filter((period) => period.weekday === weekday);
    return timetable.hasAlternatingWeeks
        ? listPeriodsOfWeek(weekdayPeriods, getWeekLetter(timetable, day))
        : weekdayPeriods;
}

/** Returns every day of the term on the weekday of `period`, whether or not it meets then. */
function listWeeklyDays({ termStart, termEnd }: Timetable, period: Period): Day[] {
    const firstOffset = listWeekdays(getWeekday(termStart)).indexOf(period.weekday);
    return range(firstOffset, countDaysBetween(termStart, termEnd) + 1, DAYS_PER_WEEK).map((offset) =>
        addDays(termStart, offset)
    );
}

function findMeetingDay(timetable: Timetable, period: Period, days: Day[]): Day | undefined {
    return days.find((day) => listPeriodsOnDay(timetable, [period], day).length > 0);
}

/** Returns the last meeting on or before `today`, or else the first meeting. */
export function findNearestMeetingDay(timetable: Timetable, period: Period, today: Day): Day | undefined {
    const [pastDays, futureDays] = partition(listWeeklyDays(timetable, period), (day) => day <= today);
    return findMeetingDay(timetable, period, [...pastDays.reverse(), ...futureDays]);
}

/** Returns the first meeting after `today`. */
export function findNextMeetingDay(timetable: Timetable, period: Period, today: Day): Day | undefined {
    const futureDays = listWeeklyDays(timetable, period).filter((day) => day > today);
    return findMeetingDay(timetable, period, futureDays);
}

/** Returns the term in progress, or else the next one, or else the one that ended last. */
export function findCurrentTimetable(timetables: Timetable[], today: Day): Timetable | undefined {
    const [startedTerms, futureTerms] = partition(timetables, ({ termStart }) => termStart <= today);
    const runningTerms = startedTerms.filter(({ termEnd }) => termEnd >= today);
    return maxBy(runningTerms, 'termStart') ?? minBy(futureTerms, 'termStart') ?? maxBy(startedTerms, 'termEnd');
}

/** Returns why there are no classes around `today`, or null while the term is in progress. */
export function describeTermStatus(timetable: Timetable, today: Day): string | null {
    if (today < timetable.termStart) {
        return i18n.t('school.timetable.notStarted', { day: formatShortDay(timetable.termStart, today) });
    }
    if (today > timetable.termEnd) {
        return i18n.t('school.timetable.ended', { day: formatShortDay(timetable.termEnd, today) });
    }
    const termBreak = findBreak(timetable, today);
    if (!termBreak) {
        return null;
    }
    const name = termBreak.name || i18n.t('school.timetable.unnamedBreak');
    return i18n.t('school.timetable.onBreak', { name, day: formatShortDay(termBreak.lastDay, today) });
}
