import groupBy from 'lodash/groupBy';

import type { RecordData, RecordVersion } from '@/domain/sync/RecordVersion';
import type { ConflictCopies } from '@/domain/sync/buildConflictCopies';
import { pickUnknownFields } from '@/domain/sync/pickUnknownFields';
import { formatRecordKey, type RecordKey } from '@protocol/sync';

import type { Orm, Transaction } from '../Database';

import { findRecords, findSyncStates } from './recordReads';
import { insertDerivedRecords } from './recordWrites';
import { type StoredRecord, storeRecords, storeSyncStates } from './storeRecords';
import type { SyncState } from './syncStateTable';
import { isRecordType, type RecordType, syncedTables } from './syncedTables';

/** A record of any type, as sync and backups see it: `data` joins its row with its `unknownData`. */
export type LocalVersion = SyncState & RecordVersion;

/** Returns the records and tombstones among `keys`, by `formatRecordKey`. */
export async function findLocalVersions(orm: Orm, keys: RecordKey[]): Promise<Map<string, LocalVersion>> {
    const versions = new Map<string, LocalVersion>();
    for (const [type, keysOfType] of Object.entries(groupBy(keys, 'type'))) {
        const ids = keysOfType.map((key) => key.id);
        const syncStates = await findSyncStates(orm, type, ids);
        const records = isRecordType(type) ? await findRecords(orm, type, [...syncStates.keys()]) : null;
        for (const syncState of syncStates.values()) {
            const data = syncState.deleted ? null : { ...syncState.unknownData, ...records?.get(syncState.id) };
            versions.set(formatRecordKey(syncState), { ...syncState, data });
        }
    }
    return versions;
}

/** Returns null when this release does not know `type` or cannot read `data`. */
export function parseRecordData({ type, id }: RecordKey, data: RecordData | null) {
    const record = data && isRecordType(type) ? syncedTables[type].schema.safeParse(data).data : null;
    return record?.id === id ? record : null;
}

function splitVersion({ data, ...syncState }: LocalVersion): StoredRecord<RecordType> {
    const record = parseRecordData(syncState, data);
    const unknownData = pickUnknownFields(data, record);
    return { record, syncState: { ...syncState, deleted: data === null, unknownData } };
}

/** Stores `versions` as they are, deriving `deleted` and `unknownData` from `data`. */
export async function storeLocalVersions(transaction: Transaction, versions: LocalVersion[]): Promise<void> {
    for (const [type, versionsOfType] of Object.entries(groupBy(versions, 'type'))) {
        const storedRecords = versionsOfType.map(splitVersion);
        if (isRecordType(type)) {
            await storeRecords(transaction, type, storedRecords);
        } else {
            const syncStates = storedRecords.map(({ syncState }) => syncState);
            await storeSyncStates(transaction, syncStates);
        }
    }
}

export async function insertConflictCopies(transaction: Transaction, copies: ConflictCopies[]): Promise<void> {
    const notes = copies.flatMap((copy) => copy.notes);
    const inkConflicts = copies.flatMap((copy) => copy.inkConflicts);
    await insertDerivedRecords(transaction, 'note', notes);
    await insertDerivedRecords(transaction, 'inkConflict', inkConflicts);
}
