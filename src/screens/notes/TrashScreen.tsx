import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TrashedNoteRow } from '@/components/notes/TrashedNoteRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing } from '@/constants/layout';
import { TRASH_RETENTION_DAYS } from '@/domain/notes/trash';
import { useNoteActions } from '@/hooks/notes/useNoteActions';
import { useTrashedNotes } from '@/hooks/notes/useNoteQueries';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';

export function TrashScreen() {
    const { t } = useTranslation();
    const requestConfirmation = useRequestConfirmation();
    const { emptyTrash } = useNoteActions();
    const { notes, loadMore } = useTrashedNotes();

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
            <View style={styles.column}>
                <FlashList
                    data={notes}
                    keyExtractor={(note) => note.id}
                    renderItem={({ item }) => <TrashedNoteRow note={item} />}
                    ListHeaderComponent={
                        <Notice
                            icon="clock"
                            text={t('notes.trash.hint', { count: TRASH_RETENTION_DAYS })}
                        />
                    }
                    onEndReached={loadMore}
                    contentContainerStyle={styles.list}
                />
            </View>
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, width: '100%', maxWidth: sizes.maxListWidth, alignSelf: 'center' },
    list: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.addButtonClearance }
});
