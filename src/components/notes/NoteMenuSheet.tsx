import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { NoteSummary } from '@/database/notes/noteRepository';
import { useNoteActions } from '@/hooks/notes/useNoteActions';

import { FolderPickerSheet } from './folders/FolderPickerSheet';

/** The actions of a note in a list. The open note offers the same ones as buttons. */
export function NoteMenuSheet({ note, onClose }: { note: NoteSummary; onClose: () => void }) {
    const { t } = useTranslation();
    const { setPinned, moveNote, trashNote } = useNoteActions();
    const [isPickingFolder, setIsPickingFolder] = useState(false);

    function handlePin() {
        onClose();
        setPinned(note.id, !note.pinned);
    }

    function handleTrash() {
        onClose();
        trashNote(note.id);
    }

    if (isPickingFolder) {
        return (
            <FolderPickerSheet
                selectedId={note.folderId}
                onSelect={(folderId) => moveNote(note.id, folderId)}
                onClose={onClose}
            />
        );
    }
    return (
        <Sheet
            title={note.title || t('notes.untitled')}
            onClose={onClose}
        >
            <RowCard>
                <ListRow
                    icon={note.pinned ? 'pin-off-outline' : 'pin-outline'}
                    title={note.pinned ? t('notes.actions.unpin') : t('notes.actions.pin')}
                    hasChevron={false}
                    onPress={handlePin}
                />
                <ListRow
                    icon="folder"
                    title={t('notes.actions.move')}
                    onPress={() => setIsPickingFolder(true)}
                />
                <ListRow
                    icon="trash-2"
                    tone="danger"
                    title={t('notes.actions.trash')}
                    hasChevron={false}
                    onPress={handleTrash}
                />
            </RowCard>
        </Sheet>
    );
}
