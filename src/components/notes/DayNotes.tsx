import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/layout';
import type { NoteSummary } from '@/database/notes/noteRepository';

import { NoteTile } from './NoteTile';

export function DayNotes({ notes }: { notes: NoteSummary[] }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (notes.length === 0) {
        return null;
    }
    return (
        <View style={styles.section}>
            <SectionTitle title={t('notes.title')} />
            {notes.map((note) => (
                <NoteTile
                    key={note.id}
                    note={note}
                    layout="list"
                    onOpen={() => navigation.navigate('Note', { id: note.id })}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ section: { gap: spacing.gap } });
