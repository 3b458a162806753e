import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type ExternalOperation, sourceNames } from '@/domain/externalCalendars/ExternalEvent';

import { defineEventColumns } from '../events/eventColumns';

export const externalCalendarTable = sqliteTable('external_calendars', {
    id: text('id').primaryKey(),
    source: text('source', { enum: sourceNames }).notNull(),
    externalId: text('external_id').notNull(),
    title: text('title').notNull(),
    accountName: text('account_name').notNull(),
    color: text('color').notNull(),
    /** True once the user has replaced the source's colour. */
    hasChosenColor: integer('has_chosen_color', { mode: 'boolean' }).notNull(),
    isWritable: integer('is_writable', { mode: 'boolean' }).notNull(),
    syncToken: text('sync_token')
});

/** The cache: only what a source has reported, so a full resync can replace all of it. */
export const externalEventTable = sqliteTable('external_events', {
    calendarId: text('calendar_id').notNull(),
    externalId: text('external_id').notNull(),
    seriesId: text('series_id'),
    originalStart: text('original_start').notNull(),
    ...defineEventColumns(),
    etag: text('etag'),
    isLocked: integer('is_locked', { mode: 'boolean' }).notNull()
});

export const externalCategoryTable = sqliteTable('external_categories', {
    calendarId: text('calendar_id').notNull(),
    eventKey: text('event_key').notNull(),
    categoryId: text('category_id')
});

export const externalWriteTable = sqliteTable('external_writes', {
    id: text('id').primaryKey(),
    calendarId: text('calendar_id').notNull(),
    operation: text('operation', { mode: 'json' }).$type<ExternalOperation>().notNull(),
    /** An `applied` write remains until the cache shows its result; a `rejected` one, until the user resolves it. */
    status: text('status', { enum: ['queued', 'attempted', 'applied', 'rejected'] }).notNull()
});

export const externalTables = [externalCalendarTable, externalEventTable, externalCategoryTable, externalWriteTable];

export type ExternalCalendar = typeof externalCalendarTable.$inferSelect;
export type ExternalWrite = typeof externalWriteTable.$inferSelect;
