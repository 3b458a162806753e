import pick from 'lodash/pick';

import { DAYS_PER_WEEK } from '@/constants/time';
import { i18n } from '@/lib/i18n';
import type { Day } from '@/schemas/fields';
import type { Timetable } from '@/schemas/school/timetable';

import { addDays, countDaysBetween, getWeekRange } from '../dates/days';
import { pickChangedFields } from '../records/pickChangedFields';

import { resizeSlotTimes } from './slotTimes';

const DEFAULT_TERM_DAY_COUNT = 15 * DAYS_PER_WEEK;
const DEFAULT_PERIODS_PER_DAY = 6;

/** `timetableSchema` validates the fields of a group against each other, so they are merged together. */
const fieldGroups = [
    ['termStart', 'termEnd'],
    ['periodsPerDay', 'slotTimes']
] as const;

/** Returns a Monday to Friday term that starts in the week of `today`. */
export function buildNewTimetable(id: string, today: Day): Timetable {
    const termStart = getWeekRange(today, 1).firstDay;
    return {
        id,
        name: '',
        termStart,
        termEnd: addDays(termStart, DEFAULT_TERM_DAY_COUNT - 1),
        days: [1, 2, 3, 4, 5],
        periodsPerDay: DEFAULT_PERIODS_PER_DAY,
        slotTimes: resizeSlotTimes([], DEFAULT_PERIODS_PER_DAY),
        breaks: [],
        hasAlternatingWeeks: false
    };
}

/** Returns the layout of `source` for a term of equal length that starts on the same weekday after it ends. */
export function buildNextTerm(id: string, source: Timetable): Timetable {
    const termDayCount = countDaysBetween(source.termStart, source.termEnd) + 1;
    const offset = Math.ceil(termDayCount / DAYS_PER_WEEK) * DAYS_PER_WEEK;
    return {
        ...source,
        id,
        name: i18n.t('school.timetable.copyName', { name: source.name }),
        termStart: addDays(source.termStart, offset),
        termEnd: addDays(source.termEnd, offset),
        breaks: []
    };
}

/** Returns the fields that differ from `baseTimetable`, each with the rest of its group. */
export function pickTimetableChanges(timetable: Timetable, baseTimetable: Timetable): Partial<Timetable> {
    const changes = pickChangedFields(timetable, baseTimetable);
    const changedGroups = fieldGroups.filter((fields) => fields.some((field) => field in changes));
    return { ...changes, ...pick(timetable, changedGroups.flat()) };
}
