import { mergeRecords } from '@/domain/sync/mergeRecords';

import type { Transaction } from '../Database';

import { findLocalVersions, insertConflictCopies } from './localVersions';
import { saveRecords } from './recordWrites';
import { type RecordOf, type RecordType, syncedTables } from './syncedTables';

/**
 * Saves the `draft` of an open editor and returns the stored result. `baseRecord` is the copy that the editor
 * loaded, or the type's empty record. If the stored record has changed since, the draft wins the merge.
 */
export async function saveEditedRecord<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    baseRecord: RecordOf<Type>,
    draft: RecordOf<Type>
): Promise<RecordOf<Type>> {
    const [storedVersion] = (await findLocalVersions(transaction.orm, [{ type, id: draft.id }])).values();
    const { data, conflictCopies } = mergeRecords({
        type,
        baseData: baseRecord,
        winner: { data: draft },
        loser: storedVersion ?? { data: null, updatedAt: 0 }
    });
    const mergedRecord = syncedTables[type].schema.parse(data);
    await saveRecords(transaction, type, [mergedRecord]);
    await insertConflictCopies(transaction, [conflictCopies]);
    return mergedRecord;
}
