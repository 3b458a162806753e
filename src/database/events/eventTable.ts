import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineSyncedTable } from '../records/SyncedTable';

import { DAY_MS } from '@/constants/time';
import { calculateEventSpan } from '@/domain/events/calculateEventSpan';
import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { type EventException, eventSchema } from '@/schemas/events/event';

/** Bounding the span of most rows lets a range query scan a bounded part of the index. */
export const MAX_SHORT_SPAN_MS = 3 * DAY_MS;

export const eventTable = sqliteTable('events', {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    allDay: integer('all_day', { mode: 'boolean' }).notNull(),
    start: text('start').notNull(),
    end: text('end').notNull(),
    timeZone: text('time_zone').notNull(),
    categoryId: text('category_id'),
    location: text('location').notNull(),
    notes: text('notes').notNull(),
    repeatRule: text('repeat_rule'),
    extraStarts: text('extra_starts', { mode: 'json' }).$type<string[]>().notNull(),
    exceptions: text('exceptions', { mode: 'json' }).$type<EventException[]>().notNull(),
    alerts: text('alerts', { mode: 'json' }).$type<number[]>().notNull(),
    externalId: text('external_id'),
    spanStart: integer('span_start').notNull(),
    spanEnd: integer('span_end').notNull(),
    hasLongSpan: integer('has_long_span', { mode: 'boolean' }).notNull(),
    searchText: text('search_text').notNull()
});

export const eventSyncedTable = defineSyncedTable({
    table: eventTable,
    schema: eventSchema,
    buildRow(event) {
        const { spanStart, spanEnd } = calculateEventSpan(event);
        return {
            ...event,
            spanStart,
            spanEnd,
            hasLongSpan: spanEnd - spanStart > MAX_SHORT_SPAN_MS,
            searchText: normalizeSearchText(event.title, event.location, event.notes)
        };
    }
});
