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
    dirty: integer('dirty', { mode: 'boolean' }).notNull()
});

export type SyncState = typeof syncStateTable.$inferSelect;
