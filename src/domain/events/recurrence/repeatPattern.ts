import isEqual from 'lodash/isEqual';

import { DAY_MS, DAYS_PER_WEEK, SECOND_MS } from '@/constants/time';
import { addDays, getDayOfMonth, getWeekday } from '@/domain/dates/days';
import { getMonth } from '@/domain/dates/months';
import { decodeWallTime, encodeWallTime } from '@/domain/dates/timeZones';
import type { Day } from '@/schemas/fields';

import {
    convertBoundaryToWallTime,
    formatRuleParts,
    formatUntil,
    parseRuleParts,
    parseUntil,
    type RuleParts,
    type TimeBasis,
    weekdayCodes
} from './ruleParts';

export const frequencies = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

export type MonthlyMode = 'date' | 'weekday' | 'lastWeekday' | 'lastDay';

/** The rules that the repeat editor can express, relative to the day on which the event starts. */
export interface RepeatPattern {
    frequency: (typeof frequencies)[number];
    interval: number;
    /** Ascending ISO weekdays, for a weekly pattern. */
    weekdays: number[];
    monthlyMode: MonthlyMode;
    /** At most one of `lastDay` and `count` is set. */
    lastDay: Day | null;
    count: number | null;
}

export interface RuleAnchor extends TimeBasis {
    startDay: Day;
}

export function getRuleAnchor({ start, allDay, timeZone }: TimeBasis & { start: string }): RuleAnchor {
    return { allDay, timeZone, startDay: decodeWallTime(convertBoundaryToWallTime(start, { allDay, timeZone })).day };
}

export function buildPattern(startDay: Day, fields: Partial<RepeatPattern> = {}): RepeatPattern {
    return {
        frequency: 'weekly',
        interval: 1,
        weekdays: [getWeekday(startDay)],
        monthlyMode: 'date',
        lastDay: null,
        count: null,
        ...fields
    };
}

/** Returns 2 for the second Tuesday of a month, and so on. */
export function getWeekOfMonth(day: Day): number {
    return Math.ceil(getDayOfMonth(day) / DAYS_PER_WEEK);
}

export function listMonthlyModes(startDay: Day): MonthlyMode[] {
    const isInLastWeek = getMonth(addDays(startDay, DAYS_PER_WEEK)) !== getMonth(startDay);
    const canBeLastDay = getDayOfMonth(startDay) >= 29 || getDayOfMonth(addDays(startDay, 1)) === 1;
    const availability = {
        date: true,
        weekday: getWeekOfMonth(startDay) <= 4,
        lastWeekday: isInLastWeek,
        lastDay: canBeLastDay
    };
    return (['date', 'weekday', 'lastWeekday', 'lastDay'] as const).filter((mode) => availability[mode]);
}

function buildSelectors({ frequency, weekdays, monthlyMode }: RepeatPattern, startDay: Day): RuleParts {
    const startWeekday = getWeekday(startDay);
    if (frequency === 'weekly' && !isEqual(weekdays, [startWeekday])) {
        return { BYDAY: weekdays.map((weekday) => weekdayCodes[weekday - 1]).join(',') };
    }
    const monthlySelectors = {
        date: {},
        weekday: { BYDAY: `${getWeekOfMonth(startDay)}${weekdayCodes[startWeekday - 1]}` },
        lastWeekday: { BYDAY: `-1${weekdayCodes[startWeekday - 1]}` },
        lastDay: { BYMONTHDAY: '-1' }
    };
    return frequency === 'monthly' ? monthlySelectors[monthlyMode] : {};
}

export function formatPattern(pattern: RepeatPattern, anchor: RuleAnchor): string {
    return formatRuleParts({
        FREQ: pattern.frequency.toUpperCase(),
        INTERVAL: pattern.interval > 1 ? String(pattern.interval) : undefined,
        ...buildSelectors(pattern, anchor.startDay),
        COUNT: pattern.count?.toString(),
        UNTIL: pattern.lastDay ? formatUntil(encodeWallTime(pattern.lastDay) + DAY_MS - SECOND_MS, anchor) : undefined
    });
}

/** Returns the selectors that other apps write although the start day implies them. */
function getImpliedSelectors(frequency: RepeatPattern['frequency'], startDay: Day): RuleParts {
    const BYMONTHDAY = String(getDayOfMonth(startDay));
    return {
        daily: {},
        weekly: { BYDAY: weekdayCodes[getWeekday(startDay) - 1] },
        monthly: { BYMONTHDAY },
        yearly: { BYMONTHDAY, BYMONTH: String(Number(startDay.slice(5, 7))) }
    }[frequency];
}

/** Returns null for a rule that no pattern expresses, which an imported event can have. */
export function parsePattern(rule: string, anchor: RuleAnchor): RepeatPattern | null {
    const { FREQ, INTERVAL, COUNT, UNTIL, WKST, ...selectors } = parseRuleParts(rule);
    const frequency = frequencies.find((name) => name.toUpperCase() === FREQ);
    if (!frequency) {
        return null;
    }
    const pattern = buildPattern(anchor.startDay, {
        frequency,
        interval: Number(INTERVAL ?? 1),
        count: COUNT ? Number(COUNT) : null,
        lastDay: UNTIL ? decodeWallTime(parseUntil(UNTIL, anchor)).day : null
    });
    if (isEqual(selectors, {}) || isEqual(selectors, getImpliedSelectors(frequency, anchor.startDay))) {
        return pattern;
    }
    if (frequency === 'weekly' && isEqual(Object.keys(selectors), ['BYDAY'])) {
        const weekdays = weekdayCodes.flatMap((code, index) => (selectors.BYDAY?.includes(code) ? [index + 1] : []));
        return { ...pattern, weekdays };
    }
    const monthlyPatterns = listMonthlyModes(anchor.startDay).map((monthlyMode) => ({ ...pattern, monthlyMode }));
    return monthlyPatterns.find((candidate) => isEqual(buildSelectors(candidate, anchor.startDay), selectors)) ?? null;
}

/** Rewrites `rule` for an event whose start changed, so that "every second Tuesday" follows it to Wednesday. */
export function reanchorRule(rule: string, anchor: RuleAnchor, newAnchor: RuleAnchor): string {
    const pattern = parsePattern(rule, anchor);
    if (!pattern || (anchor.startDay === newAnchor.startDay && anchor.allDay === newAnchor.allDay)) {
        return rule;
    }
    const weekdays = pattern.weekdays.length > 1 ? pattern.weekdays : [getWeekday(newAnchor.startDay)];
    const availableModes = listMonthlyModes(newAnchor.startDay);
    const preferredModes: MonthlyMode[] =
        pattern.monthlyMode === 'lastDay' ? ['lastDay'] : [pattern.monthlyMode, 'weekday', 'lastWeekday'];
    const monthlyMode = preferredModes.find((mode) => availableModes.includes(mode)) ?? 'date';
    return formatPattern({ ...pattern, weekdays, monthlyMode }, newAnchor);
}
