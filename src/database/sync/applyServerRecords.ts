import isEqual from 'lodash/isEqual';

import { descendsFrom, joinAncestries, rankVersions } from '@/domain/sync/RecordVersion';
import type { ConflictCopies } from '@/domain/sync/buildConflictCopies';
import { listMediaKeys } from '@/domain/sync/mediaKeys';
import { mergeRecords } from '@/domain/sync/mergeRecords';
import { formatRecordKey, type ServerRecord } from '@protocol/sync';

import type { Transaction } from '../Database';
import {
    findLocalVersions,
    insertConflictCopies,
    type LocalVersion,
    storeLocalVersions
} from '../records/localVersions';
import { buildInitialSyncState } from '../records/syncStateTable';

import { flagDownloads } from './mediaTransferRepository';

interface Resolution {
    version: LocalVersion;
    conflictCopies?: ConflictCopies;
}

/** Returns the new local state of a record. In every case the server's copy becomes the base. */
function applyServerRecord(
    local: LocalVersion | undefined,
    remote: ServerRecord,
    generateId: () => string
): Resolution {
    const { type, id, data, updatedAt, writeIds } = remote;
    const base = { baseVersion: remote.version, baseData: data };
    const cleanVersion = { ...buildInitialSyncState(type, id), ...base, data, updatedAt, writeIds, dirty: false };
    if (!local?.dirty || descendsFrom(remote, local)) {
        return { version: cleanVersion };
    }
    // The server stored an earlier push of this device, whose reply was lost.
    if (descendsFrom(local, remote)) {
        return { version: { ...local, ...base } };
    }

    const { winner, loser } = rankVersions(local, remote);
    const { data: mergedData, conflictCopies } = mergeRecords({ type, baseData: local.baseData, winner, loser });
    if (isEqual(mergedData, data) && winner.updatedAt === updatedAt) {
        return { version: cleanVersion, conflictCopies };
    }
    const mergedVersion = {
        data: mergedData,
        updatedAt: winner.updatedAt,
        writeIds: joinAncestries(local, remote, generateId())
    };
    return { version: { ...cleanVersion, ...mergedVersion, dirty: true }, conflictCopies };
}

/** Applies pulled or conflicting records, with the conflict copies and downloads that they cause. */
export async function applyServerRecords(transaction: Transaction, records: ServerRecord[]): Promise<void> {
    const localVersions = await findLocalVersions(transaction.orm, records);
    const findLocal = (record: ServerRecord) => localVersions.get(formatRecordKey(record));
    const newRecords = records.filter((record) => record.version > (findLocal(record)?.baseVersion ?? 0));
    const resolutions = newRecords.map((record) =>
        applyServerRecord(findLocal(record), record, transaction.generateId)
    );

    const versions = resolutions.map((resolution) => resolution.version);
    const conflictCopies = resolutions.flatMap((resolution) => resolution.conflictCopies ?? []);
    const mediaKeys = newRecords.flatMap((record) => listMediaKeys(record.data));
    await storeLocalVersions(transaction, versions);
    await insertConflictCopies(transaction, conflictCopies);
    await flagDownloads(transaction, mediaKeys);
}
