import { useTranslation } from 'react-i18next';

import { DetailPane } from '@/components/ui/DetailPane';
import { EmptyState } from '@/components/ui/EmptyState';
import type { NoteSelection } from '@/hooks/notes/useNoteSelection';

import { NoteDetail } from './detail/NoteDetail';

/** The second pane beside a list of notes. */
export function NotePane({ selection: { noteParams, closeNote } }: { selection: NoteSelection }) {
    const { t } = useTranslation();
    if (!noteParams) {
        return (
            <EmptyState
                icon="edit-3"
                title={t('notes.noSelection.title')}
                message={t('notes.noSelection.message')}
            />
        );
    }
    return (
        <NoteDetail
            key={noteParams.id}
            params={noteParams}
            Frame={DetailPane}
            onClose={closeNote}
        />
    );
}
