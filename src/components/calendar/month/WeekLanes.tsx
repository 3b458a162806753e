import partition from 'lodash/partition';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { assignLanes } from '@/domain/calendar/assignLanes';
import type { Day } from '@/schemas/fields';

import { LaneBarLabel, LaneDotLabel, LaneOverflowLabel } from '../LaneLabels';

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
    const [barItems, dotItems] = partition(laneItems, ({ item }) => item.firstDay !== item.lastDay);
    const height = laneHeight - 1;

    return (
        <View
            {...inertProps}
            style={[styles.lanes, { top: headerHeight }]}
        >
            {hiddenItemsByDay.map((hiddenItems, dayIndex) => (
                <View
                    key={dayIndex}
                    style={styles.day}
                >
                    {dotItems
                        .filter(({ dayIndexes }) => dayIndexes.includes(dayIndex))
                        .map(({ item, laneIndex }) => (
                            <LaneDotLabel
                                key={item.key}
                                title={item.title}
                                color={item.color}
                                top={laneIndex * laneHeight}
                                height={height}
                            />
                        ))}
                    {hiddenItems.length > 0 && (
                        <LaneOverflowLabel
                            items={hiddenItems}
                            frame={{ top: (laneCount - 1) * laneHeight, width: '100%', height }}
                        />
                    )}
                </View>
            ))}
            {barItems.map(({ item, laneIndex, dayIndexes }) => (
                <LaneBarLabel
                    key={item.key}
                    item={item}
                    frame={{
                        top: laneIndex * laneHeight,
                        left: Math.min(...dayIndexes) * cellWidth + 1,
                        width: dayIndexes.length * cellWidth - 2,
                        height
                    }}
                />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    lanes: { ...StyleSheet.absoluteFill, flexDirection: 'row', pointerEvents: 'none' },
    day: { flex: 1, marginHorizontal: 1, overflow: 'hidden' }
});
