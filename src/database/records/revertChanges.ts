import { pickChangedFields } from '@/domain/records/pickChangedFields';

import type { RecordChange, Transaction } from '../Database';

import { deleteRecords, saveRecords, updateRecord } from './recordWrites';

/** Undoes `changes` with new writes. Fields that `changes` did not touch keep their current values. */
export async function revertChanges(transaction: Transaction, changes: RecordChange[]): Promise<void> {
    for (const { type, id, before, after } of [...changes].reverse()) {
        if (before === null) {
            await deleteRecords(transaction, type, [id]);
        } else if (after === null) {
            await saveRecords(transaction, type, [before]);
        } else {
            await updateRecord(transaction, type, id, pickChangedFields(before, after));
        }
    }
}
