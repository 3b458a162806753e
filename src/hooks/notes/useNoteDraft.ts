import { useEffect } from 'react';

import { deleteNoteIfBlank } from '@/database/notes/noteRepository';
import { convertEpochToInstant } from '@/domain/dates/timeZones';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useRecordEditor } from '@/hooks/records/useRecordEditor';
import { useAppServices } from '@/hooks/useAppServices';
import type { Note } from '@/schemas/notes/note';
import { buildEmptyNote, type NoteParams } from '@/schemas/notes/noteParams';

/** A `useRecordEditor` for a note. Each edit sets `updatedAt`, and a new note that is left blank is deleted. */
export function useNoteDraft(params: NoteParams) {
    const { clock } = useAppServices().platform;
    const runWrite = useDatabaseWrite();
    const editor = useRecordEditor('note', buildEmptyNote(params));
    const { saveDraft } = editor;
    const { id, mode } = params;

    useEffect(() => {
        if (mode === 'new') {
            return () => void saveDraft().then(() => runWrite((transaction) => deleteNoteIfBlank(transaction, id)));
        }
    }, [id, mode, runWrite, saveDraft]);

    function updateDraft(fields: Partial<Note>) {
        editor.updateDraft({ ...fields, updatedAt: convertEpochToInstant(clock.getCurrentTime()) });
    }

    return { ...editor, updateDraft };
}

export type NoteDraftEditor = ReturnType<typeof useNoteDraft>;
