import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { calculateEventSpan } from '@/domain/events/calculateEventSpan';
import { type EventException, eventSchema } from '@/schemas/events/event';

import { defineSyncedTable } from '../records/SyncedTable';

import { defineEventColumns, deriveEventColumns } from './eventColumns';

export const eventTable = sqliteTable('events', {
    id: text('id').primaryKey(),
    ...defineEventColumns(),
    timeZone: text('time_zone').notNull(),
    categoryId: text('category_id'),
    repeatRule: text('repeat_rule'),
    extraStarts: text('extra_starts', { mode: 'json' }).$type<string[]>().notNull(),
    exceptions: text('exceptions', { mode: 'json' }).$type<EventException[]>().notNull(),
    alerts: text('alerts', { mode: 'json' }).$type<number[]>().notNull(),
    externalId: text('external_id')
});

export const eventSyncedTable = defineSyncedTable({
    table: eventTable,
    schema: eventSchema,
    buildRow: (event) => ({ ...event, ...deriveEventColumns(event, calculateEventSpan(event)) })
});
