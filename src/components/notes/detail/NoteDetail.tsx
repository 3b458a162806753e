import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useNoteActions } from '@/hooks/notes/useNoteActions';
import { useNoteDraft } from '@/hooks/notes/useNoteDraft';
import { useShareText } from '@/hooks/ui/useShareText';
import type { NoteParams } from '@/schemas/notes/noteParams';

import { NoteContent } from './NoteContent';

interface NoteDetailProps {
    /** Read once, so give the component the note's id as its `key`. */
    params: NoteParams;
    /** A screen or a pane. */
    Frame: ComponentType<{ title: string; actions?: ReactNode; children: ReactNode }>;
    onClose: () => void;
}

export function NoteDetail({ params, Frame, onClose }: NoteDetailProps) {
    const { t } = useTranslation();
    const { canShare, shareOrCopyText } = useShareText();
    const { trashNote } = useNoteActions();
    const editor = useNoteDraft(params);
    const { draft: note, isLoaded, isStored } = editor;
    if (!isLoaded) {
        return null;
    }

    async function handleTrash() {
        await editor.saveDraft();
        onClose();
        trashNote(note.id);
    }

    const actions = (
        <>
            <IconButton
                icon={note.pinned ? 'pin' : 'pin-outline'}
                variant={note.pinned ? 'selected' : 'filled'}
                label={note.pinned ? t('notes.actions.unpin') : t('notes.actions.pin')}
                onPress={() => editor.updateDraft({ pinned: !note.pinned })}
            />
            <IconButton
                icon={canShare ? 'share' : 'copy'}
                label={canShare ? t('notes.actions.share') : t('notes.actions.copy')}
                isDisabled={!isStored}
                onPress={() => shareOrCopyText(`${note.title}\n\n${note.body}`.trim())}
            />
            <IconButton
                icon="trash-2"
                tone="danger"
                label={t('notes.actions.trash')}
                isDisabled={!isStored}
                onPress={() => void handleTrash()}
            />
        </>
    );
    if (!isStored && params.mode !== 'new') {
        return (
            <Frame title={t('notes.note')}>
                <EmptyState
                    icon="compass"
                    title={t('common.errors.notFound.title')}
                    message={t('common.errors.notFound.message')}
                    action={{ label: t('common.close'), onPress: onClose }}
                />
            </Frame>
        );
    }
    return (
        <Frame
            title={t('notes.note')}
            actions={note.trashedAt ? null : actions}
        >
            <NoteContent editor={editor} />
        </Frame>
    );
}
