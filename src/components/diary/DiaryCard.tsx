import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoodPicker } from './MoodPicker';

import { AutosaveStatus } from '@/components/ui/AutosaveStatus';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { sizes, spacing } from '@/constants/layout';
import { useRecordEditor } from '@/hooks/records/useRecordEditor';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';

export function DiaryCard({ day }: { day: Day }) {
    const { t } = useTranslation();
    const editor = useRecordEditor('diaryEntry', buildEmptyDiaryEntry(day));
    if (!editor.isLoaded) {
        return null;
    }
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Text
                    role="heading"
                    weight="medium"
                >
                    {t('diary.title')}
                </Text>
                <MoodPicker
                    value={editor.draft.mood}
                    onChange={(mood) => editor.updateDraft({ mood })}
                />
            </View>
            <TextInput
                multiline
                scrollEnabled={false}
                label={t('diary.text')}
                placeholder={t('diary.placeholder')}
                value={editor.draft.text}
                onChangeText={(text) => editor.updateDraft({ text })}
                style={styles.input}
            />
            <AutosaveStatus editor={editor} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: spacing.tight, paddingBottom: spacing.small },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    input: { minHeight: sizes.touchTarget }
});
