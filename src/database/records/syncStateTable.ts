import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per synced record. The row of a deleted record remains as its tombstone. */
export const syncStateTable = sqliteTable('sync_state', {
    type: text('type').notNull(),
    id: text('id').notNull(),
    /** The version of the last server copy seen, or 0. */
    baseVersion: integer('base_version').notNull(),
    baseData: text('base_data', { mode: 'json' }).$type<Record<string, unknown>>(),
    updatedAt: integer('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    /** The ids of the most recent writes, the current one last. */
    writeIds: text('write_ids', { mode: 'json' }).$type<string[]>().notNull(),
    /** True until the server accepts the current write. */
    dirty: integer('dirty', { mode: 'boolean' }).notNull(),
    /** The error code with which the server refused the current write. */
    rejection: text('rejection'),
    /** What a newer release wrote and this one cannot read: some fields, or the whole record. */
    unknownData: text('unknown_data', { mode: 'json' }).$type<Record<string, unknown>>()
});

export type SyncState = typeof syncStateTable.$inferSelect;

export function buildInitialSyncState(type: string, id: string): SyncState {
    return {
        type,
        id,
        baseVersion: 0,
        baseData: null,
        updatedAt: 0,
        deleted: false,
        writeIds: [],
        dirty: true,
        rejection: null,
        unknownData: null
    };
}
