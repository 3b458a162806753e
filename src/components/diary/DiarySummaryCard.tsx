import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import { setMood } from '@/database/diary/diaryEntryRepository';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useRecord } from '@/hooks/records/useRecord';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';

import { MoodPicker } from './MoodPicker';

/** The diary's card on the Log tab. Its title opens the timeline and its text opens the editor. */
export function DiarySummaryCard({ day }: { day: Day }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const runWrite = useDatabaseWrite();
    const entry = useRecord('diaryEntry', buildEmptyDiaryEntry(day).id);

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Touchable
                    onPress={() => navigation.navigate('Diary')}
                    style={styles.title}
                >
                    <IconSquare
                        icon="book"
                        color={palette.amber}
                    />
                    <Text>{t('diary.title')}</Text>
                    <Icon
                        name="chevron-right"
                        size={16}
                    />
                </Touchable>
                <MoodPicker
                    value={entry?.mood ?? null}
                    onChange={(mood) => void runWrite((transaction) => setMood(transaction, day, mood))}
                />
            </View>
            <Touchable
                onPress={() => navigation.navigate('DiaryEntry', { day })}
                style={styles.text}
            >
                <Text
                    numberOfLines={3}
                    tone={entry?.text ? 'text' : 'textMuted'}
                >
                    {entry !== undefined && (entry?.text || t('diary.placeholder'))}
                </Text>
            </Touchable>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.small },
    header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    title: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
    text: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingBottom: spacing.tight }
});
