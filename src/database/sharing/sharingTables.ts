import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocalEvent } from '@/schemas/events/event';
import type { Period } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';
import type { OpaqueData } from '@protocol/fields';
import type { Connection, SharedItemType } from '@protocol/sharing';

// These tables do not sync. They hold the server's last answer, and the changes that wait to be sent to it.

export const connectionTable = sqliteTable('connections', {
    id: text('id').notNull(),
    peerId: text('peer_id').primaryKey(),
    displayName: text('display_name').notNull(),
    status: text('status').$type<Connection['status']>().notNull(),
    inviteDirection: text('invite_direction').$type<Connection['inviteDirection']>().notNull()
});

export const sentShareTable = sqliteTable('sent_shares', {
    id: text('id').primaryKey(),
    ownerId: text('owner_id').notNull(),
    peerId: text('peer_id').notNull(),
    itemType: text('item_type').$type<SharedItemType>().notNull(),
    itemId: text('item_id').notNull(),
    pendingAction: text('pending_action', { enum: ['create', 'update', 'delete'] }),
    /** True when the server refused `pendingAction` for the item as of `updatedAt`. */
    isRejected: integer('is_rejected', { mode: 'boolean' }).notNull(),
    updatedAt: integer('updated_at').notNull(),
    /** What the server holds. Null until it holds anything. */
    payload: text('payload', { mode: 'json' }).$type<OpaqueData>()
});

export type SentShare = typeof sentShareTable.$inferSelect;

export const receivedEventTable = sqliteTable('received_events', {
    id: text('id').primaryKey(),
    ownerId: text('owner_id').notNull(),
    spanStart: integer('span_start').notNull(),
    spanEnd: integer('span_end').notNull(),
    event: text('event', { mode: 'json' }).$type<LocalEvent>().notNull()
});

export const receivedTimetableTable = sqliteTable('received_timetables', {
    id: text('id').primaryKey(),
    ownerId: text('owner_id').notNull(),
    timetable: text('timetable', { mode: 'json' }).$type<Timetable>().notNull(),
    periods: text('periods', { mode: 'json' }).$type<Period[]>().notNull()
});
