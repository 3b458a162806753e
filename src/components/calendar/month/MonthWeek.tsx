import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getWeekNumber, isDayInRange } from '@/domain/dates/days';
import { getMonth, type Month } from '@/domain/dates/months';
import type { MonthContent } from '@/hooks/calendar/useMonthContent';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

import { MonthCell } from './MonthCell';
import { WeekLanes } from './WeekLanes';
import { type MonthMetrics, WEEK_NUMBER_WIDTH } from './monthMetrics';

interface MonthWeekProps {
    month: Month;
    days: Day[];
    content: MonthContent;
    metrics: MonthMetrics;
    selectedDay: Day | undefined;
    hasWeekNumber: boolean;
    onOpenDay: (day: Day) => void;
}

export const MonthWeek = memo(function MonthWeek({
    month,
    days,
    content,
    metrics,
    selectedDay,
    hasWeekNumber,
    onOpenDay
}: MonthWeekProps) {
    const styles = useStyles();
    const today = useToday();
    const items = useMemo(
        () => content.items.filter((item) => days.some((day) => isDayInRange(day, item))),
        [content.items, days]
    );

    return (
        <View style={styles.week}>
            {hasWeekNumber && days[0] && (
                <Text
                    isCompact
                    variant="cell"
                    tone="textMuted"
                    style={styles.weekNumber}
                >
                    {getWeekNumber(days[0])}
                </Text>
            )}
            <View style={styles.cells}>
                {days.map((day) => (
                    <MonthCell
                        key={day}
                        day={day}
                        today={today}
                        width={metrics.cellWidth}
                        isSelected={day === selectedDay}
                        isInMonth={getMonth(day) === month}
                        itemCount={items.filter((item) => isDayInRange(day, item)).length}
                        taskCount={content.undoneTaskCounts[day] ?? 0}
                        markers={content.markersByDay[day]}
                        onOpenDay={onOpenDay}
                    />
                ))}
                {items.length > 0 && (
                    <WeekLanes
                        days={days}
                        items={items}
                        metrics={metrics}
                    />
                )}
            </View>
        </View>
    );
});

const useStyles = createThemedStyles((colors) => ({
    week: { flex: 1, flexDirection: 'row', overflow: 'hidden', borderBottomWidth: 1, borderBottomColor: colors.border },
    weekNumber: { width: WEEK_NUMBER_WIDTH, paddingTop: 8, textAlign: 'center', backgroundColor: colors.background },
    cells: { flex: 1, flexDirection: 'row' }
}));
