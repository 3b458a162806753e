import { View } from 'react-native';

import { LaneItemLabel, LaneOverflowLabel } from '../LaneLabels';

import { MonthCell } from './MonthCell';
import { type MonthMetrics, WEEK_NUMBER_WIDTH } from './monthMetrics';

import { Text } from '@/components/ui/Text';
import { assignLanes } from '@/domain/calendar/assignLanes';
import { getWeekNumber, isDayInRange } from '@/domain/dates/days';
import { getMonth, type Month } from '@/domain/dates/months';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';
import type { MonthContent } from '@/services/calendar/monthContent';

interface MonthWeekProps {
    month: Month;
    days: Day[];
    content: MonthContent;
    metrics: MonthMetrics;
    selectedDay: Day | undefined;
    hasWeekNumber: boolean;
    onOpenDay: (day: Day) => void;
}

/** One row of the grid. Items lie in a layer above the cells, so that a bar can span several days. */
export function MonthWeek({ month, days, content, metrics, selectedDay, hasWeekNumber, onOpenDay }: MonthWeekProps) {
    const styles = useStyles();
    const today = useToday();
    const { cellWidth, headerHeight, laneHeight, laneCount } = metrics;
    const items = content.items.filter((item) => days.some((day) => isDayInRange(day, item)));
    const { laneItems, hiddenCounts } = assignLanes(days, items, laneCount);

    function getLaneFrame(laneIndex: number, dayIndex: number, dayCount: number) {
        return {
            top: headerHeight + laneIndex * laneHeight,
            left: dayIndex * cellWidth + 1,
            width: dayCount * cellWidth - 2,
            height: laneHeight - 1
        };
    }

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
                        width={cellWidth}
                        isSelected={day === selectedDay}
                        isInMonth={getMonth(day) === month}
                        itemCount={items.filter((item) => isDayInRange(day, item)).length}
                        taskCount={content.undoneTaskCounts[day] ?? 0}
                        markers={content.markersByDay[day]}
                        onOpenDay={onOpenDay}
                    />
                ))}
                <View style={styles.lanes}>
                    {laneItems.map(({ item, laneIndex, dayIndexes }) => (
                        <LaneItemLabel
                            key={item.key}
                            item={item}
                            isBar={item.firstDay !== item.lastDay}
                            frame={getLaneFrame(laneIndex, Math.min(...dayIndexes), dayIndexes.length)}
                        />
                    ))}
                    {hiddenCounts.map(
                        (count, dayIndex) =>
                            count > 0 && (
                                <LaneOverflowLabel
                                    key={dayIndex}
                                    count={count}
                                    frame={getLaneFrame(laneCount - 1, dayIndex, 1)}
                                />
                            )
                    )}
                </View>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    week: { flex: 1, flexDirection: 'row', overflow: 'hidden', borderBottomWidth: 1, borderBottomColor: colors.border },
    weekNumber: { width: WEEK_NUMBER_WIDTH, paddingTop: 8, textAlign: 'center', backgroundColor: colors.background },
    cells: { flex: 1, flexDirection: 'row' },
    lanes: { position: 'absolute', inset: 0, pointerEvents: 'none' }
}));
