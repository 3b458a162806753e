import { convertEpochToInstant } from '@/domain/dates/timeZones';
import type { ConflictOrigin, Note } from '@/schemas/notes/note';

import type { Orm, Transaction } from '../Database';
import { findRecord } from '../records/recordReads';
import { deleteRecords, updateRecord } from '../records/recordWrites';

import { trashNote } from './noteRepository';

/** Which text to keep. `both` turns the copy into an ordinary note. */
export type ConflictChoice = 'origin' | 'copy' | 'both';

/** Returns the current text of a conflict copy's origin and the link to it, or null if the origin is deleted. */
export async function findOriginText(
    orm: Orm,
    { type, id }: ConflictOrigin
): Promise<{ text: string; path: string } | null> {
    if (type === 'note') {
        const note = await findRecord(orm, type, id);
        return note && { text: note.body, path: `/notes/${id}` };
    }
    const record = await findRecord(orm, type, id);
    if (!record) {
        return null;
    }
    return {
        text: record.text,
        path: type === 'diaryEntry' ? `/diary/${record.day}` : `/day/${record.day}?segment=page`
    };
}

function replaceOriginText(transaction: Transaction, { type, id }: ConflictOrigin, text: string): Promise<void> {
    if (type === 'note') {
        const updatedAt = convertEpochToInstant(transaction.currentTime);
        return updateRecord(transaction, type, id, { body: text, updatedAt, trashedAt: null });
    }
    return updateRecord(transaction, type, id, { text });
}

export async function resolveConflictCopy(transaction: Transaction, copy: Note, choice: ConflictChoice): Promise<void> {
    const origin = copy.conflictOrigin;
    if (choice === 'origin') {
        await trashNote(transaction, copy.id);
    } else if (choice === 'copy' && origin && (await findOriginText(transaction.orm, origin))) {
        await replaceOriginText(transaction, origin, copy.body);
        await deleteRecords(transaction, 'note', [copy.id]);
    } else {
        await updateRecord(transaction, 'note', copy.id, { conflictOrigin: null });
    }
}
