import chunk from 'lodash/chunk';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { DAYS_PER_WEEK } from '@/constants/time';
import { formatMonth, formatMonthName, formatWeekday } from '@/domain/dates/dateLabels';
import { getDayOfMonth, listDays, listWeekdays } from '@/domain/dates/days';
import { getMonth, getMonthGridRange, type Month } from '@/domain/dates/months';
import { useSetting } from '@/hooks/settings/useSetting';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToday } from '@/hooks/useClock';
import { getTint } from '@/lib/colors';
import type { Day } from '@/schemas/fields';

/** Every thumbnail has the rows of the longest month, so that the rows of neighbours line up. */
const WEEK_COUNT = 6;
const ROW_HEIGHT = 18;

function listWeeks(month: Month, weekStart: number): Day[][] {
    const weeks = chunk(listDays(getMonthGridRange(month, weekStart)), DAYS_PER_WEEK);
    return Array.from({ length: WEEK_COUNT }, (_, index) => weeks[index] ?? []);
}

interface MonthThumbnailProps {
    month: Month;
    busyDayColors: Record<Day, string>;
    onPress: () => void;
}

export function MonthThumbnail({ month, busyDayColors, onPress }: MonthThumbnailProps) {
    const styles = useStyles();
    const theme = useTheme();
    const today = useToday();
    const weekStart = useSetting('weekStart');
    const weeks = useMemo(() => listWeeks(month, weekStart), [month, weekStart]);

    function renderDay(day: Day) {
        if (getMonth(day) !== month) {
            return (
                <View
                    key={day}
                    style={styles.blank}
                />
            );
        }
        const busyColor = busyDayColors[day];
        const busyTint = busyColor ? getTint(theme, busyColor) : undefined;
        const tint =
            day === today ? { background: theme.colors.todayIndicator, foreground: theme.colors.onFill } : busyTint;
        return (
            <Text
                key={day}
                allowFontScaling={false}
                variant="cell"
                weight={tint && 'semibold'}
                color={tint?.foreground}
                style={[styles.day, { backgroundColor: tint?.background }]}
            >
                {getDayOfMonth(day)}
            </Text>
        );
    }

    return (
        <Touchable
            aria-label={formatMonth(month)}
            onPress={onPress}
            style={styles.card}
        >
            <Text
                isCompact
                weight="medium"
                tone={month === getMonth(today) ? 'danger' : 'text'}
                style={styles.title}
            >
                {formatMonthName(month)}
            </Text>
            <View style={styles.week}>
                {listWeekdays(weekStart).map((weekday) => (
                    <Text
                        key={weekday}
                        allowFontScaling={false}
                        variant="cell"
                        tone="textMuted"
                        style={styles.day}
                    >
                        {formatWeekday(weekday, 'initial')}
                    </Text>
                ))}
            </View>
            {weeks.map((days, weekIndex) => (
                <View
                    key={weekIndex}
                    style={styles.week}
                >
                    {days.map(renderDay)}
                </View>
            ))}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        flex: 1,
        gap: 2,
        padding: spacing.small,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    title: { paddingLeft: 6 },
    week: { minHeight: ROW_HEIGHT, flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
    blank: { flex: 1 },
    day: { flex: 1, overflow: 'hidden', borderRadius: radii.tag, lineHeight: ROW_HEIGHT, textAlign: 'center' }
}));
