import { and, between, eq, getTableColumns, gte, lte } from 'drizzle-orm';

import type { Orm, Transaction } from '../Database';
import { saveRecords } from '../records/recordWrites';

import { eventTable, MAX_SHORT_SPAN_MS } from './eventTable';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import type { DayRange } from '@/domain/dates/days';
import { encodeWallTime } from '@/domain/dates/timeZones';
import type { EventDraft, LocalEvent } from '@/schemas/events/event';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

const { spanStart, spanEnd, hasLongSpan, searchText, ...eventColumns } = getTableColumns(eventTable);

/** Returns every event that can have an occurrence in `range` for a viewer in any time zone. */
export function listEventsNearRange(orm: Orm, range: DayRange): Promise<LocalEvent[]> {
    const from = encodeWallTime(range.firstDay) - MAX_UTC_OFFSET_MS;
    const to = encodeWallTime(range.lastDay) + DAY_MS + MAX_UTC_OFFSET_MS;
    const selectEvents = () => orm.select(eventColumns).from(eventTable);
    const shortEvents = selectEvents().where(
        and(eq(hasLongSpan, false), between(spanEnd, from, to + MAX_SHORT_SPAN_MS), lte(spanStart, to))
    );
    const longEvents = selectEvents().where(and(eq(hasLongSpan, true), gte(spanEnd, from), lte(spanStart, to)));
    return shortEvents.unionAll(longEvents);
}

export function createEvent(transaction: Transaction, draft: EventDraft): Promise<void> {
    const event = { ...draft, id: transaction.generateId(), extraStarts: [], exceptions: [], externalId: null };
    return saveRecords(transaction, 'event', [event]);
}
