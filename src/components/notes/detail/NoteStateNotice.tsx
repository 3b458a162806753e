import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNoteActions } from '@/hooks/notes/useNoteActions';
import type { Note } from '@/schemas/notes/note';

/** Marks a note that is in the trash or is a conflict copy. */
export function NoteStateNotice({ note: { id, trashedAt, conflictOrigin } }: { note: Note }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { restoreNote } = useNoteActions();
    if (trashedAt) {
        return (
            <Notice
                icon="trash-2"
                text={t('notes.trash.notice')}
                action={{ label: t('notes.trash.restore'), onPress: () => restoreNote(id) }}
            />
        );
    }
    if (conflictOrigin) {
        return (
            <Notice
                icon="git-branch"
                text={t('notes.conflict.notice')}
                action={{
                    label: t('notes.conflict.compare'),
                    onPress: () => navigation.navigate('NoteConflict', { id })
                }}
            />
        );
    }
    return null;
}
