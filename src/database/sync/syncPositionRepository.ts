import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Orm, Transaction } from '../Database';
import { clearTables } from '../clearTables';
import { syncStateTable } from '../records/syncStateTable';

/** At most one row: the account with which this database syncs. It outlives signing out. */
export const syncPositionTable = sqliteTable('sync_position', {
    userId: text('user_id').primaryKey(),
    /** Every server version up to this one has been applied. */
    cursor: integer('cursor').notNull(),
    checkpoint: text('checkpoint'),
    /** Uploads run beside cycles, so their replies cannot be ordered against `checkpoint`. */
    uploadCheckpoint: text('upload_checkpoint'),
    lastSyncTime: integer('last_sync_time')
});

export type SyncPosition = typeof syncPositionTable.$inferSelect;

export async function findSyncPosition(orm: Orm): Promise<SyncPosition | null> {
    const [position] = await orm.select().from(syncPositionTable);
    return position ?? null;
}

export async function updateSyncPosition(transaction: Transaction, fields: Partial<SyncPosition>): Promise<void> {
    await transaction.orm.update(syncPositionTable).set(fields);
    transaction.changedTables.add(syncPositionTable);
}

/** Forgets everything known about the server, so that the next cycle pushes and pulls every record. */
export async function resetSyncPosition(transaction: Transaction, userId: string): Promise<void> {
    await clearTables(transaction, [syncPositionTable]);
    await transaction.orm.insert(syncPositionTable).values({ userId, cursor: 0 });
    await transaction.orm.update(syncStateTable).set({ baseVersion: 0, baseData: null, dirty: true, rejection: null });
    transaction.changedTables.add(syncStateTable);
}
