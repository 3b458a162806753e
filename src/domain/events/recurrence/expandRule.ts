// The only module that uses rrule-temporal. Rules run on wall times in UTC, where no occurrence can fall into a
// daylight saving gap; the caller converts the results to instants.
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { RRuleTemporal } from 'rrule-temporal';

import { DAY_MS, DAYS_PER_WEEK } from '@/constants/time';
import { logError } from '@/lib/logError';

import {
    formatRuleParts,
    formatUntil,
    parseRuleParts,
    parseUntil,
    type RuleParts,
    type TimeBasis,
    weekdayCodes
} from './ruleParts';

const UTC_BASIS = { allDay: false, timeZone: 'UTC' };
const MAX_OCCURRENCES_PER_DAY = 24;
const MAX_ITERATIONS = 100_000;

const periodsPerDay: Partial<Record<string, number>> = { HOURLY: 24, MINUTELY: 24 * 60, SECONDLY: 24 * 60 * 60 };
const fixedPeriodsMs: Partial<Record<string, number>> = { DAILY: DAY_MS, WEEKLY: DAYS_PER_WEEK * DAY_MS };

/** Both ends are inclusive. */
export interface WallTimeRange {
    from: number;
    to: number;
}

function createRule(parts: RuleParts, start: number, includeDtstart: boolean): RRuleTemporal {
    const rruleString = `DTSTART:${formatUntil(start, UTC_BASIS)}\nRRULE:${formatRuleParts(parts)}`;
    return new RRuleTemporal({ rruleString, includeDtstart, maxIterations: MAX_ITERATIONS });
}

/** Expands a daily or weekly rule that needs no calendar, only arithmetic. Returns null for any other rule. */
function expandFixedSteps(
    { FREQ = '', INTERVAL = '1', COUNT, WKST, BYDAY, ...otherParts }: RuleParts,
    start: number,
    { from, to }: WallTimeRange
): number[] | null {
    // "Every week on these weekdays" is a daily rule with a filter.
    const isWeekdayFilter = BYDAY !== undefined && INTERVAL === '1' && !COUNT;
    const period = fixedPeriodsMs[FREQ];
    if (!period || Object.keys(otherParts).length > 0 || (BYDAY && !isWeekdayFilter)) {
        return null;
    }
    const step = isWeekdayFilter ? DAY_MS : period * Number(INTERVAL);
    const endIndex = Math.min(Math.floor((to - start) / step) + 1, Number(COUNT ?? Infinity));
    const wallTimes = range(Math.ceil((from - start) / step), endIndex, 1).map((index) => start + index * step);
    const getWeekdayCode = (wallTime: number) => weekdayCodes.at(new Date(wallTime).getUTCDay() - 1) ?? '';
    return isWeekdayFilter
        ? wallTimes.filter((wallTime) => wallTime === start || BYDAY.includes(getWeekdayCode(wallTime)))
        : wallTimes;
}

/** Returns the wall times in `window` at which a series starts. `start` is always its first occurrence. */
export function expandRule(rule: string, start: number, basis: TimeBasis, window: WallTimeRange): number[] {
    const { UNTIL, ...parts } = parseRuleParts(rule);
    const from = Math.max(window.from, start);
    const to = Math.min(window.to, UNTIL ? Math.max(start, parseUntil(UNTIL, basis)) : Infinity);
    if (from > to) {
        return [];
    }
    // The densest rules are plain arithmetic, which is many times faster without a JIT.
    const wallTimes = expandFixedSteps(parts, start, { from, to });
    if (wallTimes) {
        return wallTimes;
    }
    try {
        return createRule(parts, start, true)
            .between(new Date(from), new Date(to), true)
            .map((occurrence) => occurrence.epochMilliseconds);
    } catch (error) {
        // One series that exceeds MAX_ITERATIONS must not hide the rest of the calendar.
        logError(`Expanding the rule "${rule}"`, error);
        return [];
    }
}

/** Returns the first wall time within a year from `start` that matches `rule`, or `start` if there is none. */
export function alignStartToRule(rule: string, start: number): number {
    const parts = { ...parseRuleParts(rule), UNTIL: undefined, COUNT: undefined };
    const [firstMatch] = createRule(parts, start, false).between(new Date(start), new Date(start + 366 * DAY_MS), true);
    return firstMatch?.epochMilliseconds ?? start;
}

function estimateOccurrencesPerDay({ FREQ = '', INTERVAL, BYHOUR, BYMINUTE, BYSECOND }: RuleParts): number {
    const countValues = (list: string | undefined) => list?.split(',').length ?? 1;
    const periodCount = (periodsPerDay[FREQ] ?? 1) / Number(INTERVAL ?? 1);
    return Math.max(periodCount, countValues(BYHOUR)) * countValues(BYMINUTE) * countValues(BYSECOND);
}

/** Returns why the app cannot store `rule`, or null if it can. */
export const findRuleProblem = memoize((rule: string): 'invalidRule' | 'tooFrequent' | null => {
    const { UNTIL, ...parts } = parseRuleParts(rule);
    if (!/^[A-Z0-9=;,+-]+$/.test(rule) || !parts.FREQ || (UNTIL && Number.isNaN(parseUntil(UNTIL, UTC_BASIS)))) {
        return 'invalidRule';
    }
    try {
        createRule(parts, 0, true);
    } catch {
        return 'invalidRule';
    }
    return estimateOccurrencesPerDay(parts) > MAX_OCCURRENCES_PER_DAY ? 'tooFrequent' : null;
});
