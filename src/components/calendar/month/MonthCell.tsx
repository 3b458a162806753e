import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type DayMarker, selectVisibleMarkers } from '@/domain/calendar/DayMarker';
import { formatLongDay } from '@/domain/dates/dateLabels';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { translateCached } from '@/lib/i18n';
import type { Day } from '@/schemas/fields';

import { DayNumber } from '../DayNumber';

import { getMarkerIcon, getMarkerLabel } from './markerViews';
import { FOOTER_HEIGHT, MARKER_GAP, MARKER_SIZE } from './monthMetrics';

const TASK_COUNT_WIDTH = 20;
const FOOTER_MARGIN = 6;

interface MonthCellProps {
    day: Day;
    today: Day;
    width: number;
    isInMonth: boolean;
    isSelected: boolean;
    itemCount: number;
    taskCount: number;
    markers: DayMarker[] | undefined;
    onOpenDay: (day: Day) => void;
}

function describeCell({ day, today, itemCount, taskCount, markers = [] }: MonthCellProps): string {
    const parts = [
        formatLongDay(day, today),
        day === today && translateCached('dates.today'),
        itemCount > 0 && translateCached('calendar.eventCount', itemCount),
        taskCount > 0 && translateCached('calendar.taskCount', taskCount),
        ...markers.map(({ kind }) => getMarkerLabel(kind))
    ];
    return parts.filter(Boolean).join(', ');
}

export const MonthCell = memo(function MonthCell(props: MonthCellProps) {
    const { day, today, width, isInMonth, isSelected, taskCount, markers = [], onOpenDay } = props;
    const styles = useStyles();
    const markerCapacity = Math.floor(
        (width - FOOTER_MARGIN - (taskCount > 0 ? TASK_COUNT_WIDTH : 0)) / (MARKER_SIZE + MARKER_GAP)
    );
    const plainEmphasis = isInMonth ? 'none' : 'muted';
    return (
        <Pressable
            role="button"
            aria-label={describeCell(props)}
            onPress={() => onOpenDay(day)}
            style={({ pressed }) => [
                styles.cell,
                !isInMonth && styles.outsideMonth,
                day === today && styles.today,
                isSelected && styles.selected,
                pressed && styles.pressed
            ]}
        >
            <DayNumber
                day={day}
                emphasis={day === today ? 'today' : plainEmphasis}
            />
            <View style={styles.footer}>
                {taskCount > 0 && (
                    <>
                        <Icon
                            name="check-square"
                            size={MARKER_SIZE}
                        />
                        <Text
                            isCompact
                            variant="cell"
                            tone="textMuted"
                        >
                            {taskCount}
                        </Text>
                    </>
                )}
                {selectVisibleMarkers(markers, markerCapacity).map(({ kind, color }) => (
                    <Icon
                        key={kind}
                        name={getMarkerIcon(kind)}
                        size={MARKER_SIZE}
                        color={color ?? undefined}
                    />
                ))}
            </View>
        </Pressable>
    );
});

const useStyles = createThemedStyles((colors) => ({
    cell: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingTop: 3,
        borderRightWidth: 1,
        borderRightColor: `${colors.border}80`,
        outlineOffset: -2
    },
    outsideMonth: { backgroundColor: `${colors.background}80` },
    today: { backgroundColor: colors.todayBackground },
    selected: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
    pressed: { backgroundColor: colors.surfaceMuted },
    footer: { height: FOOTER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: MARKER_GAP }
}));
