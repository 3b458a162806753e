import { getTableColumns } from 'drizzle-orm';

import { selectRows } from '@/database/selectRows';
import type { DayRange } from '@/domain/dates/days';
import {
    buildLocalEvent,
    editSeries,
    type OccurrenceEdit,
    removeOccurrences
} from '@/domain/events/recurrence/editSeries';
import type { EventDraft, LocalEvent, SeriesScope } from '@/schemas/events/event';

import type { Orm, Transaction } from '../Database';
import { findRecord } from '../records/recordReads';
import { deleteRecords, saveRecords } from '../records/recordWrites';
import { copyShares } from '../sharing/sentShareRepository';

import { matchNearRange } from './eventColumns';
import { eventTable } from './eventTable';

const { spanStart, spanEnd, hasLongSpan, searchText, ...eventColumns } = getTableColumns(eventTable);

/** Returns every event that can have an occurrence in `range` for a viewer in any time zone. */
export function listEventsNearRange(orm: Orm, range: DayRange): Promise<LocalEvent[]> {
    return selectRows(orm, eventTable, eventColumns, matchNearRange(eventTable, range));
}

export function listAllEvents(orm: Orm): Promise<LocalEvent[]> {
    return orm.select(eventColumns).from(eventTable).orderBy(spanStart);
}

export function createEvent(transaction: Transaction, draft: EventDraft, id = transaction.generateId()): Promise<void> {
    return saveRecords(transaction, 'event', [buildLocalEvent(id, draft)]);
}

/** Applies `edit` to the stored version of `event`, or restores `event` if another device has deleted it. */
export async function editEvent(transaction: Transaction, event: LocalEvent, edit: OccurrenceEdit): Promise<void> {
    const storedEvent = (await findRecord(transaction.orm, 'event', event.id)) ?? event;
    const events = editSeries(storedEvent, edit, transaction.generateId());
    await saveRecords(transaction, 'event', events);
    for (const { id } of events.filter((part) => part.id !== event.id)) {
        await copyShares(transaction, event.id, id);
    }
}

export async function deleteOccurrences(
    transaction: Transaction,
    id: string,
    originalStart: string,
    scope: SeriesScope
): Promise<void> {
    const event = await findRecord(transaction.orm, 'event', id);
    const remainder = event && removeOccurrences(event, originalStart, scope);
    await (remainder ? saveRecords(transaction, 'event', [remainder]) : deleteRecords(transaction, 'event', [id]));
}
