import { addDays } from '@/domain/dates/days';
import { completeTiming, moveTiming } from '@/domain/events/eventFields';
import { buildPattern, formatPattern, type RuleAnchor } from '@/domain/events/recurrence/repeatPattern';
import type { LocalTiming } from '@/schemas/events/eventFields';
import type { Day, Time } from '@/schemas/fields';

import type { QuickAddRepeat } from './findRepeatPhrase';
import type { QuickAddTiming } from './parseQuickAddLine';

/** Values that the user chose on the chips. A null `time` makes the item all-day. */
export interface TimingCorrection {
    day?: Day;
    time?: Time | null;
}

/** Completes the timing read from a line with `defaultDay`, then applies `correction`, keeping the duration. */
export function resolveQuickAddTiming(
    parsed: QuickAddTiming,
    correction: TimingCorrection,
    defaultDay: Day
): LocalTiming {
    const startDay = parsed.startDay ?? defaultDay;
    const isOvernight = parsed.startTime && parsed.endTime && parsed.endTime < parsed.startTime;
    const earliestEndDay = addDays(startDay, isOvernight ? 1 : 0);
    const endDay = parsed.endDay && parsed.endDay > earliestEndDay ? parsed.endDay : earliestEndDay;
    const timing = completeTiming({ ...parsed, startDay, endDay });
    return {
        ...moveTiming(timing, { day: correction.day ?? timing.startDay, time: correction.time ?? timing.startTime }),
        allDay: correction.time === undefined ? timing.allDay : correction.time === null
    };
}

/** A single weekday follows `anchor.startDay`, which the user can have corrected. */
export function formatQuickAddRule({ weekdays = [], lastDay, ...cycle }: QuickAddRepeat, anchor: RuleAnchor): string {
    const pattern = buildPattern(anchor.startDay, {
        ...cycle,
        ...(weekdays.length > 1 && { weekdays }),
        lastDay: lastDay && lastDay >= anchor.startDay ? lastDay : null
    });
    return formatPattern(pattern, anchor);
}
