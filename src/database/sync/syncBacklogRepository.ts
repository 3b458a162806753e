import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { RecordData } from '@/domain/sync/RecordVersion';
import type { SyncBacklog } from '@/domain/sync/getSyncStatus';

import type { Orm, Transaction } from '../Database';
import { findLocalVersions, type LocalVersion } from '../records/localVersions';
import { syncStateTable } from '../records/syncStateTable';
import { listPendingShareIds } from '../sharing/sentShareRepository';
import { sentShareTable } from '../sharing/sharingTables';

import { findRecordsByMediaKey, type MediaTransfer, mediaTransferTable } from './mediaTransferRepository';

export const syncBacklogTables = [syncStateTable, mediaTransferTable, sentShareTable];

function countRejectedRecords(orm: Orm): Promise<number> {
    return orm.$count(syncStateTable, isNotNull(syncStateTable.rejection));
}

/** Every rejected record is dirty. Subtracting lets both counts read an index alone. */
export async function countWaitingRecords(orm: Orm): Promise<number> {
    return (await orm.$count(syncStateTable, eq(syncStateTable.dirty, true))) - (await countRejectedRecords(orm));
}

export async function countSyncBacklog(orm: Orm): Promise<SyncBacklog> {
    const { direction, rejection } = mediaTransferTable;
    const uploadCount = await orm.$count(mediaTransferTable, and(eq(direction, 'upload'), isNull(rejection)));
    const pendingShareIds = await listPendingShareIds(orm, ['create', 'update', 'delete']);
    return {
        waitingCount: (await countWaitingRecords(orm)) + uploadCount + pendingShareIds.length,
        downloadCount: await orm.$count(mediaTransferTable, eq(direction, 'download')),
        rejectedCount: (await countRejectedRecords(orm)) + (await orm.$count(mediaTransferTable, isNotNull(rejection)))
    };
}

interface RejectedFile extends MediaTransfer {
    /** The record that names the file, or null if it has been deleted. */
    data: RecordData | null;
}

export async function listRejections(
    orm: Orm,
    limit: number
): Promise<{ records: LocalVersion[]; files: RejectedFile[] }> {
    const { type, id, rejection } = syncStateTable;
    const keys = await orm.select({ type, id }).from(syncStateTable).where(isNotNull(rejection)).limit(limit);
    const transfers = await orm
        .select()
        .from(mediaTransferTable)
        .where(isNotNull(mediaTransferTable.rejection))
        .limit(limit);
    const mediaKeys = transfers.map(({ key }) => key);
    const recordsByKey = await findRecordsByMediaKey(orm, mediaKeys);
    return {
        records: [...(await findLocalVersions(orm, keys)).values()],
        files: transfers.map((transfer) => ({ ...transfer, data: recordsByKey.get(transfer.key) ?? null }))
    };
}

/** Makes every rejected record and file wait for another attempt. */
export async function clearRejections(transaction: Transaction): Promise<void> {
    for (const table of [syncStateTable, mediaTransferTable]) {
        await transaction.orm.update(table).set({ rejection: null }).where(isNotNull(table.rejection));
        transaction.changedTables.add(table);
    }
}
