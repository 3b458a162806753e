import { and, desc, eq, getTableColumns, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordData } from '@/domain/sync/RecordVersion';
import { listMediaKeys, mediaKeyFields } from '@/domain/sync/mediaKeys';

import type { Orm, Transaction } from '../Database';
import { syncStateTable } from '../records/syncStateTable';
import { recordTypes, syncedTables } from '../records/syncedTables';
import { upsertRows } from '../upsertRows';

/** One row per file that has yet to be uploaded or downloaded. */
export const mediaTransferTable = sqliteTable('media_transfers', {
    key: text('key').primaryKey(),
    direction: text('direction', { enum: ['upload', 'download'] }).notNull(),
    /** The error code with which the server refused the upload. */
    rejection: text('rejection')
});

export type MediaTransfer = typeof mediaTransferTable.$inferSelect;

export function saveMediaTransfers(transaction: Transaction, transfers: MediaTransfer[]): Promise<void> {
    return upsertRows(transaction, mediaTransferTable, [mediaTransferTable.key], transfers);
}

/** A key that waits for its upload stays as it is. */
export async function flagDownloads(transaction: Transaction, keys: string[]): Promise<void> {
    if (keys.length > 0) {
        const rows = keys.map((key) => ({ key, direction: 'download' as const }));
        await transaction.orm.insert(mediaTransferTable).values(rows).onConflictDoNothing();
        transaction.changedTables.add(mediaTransferTable);
    }
}

export async function completeMediaTransfer(
    transaction: Transaction,
    key: string,
    direction: MediaTransfer['direction']
): Promise<void> {
    await transaction.orm
        .delete(mediaTransferTable)
        .where(and(eq(mediaTransferTable.key, key), eq(mediaTransferTable.direction, direction)));
    transaction.changedTables.add(mediaTransferTable);
}

/** Returns the newest first, because recent days are the ones that users open. */
export async function listPendingMediaKeys(orm: Orm, direction: MediaTransfer['direction']): Promise<string[]> {
    const rows = await orm
        .select({ key: mediaTransferTable.key })
        .from(mediaTransferTable)
        .where(and(eq(mediaTransferTable.direction, direction), isNull(mediaTransferTable.rejection)))
        .orderBy(desc(sql`rowid`));
    return rows.map((row) => row.key);
}

function listMediaColumns() {
    return recordTypes.flatMap((type) => {
        const { table } = syncedTables[type];
        return Object.entries(getTableColumns(table))
            .filter(([field]) => mediaKeyFields.includes(field))
            .map(([field, column]) => ({ table, field, column }));
    });
}

/** Returns the record that names each of `keys`, where there is one. */
export async function findRecordsByMediaKey(orm: Orm, keys: string[]): Promise<Map<string, RecordData>> {
    const recordsByKey = new Map<string, RecordData>();
    for (const { table, column } of listMediaColumns()) {
        for (const record of await orm.select().from(table).where(inArray(column, keys))) {
            listMediaKeys(record).forEach((key) => recordsByKey.set(key, record));
        }
    }
    return recordsByKey;
}

/** Returns the keys that the current records name. */
export async function listRecordMediaKeys(orm: Orm): Promise<Set<string>> {
    const keyLists: string[][] = [];
    for (const { table, field, column } of listMediaColumns()) {
        const rows = await orm
            .select({ [field]: column })
            .from(table)
            .where(isNotNull(column));
        keyLists.push(rows.flatMap(listMediaKeys));
    }
    const { unknownData } = syncStateTable;
    const unknownRows = await orm.select({ unknownData }).from(syncStateTable).where(isNotNull(unknownData));
    return new Set([...keyLists.flat(), ...unknownRows.flatMap((row) => listMediaKeys(row.unknownData))]);
}

/** Returns the keys that a record, a base or a pending upload needs. The base of a clean record equals the record. */
export async function listReferencedMediaKeys(orm: Orm): Promise<Set<string>> {
    const { baseData, dirty } = syncStateTable;
    const bases = await orm
        .select({ baseData })
        .from(syncStateTable)
        .where(and(eq(dirty, true), isNotNull(baseData)));
    return new Set([
        ...(await listRecordMediaKeys(orm)),
        ...bases.flatMap((row) => listMediaKeys(row.baseData)),
        ...(await listPendingMediaKeys(orm, 'upload'))
    ]);
}
