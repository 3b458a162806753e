import type { Transaction } from '../Database';
import { clearTables } from '../clearTables';
import { syncStateTable } from '../records/syncStateTable';
import { recordTypes, syncedTables } from '../records/syncedTables';
import { insertDefaultCategories } from '../settings/categoryRepository';

import { mediaTransferTable } from './mediaTransferRepository';
import { syncPositionTable } from './syncPositionRepository';

/** Returns the synced tables to the state of a new install. It leaves no tombstones, so no deletion ever syncs. */
export async function eraseRecords(transaction: Transaction): Promise<void> {
    const recordTables = recordTypes.map((type) => syncedTables[type].table);
    await clearTables(transaction, [...recordTables, syncStateTable, syncPositionTable, mediaTransferTable]);
    await insertDefaultCategories(transaction);
}
