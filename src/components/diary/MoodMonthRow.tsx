import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { formatMonth, formatMonthName } from '@/domain/dates/dateLabels';
import { listDays } from '@/domain/dates/days';
import { getMonthRange, type Month } from '@/domain/dates/months';
import { useTheme } from '@/hooks/ui/useTheme';
import { type Mood, moods } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';

import { moodColors } from './moodColors';

const MAX_DAYS_PER_MONTH = 31;
const BAR_HEIGHT_PER_LEVEL = 6;
const EMPTY_BAR_HEIGHT = 2;

interface MoodMonthRowProps {
    month: Month;
    moodsByDay: Map<Day, Mood>;
    onPress: () => void;
}

/** A bar for each day of `month`, which shows the mood by its height and its colour. */
export function MoodMonthRow({ month, moodsByDay, onPress }: MoodMonthRowProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const dayMoods = listDays(getMonthRange(month)).map((day) => moodsByDay.get(day));

    return (
        <Row
            aria-label={t('diary.moodMonth', { month: formatMonth(month), count: compact(dayMoods).length })}
            onPress={onPress}
        >
            <Text
                isCompact
                numberOfLines={1}
                variant="secondary"
                weight="medium"
                style={styles.name}
            >
                {formatMonthName(month, 'short')}
            </Text>
            <View style={styles.bars}>
                {dayMoods.map((mood, index) => (
                    <View
                        key={index}
                        style={[
                            styles.bar,
                            mood
                                ? { height: mood * BAR_HEIGHT_PER_LEVEL, backgroundColor: moodColors[mood] }
                                : { height: EMPTY_BAR_HEIGHT, backgroundColor: colors.border }
                        ]}
                    />
                ))}
            </View>
            <Icon
                name="chevron-right"
                size={18}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    name: { width: 36, marginRight: -spacing.small },
    bars: { flex: 1, height: moods.length * BAR_HEIGHT_PER_LEVEL, flexDirection: 'row', alignItems: 'flex-end' },
    bar: { width: `${75 / MAX_DAYS_PER_MONTH}%`, marginRight: `${25 / MAX_DAYS_PER_MONTH}%`, borderRadius: 3 }
});
