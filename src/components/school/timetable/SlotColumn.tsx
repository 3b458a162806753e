import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTimeFormatter } from '@/hooks/settings/useTimeFormatter';
import type { Timetable } from '@/schemas/school/timetable';

import { CELL_GAP, GRID_HEADER_HEIGHT, useRowHeight } from './gridMetrics';

/** The number and start time of each row of the grid. */
export function SlotColumn({ timetable }: { timetable: Timetable }) {
    const height = useRowHeight(timetable);
    const formatClockTime = useTimeFormatter();
    return (
        <View
            aria-hidden
            style={styles.column}
        >
            {timetable.slotTimes.map(({ startTime }, index) => (
                <View
                    key={index}
                    style={[styles.slot, { height }]}
                >
                    <Text
                        isCompact
                        variant="secondary"
                        weight="medium"
                    >
                        {index + 1}
                    </Text>
                    <Text
                        isCompact
                        variant="cell"
                        tone="textMuted"
                    >
                        {formatClockTime(startTime)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: CELL_GAP, paddingTop: GRID_HEADER_HEIGHT, paddingRight: 6 },
    slot: { minWidth: 30, alignItems: 'center', justifyContent: 'center' }
});
