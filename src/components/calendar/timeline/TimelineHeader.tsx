import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { assignLanes } from '@/domain/calendar/assignLanes';
import { getWeekNumber, getWeekRange, listDays } from '@/domain/dates/days';
import { useSetting } from '@/hooks/settings/useSetting';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

import { DayButton } from '../DayButton';
import { LaneBarLabel, LaneOverflowLabel } from '../LaneLabels';

import { HOUR_LABEL_WIDTH } from './timelineMetrics';

const LANE_HEIGHT = 26;
const LANE_COUNT = 3;
const filledFrame = { width: '100%', height: '100%' } as const;

interface TimelineHeaderProps {
    days: Day[];
    items: CalendarItem[];
    columnWidth: number;
    onOpenDay: (day: Day) => void;
}

/** The week's day buttons, with the day marked when only one is shown, and the all-day band. */
export function TimelineHeader({ days, items, columnWidth, onOpenDay }: TimelineHeaderProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const linkTo = useLinkTo();
    const today = useToday();
    const showWeekNumbers = useSetting('showWeekNumbers');
    const [firstDay = today] = days;
    const week = getWeekRange(firstDay, useSetting('weekStart'));
    const { laneItems, hiddenItemsByDay } = assignLanes(days, items, LANE_COUNT);
    const usedLaneCount =
        laneItems.length < items.length ? LANE_COUNT : Math.max(0, ...laneItems.map(({ laneIndex }) => laneIndex + 1));

    function getLaneFrame(laneIndex: number, dayIndex: number, dayCount: number) {
        return {
            position: 'absolute',
            top: laneIndex * LANE_HEIGHT,
            left: dayIndex * columnWidth + 1,
            width: dayCount * columnWidth - 3,
            height: LANE_HEIGHT - 2
        } as const;
    }

    return (
        <View style={styles.header}>
            <View style={styles.days}>
                <Text
                    isCompact
                    variant="caption"
                    tone="textMuted"
                    style={styles.weekNumber}
                >
                    {showWeekNumbers && t('calendar.weekNumber', { number: getWeekNumber(week.firstDay) })}
                </Text>
                {listDays(week).map((day) => (
                    <DayButton
                        key={day}
                        day={day}
                        selectedDay={days.length === 1 ? firstDay : today}
                        onPress={() => onOpenDay(day)}
                    />
                ))}
            </View>
            <View style={[styles.band, { height: usedLaneCount * LANE_HEIGHT }]}>
                {laneItems.map(({ item, laneIndex, dayIndexes }) => (
                    <Touchable
                        key={item.key}
                        onPress={() => linkTo(item.path)}
                        style={getLaneFrame(laneIndex, Math.min(...dayIndexes), dayIndexes.length)}
                    >
                        <LaneBarLabel
                            item={item}
                            frame={filledFrame}
                        />
                    </Touchable>
                ))}
                {days.map((day, dayIndex) => {
                    const hiddenItems = hiddenItemsByDay[dayIndex] ?? [];
                    return (
                        hiddenItems.length > 0 && (
                            <Touchable
                                key={day}
                                onPress={() => onOpenDay(day)}
                                style={getLaneFrame(LANE_COUNT - 1, dayIndex, 1)}
                            >
                                <LaneOverflowLabel
                                    items={hiddenItems}
                                    frame={filledFrame}
                                />
                            </Touchable>
                        )
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    header: { borderBottomWidth: 1, borderBottomColor: colors.border },
    days: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.tight },
    weekNumber: { width: HOUR_LABEL_WIDTH, textAlign: 'center' },
    band: { marginLeft: HOUR_LABEL_WIDTH }
}));
