import { useTranslation } from 'react-i18next';

import { emptyTrash, trashNote } from '@/database/notes/noteRepository';
import { deleteRecords, updateRecord } from '@/database/records/recordWrites';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import type { Note } from '@/schemas/notes/note';

export function useNoteActions() {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();

    function updateNote(id: string, fields: Partial<Note>, undoText?: string) {
        void runWrite((transaction) => updateRecord(transaction, 'note', id, fields), { undoText });
    }

    return {
        setPinned: (id: string, pinned: boolean) => updateNote(id, { pinned }),
        moveNote: (id: string, folderId: string | null) => updateNote(id, { folderId }, t('notes.moved')),
        restoreNote: (id: string) => updateNote(id, { trashedAt: null }, t('notes.trash.restored')),
        trashNote: (id: string) =>
            void runWrite((transaction) => trashNote(transaction, id), { undoText: t('notes.trash.trashed') }),
        deleteNote: (id: string) =>
            void runWrite((transaction) => deleteRecords(transaction, 'note', [id]), {
                undoText: t('notes.trash.deleted')
            }),
        emptyTrash: () => void runWrite(emptyTrash)
    };
}
