import range from 'lodash/range';

import { addDays, countDaysBetween, type DayRange, getDayOfMonth } from '@/domain/dates/days';
import { decodeWallTime, encodeWallTime } from '@/domain/dates/timeZones';
import { expandRule } from '@/domain/events/recurrence/expandRule';
import type { RuleAnchor } from '@/domain/events/recurrence/repeatPattern';
import { formatRuleParts, parseRuleParts, type RuleParts } from '@/domain/events/recurrence/ruleParts';
import type { Day } from '@/schemas/fields';
import type { LocalReminder } from '@/schemas/reminders/reminder';

export const SHORTEST_MONTH_LENGTH = 28;
const LONGEST_YEAR_LENGTH = 366;

/** Reminders repeat on days, which have no time zone. */
export function buildRuleAnchor(anchorDate: Day): RuleAnchor {
    return { startDay: anchorDate, allDay: true, timeZone: 'UTC' };
}

/** RFC 5545 skips a month that lacks the anchor's day. The returned parts select that month's last day instead. */
export function clampToMonthEnd(rule: string, anchorDate: Day): RuleParts {
    const parts = parseRuleParts(rule);
    const dayOfMonth = getDayOfMonth(anchorDate);
    if (dayOfMonth <= SHORTEST_MONTH_LENGTH || Object.keys(parts).some((name) => name.startsWith('BY'))) {
        return parts;
    }
    if (parts.FREQ === 'MONTHLY') {
        return { ...parts, BYMONTHDAY: range(SHORTEST_MONTH_LENGTH, dayOfMonth + 1).join(), BYSETPOS: '-1' };
    }
    return parts.FREQ === 'YEARLY' && anchorDate.endsWith('02-29')
        ? { ...parts, BYMONTH: '2', BYMONTHDAY: '-1' }
        : parts;
}

/** Returns the reminder's current and later due dates that are in `dayRange`. */
export function listDueDates(
    { dueDate, anchorDate, repeatRule }: LocalReminder,
    { firstDay, lastDay }: DayRange
): Day[] {
    const window = { from: encodeWallTime(firstDay), to: encodeWallTime(lastDay) };
    const wallTimes = repeatRule
        ? expandRule(
              formatRuleParts(clampToMonthEnd(repeatRule, anchorDate)),
              encodeWallTime(anchorDate),
              buildRuleAnchor(anchorDate),
              window
          )
        : [];
    const laterDates = wallTimes.map((wallTime) => decodeWallTime(wallTime).day).filter((day) => day > dueDate);
    return firstDay <= dueDate && dueDate <= lastDay ? [dueDate, ...laterDates] : laterDates;
}

/**
 * Returns `reminder` after one completion. A repeating one moves both dates to its next occurrence that is not
 * before `today`; any other, and one whose rule has ended, is done.
 */
export function advanceReminder(reminder: LocalReminder, today: Day): LocalReminder {
    const { startDate, dueDate, repeatRule } = reminder;
    const firstDay = dueDate < today ? today : addDays(dueDate, 1);
    const interval = Number(parseRuleParts(repeatRule ?? '').INTERVAL ?? 1);
    const [nextDueDate] = listDueDates(reminder, {
        firstDay,
        lastDay: addDays(firstDay, interval * LONGEST_YEAR_LENGTH)
    });
    if (!nextDueDate) {
        return { ...reminder, done: true };
    }
    return { ...reminder, dueDate: nextDueDate, startDate: addDays(nextDueDate, countDaysBetween(dueDate, startDate)) };
}
