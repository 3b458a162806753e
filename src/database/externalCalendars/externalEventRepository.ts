import { and, eq, getTableColumns, gte, inArray, lt, type SQL } from 'drizzle-orm';
import chunk from 'lodash/chunk';

import { selectRows } from '@/database/selectRows';
import type { DayRange } from '@/domain/dates/days';
import type { ExternalEvent } from '@/domain/externalCalendars/ExternalEvent';
import type { CachedEvent } from '@/domain/externalCalendars/applyPendingWrite';
import type { EpochRange } from '@/platform/calendars/CalendarSource';

import type { Orm, Transaction } from '../Database';
import { deriveEventColumns, matchNearRange } from '../events/eventColumns';
import { ROWS_PER_STATEMENT, upsertRows } from '../upsertRows';

import { externalCategoryTable, externalEventTable } from './externalTables';

const { spanStart, spanEnd, hasLongSpan, searchText, ...columns } = getTableColumns(externalEventTable);

export function listCachedEvents(orm: Orm, range: DayRange): Promise<CachedEvent[]> {
    return selectRows(orm, externalEventTable, columns, matchNearRange(externalEventTable, range));
}

export function listCachedEventsById(orm: Orm, calendarId: string, externalId: string): Promise<CachedEvent[]> {
    return orm
        .select(columns)
        .from(externalEventTable)
        .where(and(eq(columns.calendarId, calendarId), eq(columns.externalId, externalId)));
}

async function deleteRows(transaction: Transaction, calendarId: string, condition?: SQL): Promise<void> {
    await transaction.orm.delete(externalEventTable).where(and(eq(columns.calendarId, calendarId), condition));
    transaction.changedTables.add(externalEventTable);
}

/** Without `range`, it clears the whole calendar. */
export function deleteCachedRange(transaction: Transaction, calendarId: string, range?: EpochRange): Promise<void> {
    return deleteRows(transaction, calendarId, range && and(gte(spanEnd, range.fromMs), lt(spanStart, range.toMs)));
}

/** Deletes the events, and the occurrences of the series, that have one of `ids`. */
export async function deleteCachedEvents(transaction: Transaction, calendarId: string, ids: string[]): Promise<void> {
    for (const batchIds of chunk(ids, ROWS_PER_STATEMENT)) {
        await deleteRows(transaction, calendarId, inArray(columns.externalId, batchIds));
        await deleteRows(transaction, calendarId, inArray(columns.seriesId, batchIds));
    }
}

export function storeCachedEvents(
    transaction: Transaction,
    calendarId: string,
    events: ExternalEvent[]
): Promise<void> {
    const rows = events.map((event) => ({
        ...event,
        ...deriveEventColumns(event, { spanStart: Date.parse(event.start), spanEnd: Date.parse(event.end) }),
        calendarId
    }));
    return upsertRows(transaction, externalEventTable, [columns.calendarId, columns.externalId, columns.start], rows);
}

export async function listExternalCategories(orm: Orm, eventKeys: string[]) {
    const selectBatch = (batchKeys: string[]) =>
        orm.select().from(externalCategoryTable).where(inArray(externalCategoryTable.eventKey, batchKeys));
    return (await Promise.all(chunk(eventKeys, ROWS_PER_STATEMENT).map(selectBatch))).flat();
}

export function setExternalCategory(
    transaction: Transaction,
    row: typeof externalCategoryTable.$inferSelect
): Promise<void> {
    return upsertRows(
        transaction,
        externalCategoryTable,
        [externalCategoryTable.eventKey, externalCategoryTable.calendarId],
        [row]
    );
}

export async function copyExternalCategory(
    transaction: Transaction,
    fromEventKey: string,
    toEventKey: string
): Promise<void> {
    for (const row of await listExternalCategories(transaction.orm, [fromEventKey])) {
        await setExternalCategory(transaction, { ...row, eventKey: toEventKey });
    }
}
