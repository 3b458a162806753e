import { MAX_OCCURRENCE_DAY_COUNT } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import type { CalendarPosition } from '@/domain/calendar/CalendarItem';
import { type DayRange, doRangesOverlap } from '@/domain/dates/days';
import { convertEpochToInstant, encodeWallTime } from '@/domain/dates/timeZones';
import type { EventDetails, LocalEvent } from '@/schemas/events/event';

import { getEventPosition } from '../getEventPosition';

import { expandRule, type WallTimeRange } from './expandRule';
import { convertBoundaryToWallTime, convertWallTimeToBoundary } from './ruleParts';

/** Exceeds the largest difference between the wall times of two zones, which is 26 hours. */
const ZONE_MARGIN_MS = 1.1 * DAY_MS;

export interface EventOccurrence {
    event: LocalEvent;
    /** Identifies the occurrence within its series, also after it is moved. */
    originalStart: string;
    details: EventDetails;
    position: CalendarPosition;
}

export function isSeries(event: Pick<LocalEvent, 'repeatRule' | 'extraStarts'>): boolean {
    return event.repeatRule !== null || event.extraStarts.length > 0;
}

export function getDurationMs({ start, end }: Pick<EventDetails, 'start' | 'end'>): number {
    return Date.parse(end) - Date.parse(start);
}

export function isTooLongToRepeat(timing: Pick<EventDetails, 'start' | 'end'>): boolean {
    return getDurationMs(timing) > MAX_OCCURRENCE_DAY_COUNT * DAY_MS;
}

/** Returns the details of `event` moved to `start`, with the same duration. */
export function buildDetailsAt(event: EventDetails, start: string, durationMs = getDurationMs(event)): EventDetails {
    const { title, allDay, location, notes } = event;
    const end = convertEpochToInstant(Date.parse(start) + durationMs).slice(0, start.length);
    return { title, allDay, start, end, location, notes };
}

/** Returns the starts that the rule of `event` generates in `window`; without a rule, the event's own start. */
export function listRuleStarts(event: LocalEvent, window: WallTimeRange): string[] {
    if (!event.repeatRule) {
        return [event.start];
    }
    const wallTimes = expandRule(event.repeatRule, convertBoundaryToWallTime(event.start, event), event, window);
    return wallTimes.map((wallTime) => convertWallTimeToBoundary(wallTime, event));
}

/** Returns the occurrences of `event` that overlap `range` for a viewer in `timeZone`, in no particular order. */
export function expandEvent(event: LocalEvent, range: DayRange, timeZone: string): EventOccurrence[] {
    const occurrences: EventOccurrence[] = [];

    function addOccurrence(originalStart: string, details: EventDetails) {
        const position = getEventPosition(details, timeZone);
        if (doRangesOverlap(position, range)) {
            occurrences.push({ event, originalStart, details, position });
        }
    }

    if (!isSeries(event)) {
        addOccurrence(event.start, event);
        return occurrences;
    }
    const durationMs = getDurationMs(event);
    const from = encodeWallTime(range.firstDay) - durationMs - ZONE_MARGIN_MS;
    const to = encodeWallTime(range.lastDay) + DAY_MS + ZONE_MARGIN_MS;
    const regularStarts = new Set([...listRuleStarts(event, { from, to }), ...event.extraStarts]);
    for (const { originalStart, override } of event.exceptions) {
        regularStarts.delete(originalStart);
        if (override) {
            addOccurrence(originalStart, override);
        }
    }
    regularStarts.forEach((start) => addOccurrence(start, buildDetailsAt(event, start, durationMs)));
    return occurrences;
}

/** Returns the details of one occurrence, or null if `event` has no occurrence with that `originalStart`. */
export function findOccurrenceDetails(event: LocalEvent, originalStart: string): EventDetails | null {
    if (!isSeries(event)) {
        return buildDetailsAt(event, event.start);
    }
    const exception = event.exceptions.find((candidate) => candidate.originalStart === originalStart);
    if (exception) {
        return exception.override;
    }
    const epochMs = Date.parse(originalStart);
    const ruleStarts = Number.isNaN(epochMs)
        ? []
        : listRuleStarts(event, { from: epochMs - DAY_MS, to: epochMs + DAY_MS });
    return [...ruleStarts, ...event.extraStarts].includes(originalStart) ? buildDetailsAt(event, originalStart) : null;
}

/** Returns the `originalStart` of the first occurrence that is not deleted, or null if there is none. */
export function findFirstOriginalStart(event: LocalEvent): string | null {
    const deletedStarts = event.exceptions
        .filter(({ override }) => !override)
        .map(({ originalStart }) => originalStart);
    if (!deletedStarts.includes(event.start)) {
        return event.start;
    }
    // A yearly rule on 29 February has the longest usual gap, four years.
    const to = Math.max(...deletedStarts.map((start) => Date.parse(start))) + 4 * 366 * DAY_MS;
    const starts = [
        ...listRuleStarts(event, { from: -Infinity, to }),
        ...event.extraStarts,
        ...event.exceptions.map(({ originalStart }) => originalStart)
    ];
    return starts.find((start) => !deletedStarts.includes(start)) ?? null;
}
