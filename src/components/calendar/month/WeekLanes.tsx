import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { assignLanes } from '@/domain/calendar/assignLanes';
import type { Day } from '@/schemas/fields';

import { LaneItemLabel, LaneOverflowLabel } from '../LaneLabels';

import type { MonthMetrics } from './monthMetrics';

// Only react-native-web reads `inert`. The browser then skips the lanes when a swipe makes their page inert.
const inertProps = { inert: true };

interface WeekLanesProps {
    days: Day[];
    items: CalendarItem[];
    metrics: MonthMetrics;
}

/** The items of one week, in a layer above its cells, so that a bar can span several days. */
export const WeekLanes = memo(function WeekLanes({ days, items, metrics }: WeekLanesProps) {
    const { cellWidth, headerHeight, laneHeight, laneCount } = metrics;
    const { laneItems, hiddenItemsByDay } = assignLanes(days, items, laneCount);

    function getLaneFrame(laneIndex: number, dayIndex: number, dayCount: number) {
        return {
            top: headerHeight + laneIndex * laneHeight,
            left: dayIndex * cellWidth + 1,
            width: dayCount * cellWidth - 2,
            height: laneHeight - 1
        };
    }

    return (
        <View
            {...inertProps}
            style={styles.lanes}
        >
            {laneItems.map(({ item, laneIndex, dayIndexes }) => (
                <LaneItemLabel
                    key={item.key}
                    item={item}
                    isBar={item.firstDay !== item.lastDay}
                    frame={getLaneFrame(laneIndex, Math.min(...dayIndexes), dayIndexes.length)}
                />
            ))}
            {hiddenItemsByDay.map(
                (hiddenItems, dayIndex) =>
                    hiddenItems.length > 0 && (
                        <LaneOverflowLabel
                            key={dayIndex}
                            items={hiddenItems}
                            frame={getLaneFrame(laneCount - 1, dayIndex, 1)}
                        />
                    )
            )}
        </View>
    );
});

const styles = StyleSheet.create({ lanes: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
