import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/layout';
import { formatWeekday } from '@/domain/dates/dateLabels';
import { doSlotsOverlap } from '@/domain/school/periods';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import { joinDetails } from '@/lib/joinDetails';
import type { Time } from '@/schemas/fields';
import type { Period } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';

import { PeriodBlock } from './PeriodBlock';
import { CELL_GAP, GRID_HEADER_HEIGHT, useRowHeight } from './gridMetrics';

interface WeekdayColumnProps {
    timetable: Timetable;
    weekday: number;
    periods: Period[];
    /** Null unless this column is today. */
    currentTime: Time | null;
    selectedPeriodId: string | null;
    onOpenPeriod: (period: Period) => void;
    onAddPeriod?: (slot: number) => void;
}

export function WeekdayColumn({
    timetable,
    weekday,
    periods,
    currentTime,
    selectedPeriodId,
    onOpenPeriod,
    onAddPeriod
}: WeekdayColumnProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { size, onLayout } = useMeasuredSize();
    const rowPitch = useRowHeight(timetable) + CELL_GAP;
    const getFrame = (slot: number, slotCount: number) => ({
        top: (slot - 1) * rowPitch,
        height: slotCount * rowPitch - CELL_GAP
    });

    function renderPeriod(period: Period) {
        // Two devices can fill the same cell while offline; both periods stay reachable, side by side.
        const overlappingPeriods = periods.filter((other) => doSlotsOverlap(period, other));
        const widthPercentage = 100 / overlappingPeriods.length;
        const leftPercentage = overlappingPeriods.indexOf(period) * widthPercentage;
        return (
            <PeriodBlock
                key={period.id}
                period={period}
                columnWidth={size?.width}
                isInProgress={currentTime !== null && period.startTime <= currentTime && currentTime < period.endTime}
                isSelected={period.id === selectedPeriodId}
                onPress={() => onOpenPeriod(period)}
                style={{
                    ...getFrame(period.slot, period.slotCount),
                    left: `${leftPercentage}%`,
                    width: `${widthPercentage}%`
                }}
            />
        );
    }

    function renderSlot(slot: number) {
        if (periods.some((period) => doSlotsOverlap(period, { slot, slotCount: 1 }))) {
            return periods.filter((period) => period.slot === slot).map(renderPeriod);
        }
        const style = [styles.emptyCell, getFrame(slot, 1)];
        if (!onAddPeriod) {
            return (
                <View
                    key={slot}
                    style={style}
                />
            );
        }
        return (
            <Touchable
                key={slot}
                aria-label={t('school.period.add', { weekday: formatWeekday(weekday), slot })}
                onPress={() => onAddPeriod(slot)}
                style={style}
            />
        );
    }

    return (
        <View
            onLayout={onLayout}
            style={styles.column}
        >
            <View style={styles.header}>
                <Text
                    isCompact
                    role="heading"
                    aria-label={joinDetails(formatWeekday(weekday), currentTime && t('dates.today'))}
                    numberOfLines={1}
                    variant="secondary"
                    weight={currentTime ? 'medium' : 'regular'}
                    tone={currentTime ? 'onFill' : 'textMuted'}
                    style={currentTime !== null && styles.today}
                >
                    {formatWeekday(weekday, 'short')}
                </Text>
            </View>
            <View style={{ height: getFrame(1, timetable.periodsPerDay).height }}>
                {range(1, timetable.periodsPerDay + 1).flatMap(renderSlot)}
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    // Columns share the spare width equally, and the grid scrolls when they do not fit.
    column: { flexGrow: 1, width: sizes.touchTarget },
    header: {
        height: GRID_HEADER_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        paddingBottom: spacing.tight
    },
    today: { overflow: 'hidden', paddingHorizontal: 7, borderRadius: 9, backgroundColor: colors.todayIndicator },
    emptyCell: {
        position: 'absolute',
        width: '100%',
        borderWidth: 1,
        borderRadius: radii.iconSquare,
        borderColor: colors.border
    }
}));
