import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayPhotoStrip } from '@/components/log/photos/PhotoStrip';
import { Card } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/IconSquare';
import { Subtitle } from '@/components/ui/Subtitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import type { DiaryExcerpt } from '@/database/diary/diaryEntryRepository';
import { formatLongDay } from '@/domain/dates/dateLabels';
import { useToday } from '@/hooks/useClock';
import { joinDetails } from '@/lib/joinDetails';

import { moodIcons } from './MoodPicker';
import { moodColors } from './moodColors';

/** The start of an entry with its mood and that day's photos. */
export function DiaryExcerptCard({ entry: { day, mood, excerpt }, detail }: { entry: DiaryExcerpt; detail?: string }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const subtitle = joinDetails(detail, mood && t(`diary.moods.level${mood}`));

    return (
        <Card style={styles.stack}>
            <Touchable
                // Pushing keeps an open editor beneath the entry that "On this day" opens.
                onPress={() => navigation.dispatch(StackActions.push('DiaryEntry', { day }))}
                style={styles.stack}
            >
                <View style={styles.header}>
                    <IconSquare
                        icon={mood ? moodIcons[mood] : 'book'}
                        color={mood ? moodColors[mood] : palette.amber}
                        size={40}
                    />
                    <View style={styles.titles}>
                        <Text weight="medium">{formatLongDay(day, today)}</Text>
                        <Subtitle text={subtitle} />
                    </View>
                </View>
                {excerpt ? <Text numberOfLines={4}>{excerpt}</Text> : null}
            </Touchable>
            <DayPhotoStrip day={day} />
        </Card>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.gap },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    titles: { flex: 1 }
});
