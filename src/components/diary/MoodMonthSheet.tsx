import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { formatLongDay, formatMonth, formatWeekday } from '@/domain/dates/dateLabels';
import { getDayOfMonth, listDays, listWeekdays } from '@/domain/dates/days';
import { getMonth, getMonthGridRange, type Month } from '@/domain/dates/months';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToday } from '@/hooks/useClock';
import { getTint } from '@/lib/colors';
import type { Mood } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';

import { moodIcons } from './MoodPicker';
import { moodColors } from './moodColors';

interface MoodMonthSheetProps {
    month: Month;
    moodsByDay: Map<Day, Mood>;
    onClose: () => void;
}

/** The days of `month` with their moods. A day opens its entry, written or not. */
export function MoodMonthSheet({ month, moodsByDay, onClose }: MoodMonthSheetProps) {
    const navigation = useNavigation();
    const weekStart = useSetting('weekStart');

    function openEntry(day: Day) {
        onClose();
        navigation.navigate('DiaryEntry', { day });
    }

    return (
        <Sheet
            title={formatMonth(month)}
            onClose={onClose}
        >
            <View style={styles.grid}>
                {listWeekdays(weekStart).map((weekday) => (
                    <Text
                        key={weekday}
                        aria-hidden
                        isCompact
                        variant="caption"
                        tone="textMuted"
                        style={[styles.column, styles.weekday]}
                    >
                        {formatWeekday(weekday, 'short')}
                    </Text>
                ))}
                {listDays(getMonthGridRange(month, weekStart)).map((day) => (
                    <View
                        key={day}
                        style={styles.column}
                    >
                        {getMonth(day) === month && (
                            <MoodDay
                                day={day}
                                mood={moodsByDay.get(day)}
                                onPress={() => openEntry(day)}
                            />
                        )}
                    </View>
                ))}
            </View>
        </Sheet>
    );
}

function MoodDay({ day, mood, onPress }: { day: Day; mood: Mood | undefined; onPress: () => void }) {
    const { t } = useTranslation();
    const theme = useTheme();
    const today = useToday();
    const tint = mood && getTint(theme, moodColors[mood]);

    return (
        <Touchable
            aria-label={compact([formatLongDay(day, today), mood && t(`diary.moods.level${mood}`)]).join(', ')}
            onPress={onPress}
        >
            <View style={[styles.day, { backgroundColor: tint?.background ?? theme.colors.surfaceMuted }]}>
                <Text
                    isCompact
                    variant="caption"
                    weight={day === today ? 'semibold' : 'regular'}
                    tone={day === today ? 'danger' : 'text'}
                >
                    {getDayOfMonth(day)}
                </Text>
                {mood && (
                    <Icon
                        name={moodIcons[mood]}
                        size={22}
                        color={tint?.foreground}
                    />
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.gap },
    // Just under a seventh, so that rounding never wraps the last column.
    column: { width: '14.28%' },
    weekday: { paddingBottom: spacing.tight, textAlign: 'center' },
    day: { minHeight: 48, alignItems: 'center', margin: 2, paddingTop: 3, borderRadius: radii.iconSquare }
});
