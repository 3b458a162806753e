import { DAY_MS } from '@/constants/time';
import type { LocalEvent } from '@/schemas/events/event';

import { getDurationMs, listRuleStarts } from './recurrence/occurrences';
import { parseRuleParts, parseUntil } from './recurrence/ruleParts';

const UNBOUNDED_END = Date.parse('9999-01-01');
/** A series with a greater COUNT is treated as endless instead of being expanded to its end. */
const MAX_EXPANDED_COUNT = 1000;

function getLastRuleStart(event: LocalEvent): number {
    if (!event.repeatRule) {
        return Date.parse(event.start);
    }
    const { UNTIL, COUNT } = parseRuleParts(event.repeatRule);
    if (UNTIL) {
        // The extra day covers the difference between a wall time and its instant.
        return parseUntil(UNTIL, event) + DAY_MS;
    }
    if (Number(COUNT) <= MAX_EXPANDED_COUNT) {
        return Date.parse(listRuleStarts(event, { from: -Infinity, to: UNBOUNDED_END }).at(-1) ?? event.start);
    }
    return UNBOUNDED_END;
}

/** Returns epoch milliseconds that enclose every occurrence, reading the days of all-day ones as UTC midnights. */
export function calculateEventSpan(event: LocalEvent): { spanStart: number; spanEnd: number } {
    const starts = [getLastRuleStart(event), ...[event.start, ...event.extraStarts].map((start) => Date.parse(start))];
    const overrides = event.exceptions.flatMap(({ override }) => override ?? []);
    return {
        spanStart: Math.min(...starts, ...overrides.map(({ start }) => Date.parse(start))),
        spanEnd: Math.max(Math.max(...starts) + getDurationMs(event), ...overrides.map(({ end }) => Date.parse(end)))
    };
}
