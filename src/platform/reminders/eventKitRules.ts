import { Frequency, type RecurrenceRule } from 'expo-calendar';

import { convertEpochToInstant, convertEpochToWallTime, convertWallTimeToEpoch } from '@/domain/dates/timeZones';
import {
    formatRuleParts,
    formatUntil,
    parseUntil,
    type RuleParts,
    type TimeBasis,
    weekdayCodes
} from '@/domain/events/recurrence/ruleParts';
import { SHORTEST_MONTH_LENGTH } from '@/domain/reminders/reminderRecurrence';

/** EventKit numbers the weekdays from 1, starting with Sunday. */
const eventKitWeekdayCodes = [...weekdayCodes.slice(-1), ...weekdayCodes.slice(0, -1)];

function parseNumbers(list: string): number[] {
    return list.split(',').map(Number);
}

function parseWeekday(selector: string) {
    return {
        dayOfTheWeek: eventKitWeekdayCodes.indexOf(selector.slice(-2)) + 1,
        weekNumber: Number(selector.slice(0, -2))
    };
}

/** Returns null for a frequency that EventKit lacks. */
export function convertToEventKitRule(parts: RuleParts, basis: TimeBasis): RecurrenceRule | null {
    const { FREQ, INTERVAL, COUNT, UNTIL, BYDAY, BYMONTHDAY, BYMONTH, BYSETPOS } = parts;
    const frequency = Object.values(Frequency).find((name) => name.toUpperCase() === FREQ);
    if (!frequency) {
        return null;
    }
    return {
        frequency,
        interval: Number(INTERVAL ?? 1),
        ...(COUNT && { occurrence: Number(COUNT) }),
        ...(UNTIL && {
            endDate: convertEpochToInstant(convertWallTimeToEpoch(parseUntil(UNTIL, basis), basis.timeZone))
        }),
        ...(BYDAY && { daysOfTheWeek: BYDAY.split(',').map(parseWeekday) }),
        ...(BYMONTHDAY && { daysOfTheMonth: parseNumbers(BYMONTHDAY) }),
        ...(BYMONTH && { monthsOfTheYear: parseNumbers(BYMONTH) }),
        ...(BYSETPOS && { setPositions: parseNumbers(BYSETPOS) })
    };
}

export function convertFromEventKitRule(rule: RecurrenceRule, timeZone: string): string {
    const {
        frequency,
        interval = 1,
        occurrence,
        endDate,
        daysOfTheWeek,
        daysOfTheMonth,
        monthsOfTheYear,
        setPositions
    } = rule;
    // The selectors that `clampToMonthEnd` adds are not part of the rule that the user chose.
    const isClamped = daysOfTheMonth?.[0] === SHORTEST_MONTH_LENGTH && setPositions?.[0] === -1;
    return formatRuleParts({
        FREQ: frequency.toUpperCase(),
        INTERVAL: interval > 1 ? String(interval) : undefined,
        BYDAY: daysOfTheWeek
            ?.map(({ dayOfTheWeek, weekNumber }) => `${weekNumber || ''}${eventKitWeekdayCodes[dayOfTheWeek - 1]}`)
            .join(),
        BYMONTH: monthsOfTheYear?.join(),
        ...(!isClamped && { BYMONTHDAY: daysOfTheMonth?.join(), BYSETPOS: setPositions?.join() }),
        COUNT: occurrence?.toString(),
        UNTIL:
            endDate &&
            formatUntil(convertEpochToWallTime(new Date(endDate).getTime(), timeZone), { allDay: true, timeZone })
    });
}
