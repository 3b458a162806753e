import { Frequency, type RecurrenceRule } from 'expo-calendar';

import { convertEpochToInstant, convertEpochToWallTime, convertWallTimeToEpoch } from '@/domain/dates/timeZones';
import { formatRuleParts, formatUntil, parseUntil, weekdayCodes } from '@/domain/events/recurrence/ruleParts';
import { clampToMonthEnd, SHORTEST_MONTH_LENGTH } from '@/domain/reminders/reminderRecurrence';
import type { Day } from '@/schemas/fields';

/** EventKit numbers the weekdays from 1, starting with Sunday. */
const eventKitWeekdayCodes = [...weekdayCodes.slice(-1), ...weekdayCodes.slice(0, -1)];

function parseNumbers(list: string | undefined): number[] | undefined {
    return list?.split(',').map(Number);
}

export function convertToEventKitRule(rule: string, anchorDate: Day, timeZone: string): RecurrenceRule {
    const parts = clampToMonthEnd(rule, anchorDate);
    const frequency = Object.values(Frequency).find((value) => value.toUpperCase() === parts.FREQ);
    if (!frequency) {
        throw new Error(`EventKit does not support the frequency of rule "${rule}"`);
    }
    return {
        frequency,
        interval: Number(parts.INTERVAL ?? 1),
        occurrence: parseNumbers(parts.COUNT)?.[0],
        endDate:
            parts.UNTIL &&
            convertEpochToInstant(
                convertWallTimeToEpoch(parseUntil(parts.UNTIL, { allDay: true, timeZone }), timeZone)
            ),
        daysOfTheWeek: parts.BYDAY?.split(',').map((selector) => ({
            dayOfTheWeek: eventKitWeekdayCodes.indexOf(selector.slice(-2)) + 1,
            weekNumber: Number(selector.slice(0, -2))
        })),
        daysOfTheMonth: parseNumbers(parts.BYMONTHDAY),
        monthsOfTheYear: parseNumbers(parts.BYMONTH),
        setPositions: parseNumbers(parts.BYSETPOS)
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
