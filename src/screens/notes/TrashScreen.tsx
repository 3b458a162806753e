import { useTranslation } from 'react-i18next';

import { TrashedNoteRow } from '@/components/notes/TrashedNoteRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListColumn } from '@/components/ui/ListColumn';
import { Notice } from '@/components/ui/Notice';
import { ScreenList } from '@/components/ui/ScreenList';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextButton } from '@/components/ui/TextButton';
import { TRASH_RETENTION_DAYS } from '@/domain/notes/trash';
import { useNoteActions } from '@/hooks/notes/useNoteActions';
import { useTrashedNotes } from '@/hooks/notes/useNoteQueries';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';

export function TrashScreen() {
    const { t } = useTranslation();
    const requestConfirmation = useRequestConfirmation();
    const { emptyTrash } = useNoteActions();
    const { items: notes, loadMore } = useTrashedNotes();

    function confirmEmptyTrash() {
        requestConfirmation({
            title: t('notes.trash.confirmClear.title'),
            message: t('notes.trash.confirmClear.message'),
            confirmLabel: t('notes.trash.confirmClear.confirm'),
            isDestructive: true,
            onConfirm: emptyTrash
        });
    }

    if (!notes?.length) {
        return (
            <StackScreen title={t('notes.trash.title')}>
                {notes && (
                    <EmptyState
                        icon="trash-2"
                        title={t('notes.trash.empty.title')}
                        message={t('notes.trash.empty.message', { count: TRASH_RETENTION_DAYS })}
                    />
                )}
            </StackScreen>
        );
    }
    return (
        <StackScreen
            title={t('notes.trash.title')}
            actions={
                <TextButton
                    tone="danger"
                    label={t('notes.trash.clear')}
                    onPress={confirmEmptyTrash}
                />
            }
        >
            <ScreenList
                data={notes}
                keyExtractor={(note) => note.id}
                renderItem={({ item }) => (
                    <ListColumn>
                        <TrashedNoteRow note={item} />
                    </ListColumn>
                )}
                ListHeaderComponent={
                    <ListColumn>
                        <Notice
                            icon="clock"
                            text={t('notes.trash.hint', { count: TRASH_RETENTION_DAYS })}
                        />
                    </ListColumn>
                }
                onEndReached={loadMore}
            />
        </StackScreen>
    );
}
