import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import type { NoteSummary } from '@/database/notes/noteRepository';
import { extractPlainText } from '@/domain/notes/extractPlainText';
import { countDaysUntilPurge } from '@/domain/notes/trash';
import { useNoteActions } from '@/hooks/notes/useNoteActions';
import { useAppServices } from '@/hooks/useAppServices';

export function TrashedNoteRow({ note }: { note: NoteSummary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clock } = useAppServices().platform;
    const { restoreNote, deleteNote } = useNoteActions();
    const title = note.title || t('notes.untitled');
    return (
        <Card style={styles.card}>
            <Touchable
                onPress={() => navigation.navigate('Note', { id: note.id })}
                style={styles.texts}
            >
                <Text
                    weight="medium"
                    numberOfLines={1}
                >
                    {title}
                </Text>
                {note.excerpt !== '' && (
                    <Text
                        variant="secondary"
                        numberOfLines={1}
                    >
                        {extractPlainText(note.excerpt)}
                    </Text>
                )}
                {note.trashedAt && (
                    <Text
                        variant="caption"
                        tone="textMuted"
                    >
                        {t('notes.trash.daysLeft', {
                            count: countDaysUntilPurge(note.trashedAt, clock.getCurrentTime())
                        })}
                    </Text>
                )}
            </Touchable>
            <IconButton
                icon="rotate-ccw"
                label={t('notes.trash.restoreNote', { title })}
                onPress={() => restoreNote(note.id)}
            />
            <DeleteButton
                label={t('notes.trash.deleteNote', { title })}
                onPress={() => deleteNote(note.id)}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.small },
    texts: { flex: 1, gap: 2 }
});
