import { and, eq, isNull } from 'drizzle-orm';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';

import { getCurrentWriteId } from '@/domain/sync/RecordVersion';
import { listMediaKeys } from '@/domain/sync/mediaKeys';
import { formatRecordKey, MAX_RECORDS_PER_BATCH, type PushedRecord, type PushReply } from '@protocol/sync';

import type { Transaction } from '../Database';
import { findLocalVersions } from '../records/localVersions';
import { findSyncStates } from '../records/recordReads';
import { storeSyncStates } from '../records/storeRecords';
import { type SyncState, syncStateTable } from '../records/syncStateTable';

import { saveMediaTransfers } from './mediaTransferRepository';

/**
 * Returns the next dirty records, and flags the files that they add for upload. The flags precede the request,
 * because the server can store a record although its reply never arrives.
 */
export async function preparePush(transaction: Transaction): Promise<PushedRecord[]> {
    const keys = await transaction.orm
        .select({ type: syncStateTable.type, id: syncStateTable.id })
        .from(syncStateTable)
        .where(and(eq(syncStateTable.dirty, true), isNull(syncStateTable.rejection)))
        .limit(MAX_RECORDS_PER_BATCH);
    const versions = [...(await findLocalVersions(transaction.orm, keys)).values()];
    const uploads = versions
        .flatMap(({ data, baseData }) => difference(listMediaKeys(data), listMediaKeys(baseData)))
        .map((key) => ({ key, direction: 'upload' as const, rejection: null }));
    await saveMediaTransfers(transaction, uploads);
    return versions.map(({ baseData, dirty, rejection, unknownData, ...record }) => record);
}

/** Stores which of `sentRecords` the server accepted or rejected. A record written meanwhile stays dirty. */
export async function storePushResults(
    transaction: Transaction,
    sentRecords: PushedRecord[],
    { acceptedRecords, rejectedRecords }: Pick<PushReply, 'acceptedRecords' | 'rejectedRecords'>
): Promise<void> {
    const versionsByKey = new Map(acceptedRecords.map((record) => [formatRecordKey(record), record.version]));
    const rejectionsByKey = new Map(rejectedRecords.map((record) => [formatRecordKey(record), record.code]));
    const updatedStates: SyncState[] = [];
    for (const [type, records] of Object.entries(groupBy(sentRecords, 'type'))) {
        const ids = records.map((record) => record.id);
        const syncStates = await findSyncStates(transaction.orm, type, ids);
        for (const record of records) {
            const syncState = syncStates.get(record.id);
            if (!syncState) {
                continue;
            }
            const wasRewritten = getCurrentWriteId(syncState) !== getCurrentWriteId(record);
            const baseVersion = versionsByKey.get(formatRecordKey(record));
            const rejection = rejectionsByKey.get(formatRecordKey(record));
            if (baseVersion !== undefined) {
                updatedStates.push({ ...syncState, baseVersion, baseData: record.data, dirty: wasRewritten });
            } else if (rejection && !wasRewritten) {
                updatedStates.push({ ...syncState, rejection });
            }
        }
    }
    await storeSyncStates(transaction, updatedStates);
}
