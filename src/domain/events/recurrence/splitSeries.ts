import partition from 'lodash/partition';

import { SECOND_MS } from '@/constants/time';
import type { LocalEvent } from '@/schemas/events/event';

import { buildDetailsAt, listRuleStarts } from './occurrences';
import { convertBoundaryToWallTime, formatRuleParts, formatUntil, parseRuleParts, parseUntil } from './ruleParts';

function splitRule(event: LocalEvent, originalStart: string): { earlierRule: string | null; laterRule: string | null } {
    const parts = parseRuleParts(event.repeatRule ?? '');
    const lastWallTime = convertBoundaryToWallTime(originalStart, event) - SECOND_MS;
    const laterCount = parts.COUNT
        ? Number(parts.COUNT) - listRuleStarts(event, { from: -Infinity, to: lastWallTime }).length
        : undefined;
    // An occurrence from `extraStarts` can follow the end of the rule.
    const hasRuleEnded = laterCount === 0 || (parts.UNTIL && parseUntil(parts.UNTIL, event) <= lastWallTime);
    if (!event.repeatRule || hasRuleEnded) {
        return { earlierRule: event.repeatRule, laterRule: null };
    }
    return {
        earlierRule: formatRuleParts({ ...parts, COUNT: undefined, UNTIL: formatUntil(lastWallTime, event) }),
        laterRule: formatRuleParts({ ...parts, COUNT: laterCount?.toString() })
    };
}

/** Divides a series before `originalStart`, which must not be its first start. The earlier part keeps the id. */
export function splitSeries(event: LocalEvent, originalStart: string, laterId: string): [LocalEvent, LocalEvent] {
    const { earlierRule, laterRule } = splitRule(event, originalStart);
    const [earlierExceptions, laterExceptions] = partition(
        event.exceptions,
        (exception) => exception.originalStart < originalStart
    );
    return [
        {
            ...event,
            repeatRule: earlierRule,
            extraStarts: event.extraStarts.filter((start) => start < originalStart),
            exceptions: earlierExceptions
        },
        {
            ...event,
            ...buildDetailsAt(event, originalStart),
            id: laterId,
            externalId: null,
            repeatRule: laterRule,
            extraStarts: event.extraStarts.filter((start) => start > originalStart),
            exceptions: laterExceptions
        }
    ];
}
