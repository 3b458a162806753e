import isEqual from 'lodash/isEqual';

import { pickChangedFields } from '@/domain/records/pickChangedFields';
import { pickUnknownFields } from '@/domain/sync/pickUnknownFields';
import { MAX_WRITE_IDS } from '@protocol/sync';

import type { Transaction } from '../Database';

import { findRecords, findSyncStates } from './recordReads';
import { type StoredRecord, storeRecords } from './storeRecords';
import { buildInitialSyncState, type SyncState } from './syncStateTable';
import { type RecordOf, type RecordType, syncedTables } from './syncedTables';

export function appendLocalWrite(transaction: Transaction, syncState: SyncState, deleted: boolean): SyncState {
    return {
        ...syncState,
        deleted,
        dirty: true,
        rejection: null,
        // An edit outranks the write that it replaces, even when this device's clock is behind.
        updatedAt: Math.max(transaction.currentTime, syncState.updatedAt + 1),
        writeIds: [...syncState.writeIds, transaction.generateId()].slice(-MAX_WRITE_IDS)
    };
}

/** Replaces each record with the result of `buildRecord`, where null deletes it. Unchanged records are skipped. */
async function writeRecords<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    ids: string[],
    buildRecord: (id: string, before: RecordOf<Type> | null) => RecordOf<Type> | null
): Promise<void> {
    if (ids.length === 0) {
        return;
    }
    const records = await findRecords(transaction.orm, type, ids);
    const syncStates = await findSyncStates(transaction.orm, type, ids);
    const storedRecords: StoredRecord<Type>[] = [];
    for (const id of new Set(ids)) {
        const before = records.get(id) ?? null;
        const candidate = buildRecord(id, before);
        const after = candidate && syncedTables[type].schema.parse(candidate);
        if (!isEqual(before, after)) {
            const syncState = syncStates.get(id) ?? buildInitialSyncState(type, id);
            const unknownData = pickUnknownFields(syncState.unknownData, after);
            const newSyncState = appendLocalWrite(transaction, { ...syncState, unknownData }, after === null);
            storedRecords.push({ record: after, syncState: newSyncState });
            transaction.recordChanges.push({ type, id, before, after });
        }
    }
    await storeRecords(transaction, type, storedRecords);
}

/** Creates or replaces `records`. Throws a `ZodError` if one does not match its schema. */
export function saveRecords<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    records: RecordOf<Type>[]
): Promise<void> {
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return writeRecords(transaction, type, [...recordsById.keys()], (id) => recordsById.get(id) ?? null);
}

/** Sets `fields` on the stored record. Does nothing if the record no longer exists. */
export function updateRecord<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    id: string,
    fields: Partial<RecordOf<Type>>
): Promise<void> {
    return writeRecords(transaction, type, [id], (_id, before) => before && { ...before, ...fields });
}

export function deleteRecords(transaction: Transaction, type: RecordType, ids: string[]): Promise<void> {
    return writeRecords(transaction, type, ids, () => null);
}

/**
 * Inserts records that every device derives identically, such as default categories. Each has `updatedAt` 0 and
 * is skipped if its id is known, even as a tombstone, so it never overrides an edit or reverses a deletion.
 */
export async function insertDerivedRecords<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    records: RecordOf<Type>[]
): Promise<void> {
    const ids = records.map((record) => record.id);
    const syncStates = await findSyncStates(transaction.orm, type, ids);
    const storedRecords = records
        .filter((record) => !syncStates.has(record.id))
        .map((record) => ({ record, syncState: { ...buildInitialSyncState(type, record.id), writeIds: [record.id] } }));
    await storeRecords(transaction, type, storedRecords);
}

/** Saves a form. A stored record takes only the fields that the user changed, which keeps another device's edits. */
export function saveFormValues<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    values: RecordOf<Type>,
    initialValues: RecordOf<Type>
): Promise<void> {
    return writeRecords(transaction, type, [values.id], (_id, before) =>
        before ? { ...before, ...pickChangedFields(values, initialValues) } : values
    );
}
