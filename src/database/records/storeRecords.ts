import { inArray } from 'drizzle-orm';
import chunk from 'lodash/chunk';

import type { Transaction } from '../Database';
import { ROWS_PER_STATEMENT, upsertRows } from '../upsertRows';

import { type SyncState, syncStateTable } from './syncStateTable';
import { type RecordOf, type RecordType, syncedTables } from './syncedTables';

export interface StoredRecord<Type extends RecordType> {
    /** Null for a tombstone. */
    record: RecordOf<Type> | null;
    syncState: SyncState;
}

/** The only function that writes to a synced table: it stores each row together with its `sync_state`. */
export async function storeRecords<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    storedRecords: StoredRecord<Type>[]
): Promise<void> {
    const { table, buildRow } = syncedTables[type];

    const rows = storedRecords.flatMap(({ record }) => (record ? [buildRow(record)] : []));
    await upsertRows(transaction, table, [table.id], rows);

    const deletedIds = storedRecords.filter(({ record }) => !record).map(({ syncState }) => syncState.id);
    for (const batchIds of chunk(deletedIds, ROWS_PER_STATEMENT)) {
        await transaction.orm.delete(table).where(inArray(table.id, batchIds));
        transaction.changedTables.add(table);
    }

    const syncStates = storedRecords.map(({ syncState }) => syncState);
    await storeSyncStates(transaction, syncStates);
}

export function storeSyncStates(transaction: Transaction, syncStates: SyncState[]): Promise<void> {
    return upsertRows(transaction, syncStateTable, [syncStateTable.type, syncStateTable.id], syncStates);
}
