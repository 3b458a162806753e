import type { DayRange } from '@/domain/dates/days';
import { buildLocalEvent } from '@/domain/events/recurrence/editSeries';
import { buildDetailsAt, expandEvent } from '@/domain/events/recurrence/occurrences';
import { convertBoundaryToWallTime, convertWallTimeToBoundary } from '@/domain/events/recurrence/ruleParts';

import {
    type DeleteOperation,
    type ExternalDraft,
    type ExternalEvent,
    type ExternalOperation,
    getEventKey,
    getSourceName,
    type UpdateOperation
} from './ExternalEvent';

export interface CachedEvent extends ExternalEvent {
    calendarId: string;
    /** True while a change to the event waits to be sent. */
    isPending?: boolean;
}

interface PendingWrite {
    id: string;
    calendarId: string;
    operation: ExternalOperation;
}

function isInScope(event: ExternalEvent, { event: target, scope }: UpdateOperation | DeleteOperation): boolean {
    const matchesByScope = {
        this: event.originalStart === target.originalStart,
        following: event.originalStart >= target.originalStart,
        all: true
    };
    return getEventKey(event) === getEventKey(target) && matchesByScope[scope];
}

function applyChanges(event: CachedEvent, { event: target, changes }: UpdateOperation, timeZone: string): CachedEvent {
    const changedEvent = { ...event, ...changes, isPending: true };
    if (!changes.start || event.seriesId === null || event.originalStart === target.originalStart) {
        return changedEvent;
    }
    // Another occurrence moves by as much wall time as the edited one.
    const getWallTime = ({ start, allDay }: ExternalEvent) => convertBoundaryToWallTime(start, { allDay, timeZone });
    const wallTime = getWallTime(event) + getWallTime(changedEvent) - getWallTime(target);
    return {
        ...changedEvent,
        ...buildDetailsAt(changedEvent, convertWallTimeToBoundary(wallTime, { ...changedEvent, timeZone }))
    };
}

function expandDraft(
    { id, calendarId }: PendingWrite,
    draft: ExternalDraft,
    range: DayRange,
    timeZone: string
): CachedEvent[] {
    // A single event is not limited to `range`, because a later write can move it there.
    const occurrences = draft.repeatRule
        ? expandEvent(buildLocalEvent(id, { ...draft, categoryId: null, alerts: [] }), range, timeZone)
        : [{ details: draft, originalStart: draft.start }];
    // Google gives a single event the id of its write. Any other id is unknown until the source has assigned it.
    const hasFinalId = getSourceName(calendarId) === 'google' && !draft.repeatRule;
    return occurrences.map(({ details, originalStart }) => ({
        ...buildDetailsAt(details, details.start),
        calendarId,
        externalId: id,
        seriesId: draft.repeatRule ? id : null,
        originalStart,
        etag: null,
        isLocked: !hasFinalId,
        isPending: true
    }));
}

/** Returns `events` as they will be once `write` has reached its source. A new series is expanded within `range`. */
export function applyPendingWrite(
    events: CachedEvent[],
    write: PendingWrite,
    range: DayRange,
    timeZone: string
): CachedEvent[] {
    const { operation } = write;
    if (operation.kind === 'create') {
        // After a lost reply, the cache can hold the event while its write is still queued.
        const isEarlierCopy = (event: CachedEvent) => getEventKey(event) === write.id;
        const isMovedCopy = ({ calendarId, externalId }: CachedEvent) =>
            calendarId === operation.movedFrom?.calendarId && externalId === operation.movedFrom.event.externalId;
        return [
            ...events.filter((event) => !isEarlierCopy(event) && !isMovedCopy(event)),
            ...expandDraft(write, operation.draft, range, timeZone)
        ];
    }
    return events.flatMap((event) => {
        if (event.calendarId !== write.calendarId || !isInScope(event, operation)) {
            return [event];
        }
        return operation.kind === 'update' ? [applyChanges(event, operation, timeZone)] : [];
    });
}
