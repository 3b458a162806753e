import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { formatLongDay, formatMonthName } from '@/domain/dates/dateLabels';
import { listDays } from '@/domain/dates/days';
import { getMonthRange, listMonthsOfYear, type Month } from '@/domain/dates/months';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToday } from '@/hooks/useClock';
import { getTint, mixColors } from '@/lib/colors';
import type { Mood } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';

import { moodIcons } from './MoodPicker';
import { moodColors } from './moodColors';

const MAX_DAYS_PER_MONTH = 31;
const ROW_HEIGHT = 24;

interface MoodGridProps {
    year: number;
    moodsByDay: Map<Day, Mood>;
}

/** A column per month and a row per day of the month. */
export function MoodGrid({ year, moodsByDay }: MoodGridProps) {
    return (
        <Card style={styles.grid}>
            <View
                aria-hidden
                style={styles.dayNumbers}
            >
                {range(1, MAX_DAYS_PER_MONTH + 1).map((dayOfMonth) => (
                    <GridLabel
                        key={dayOfMonth}
                        text={String(dayOfMonth)}
                    />
                ))}
            </View>
            {listMonthsOfYear(year).map((month) => (
                <MonthColumn
                    key={month}
                    month={month}
                    moodsByDay={moodsByDay}
                />
            ))}
        </Card>
    );
}

function GridLabel({ text }: { text: string }) {
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            variant="caption"
            tone="textMuted"
            style={styles.label}
        >
            {text}
        </Text>
    );
}

function MonthColumn({ month, moodsByDay }: { month: Month; moodsByDay: Map<Day, Mood> }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const theme = useTheme();
    const today = useToday();

    function renderDay(day: Day) {
        const mood = moodsByDay.get(day);
        const todayStyle = day === today && { borderWidth: 1.5, borderColor: theme.colors.todayIndicator };
        if (!mood) {
            return (
                <View
                    key={day}
                    style={[
                        styles.cell,
                        { backgroundColor: theme.colors.surfaceMuted },
                        day > today && styles.future,
                        todayStyle
                    ]}
                />
            );
        }
        const tint = getTint(theme, moodColors[mood]);
        return (
            <Touchable
                key={day}
                aria-label={`${formatLongDay(day, today)}, ${t(`diary.moods.level${mood}`)}`}
                onPress={() => navigation.navigate('DiaryEntry', { day })}
                style={[
                    styles.cell,
                    { backgroundColor: mixColors(moodColors[mood], theme.colors.surface, 0.36) },
                    todayStyle
                ]}
            >
                <Icon
                    name={moodIcons[mood]}
                    size={15}
                    color={tint.foreground}
                />
            </Touchable>
        );
    }

    return (
        <View style={styles.month}>
            <GridLabel text={formatMonthName(month).charAt(0)} />
            {listDays(getMonthRange(month)).map(renderDay)}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', gap: 2, padding: spacing.gap },
    dayNumbers: { width: 18, gap: 2, paddingTop: ROW_HEIGHT + 2 },
    month: { flex: 1, gap: 2 },
    label: { lineHeight: ROW_HEIGHT, textAlign: 'center' },
    cell: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tag },
    future: { opacity: 0.45 }
});
