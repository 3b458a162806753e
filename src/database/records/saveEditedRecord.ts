import type { Transaction } from '../Database';

import { findRecord } from './recordReads';
import { saveRecords } from './recordWrites';
import type { RecordOf, RecordType } from './syncedTables';

import { pickChangedFields } from '@/domain/records/pickChangedFields';

/**
 * Saves the `draft` of an open editor and returns the stored result. `baseRecord` is the copy that the editor
 * loaded, or the type's empty record; the stored record may have changed since.
 */
export async function saveEditedRecord<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    baseRecord: RecordOf<Type>,
    draft: RecordOf<Type>
): Promise<RecordOf<Type>> {
    const storedRecord = (await findRecord(transaction.orm, type, draft.id)) ?? baseRecord;
    const mergedRecord = { ...storedRecord, ...pickChangedFields(draft, baseRecord) };
    await saveRecords(transaction, type, [mergedRecord]);
    return mergedRecord;
}
