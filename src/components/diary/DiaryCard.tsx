import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AutosaveStatus } from '@/components/ui/AutosaveStatus';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import type { OpenRecordEditor } from '@/hooks/records/useRecordEditor';

import { MoodPicker } from './MoodPicker';

export function DiaryCard({ editor }: { editor: OpenRecordEditor<'diaryEntry'> }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    function openFullEditor() {
        // The save is queued before the full editor's first read.
        void editor.saveDraft();
        navigation.navigate('DiaryEntry', { day: editor.draft.day });
    }

    if (!editor.isLoaded) {
        return null;
    }
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Touchable
                    aria-label={t('diary.openEditor')}
                    onPress={openFullEditor}
                    style={styles.title}
                >
                    <Text weight="medium">{t('diary.title')}</Text>
                    <Icon
                        name="maximize-2"
                        size={14}
                    />
                </Touchable>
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
    title: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
    input: { minHeight: sizes.touchTarget }
});
