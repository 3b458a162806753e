import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { Transaction } from '@/database/Database';
import { createEvent } from '@/database/events/eventRepository';
import { setExternalCategory } from '@/database/externalCalendars/externalEventRepository';
import type { ExternalWrite } from '@/database/externalCalendars/externalTables';
import { deleteExternalWrite, queueExternalWrite } from '@/database/externalCalendars/externalWriteRepository';
import { findRecord } from '@/database/records/recordReads';
import { deleteRecords } from '@/database/records/recordWrites';
import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import { buildDetailsAt } from '@/domain/events/recurrence/occurrences';
import { type CreateOperation, type ExternalEvent, getEventKey } from '@/domain/externalCalendars/ExternalEvent';
import { deriveId } from '@/domain/records/deriveId';
import type { EventDraft, SeriesScope } from '@/schemas/events/event';

import type { DisplayedEvent } from './externalEvents';

/** What the event editor saves. */
export interface EventSubmission {
    draft: EventDraft;
    /** The result of `pickDraftChanges`. */
    changes: Partial<EventDraft>;
    calendarId: string;
    scope: SeriesScope;
    /** The people to share the event with, if the user changed them. */
    peerIds?: string[];
}

function pickSourceFields(event: DisplayedEvent): ExternalEvent {
    return omit(event, 'calendar', 'calendarId', 'categoryId', 'isPending');
}

export async function createExternalEvent(
    transaction: Transaction,
    calendarId: string,
    { categoryId, alerts, ...draft }: EventDraft,
    movedFrom: CreateOperation['movedFrom'] = null
): Promise<void> {
    const eventKey = await queueExternalWrite(transaction, calendarId, { kind: 'create', draft, movedFrom });
    if (categoryId) {
        await setExternalCategory(transaction, { calendarId, eventKey, categoryId });
    }
}

/** The queued write holds the whole event, and becomes a local event again if its calendar never takes it. */
export async function moveLocalEvent(transaction: Transaction, eventId: string, calendarId: string): Promise<void> {
    const event = await findRecord(transaction.orm, 'event', eventId);
    if (event) {
        await createExternalEvent(
            transaction,
            calendarId,
            omit(event, 'id', 'externalId', 'extraStarts', 'exceptions')
        );
        await deleteRecords(transaction, 'event', [eventId]);
    }
}

export async function deleteExternalEvent(
    transaction: Transaction,
    event: DisplayedEvent,
    scope: SeriesScope
): Promise<void> {
    await queueExternalWrite(transaction, event.calendarId, { kind: 'delete', event: pickSourceFields(event), scope });
}

/** Queues an edit, or a move to `submission.calendarId`, in which the old copy goes only after the new one exists. */
export async function editExternalEvent(
    transaction: Transaction,
    event: DisplayedEvent,
    { draft, changes, calendarId, scope }: EventSubmission
): Promise<void> {
    if (calendarId === LOCAL_CALENDAR_ID) {
        await createEvent(transaction, draft);
        await deleteExternalEvent(transaction, event, 'all');
        return;
    }
    if (calendarId !== event.calendarId) {
        await createExternalEvent(transaction, calendarId, draft, {
            calendarId: event.calendarId,
            event: pickSourceFields(event)
        });
        return;
    }
    await setExternalCategory(transaction, { calendarId, eventKey: getEventKey(event), categoryId: draft.categoryId });
    const sourceChanges = pick(changes, 'title', 'allDay', 'start', 'end', 'location', 'notes');
    if (!isEmpty(sourceChanges)) {
        await queueExternalWrite(transaction, calendarId, {
            kind: 'update',
            event: pickSourceFields(event),
            changes: sourceChanges,
            scope
        });
    }
}

/** Removes `write` from the queue. If it holds content that never reached its source, that becomes a local event. */
export async function convertWriteToLocalEvent(
    transaction: Transaction,
    { id, calendarId, operation, status }: ExternalWrite,
    timeZone: string
): Promise<void> {
    await deleteExternalWrite(transaction, id);
    if (status === 'applied') {
        return;
    }
    // Successive writes to one event meet on one local copy.
    const target = operation.kind === 'create' ? { externalId: id, seriesId: null } : operation.event;
    const localId = deriveId(
        'event',
        calendarId,
        target.externalId,
        target.seriesId === null ? '' : target.originalStart
    );
    const defaults = { timeZone, repeatRule: null, categoryId: null, alerts: [] };
    if (operation.kind === 'create') {
        await createEvent(transaction, { ...defaults, ...operation.draft }, localId);
    } else if (operation.kind === 'update') {
        const details = { ...operation.event, ...operation.changes };
        await createEvent(transaction, { ...defaults, ...buildDetailsAt(details, details.start) }, localId);
    } else {
        await deleteRecords(transaction, 'event', [localId]);
    }
}
