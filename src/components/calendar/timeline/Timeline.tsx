import partition from 'lodash/partition';
import range from 'lodash/range';
import { memo, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/layout';
import { belongsInAllDayBand, layOutTimeline } from '@/domain/calendar/layOutTimeline';
import { formatHour } from '@/domain/dates/dateLabels';
import { addDays, listDays } from '@/domain/dates/days';
import { getMonth } from '@/domain/dates/months';
import { convertTimeToMinutes } from '@/domain/dates/times';
import { selectItemsInRange, useMonthPlans } from '@/hooks/calendar/useMonthPlans';
import { useSetting } from '@/hooks/settings/useSetting';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useAppServices } from '@/hooks/useAppServices';
import type { Day } from '@/schemas/fields';

import { TimelineColumn } from './TimelineColumn';
import { TimelineHeader } from './TimelineHeader';
import { HOUR_LABEL_WIDTH, POINTS_PER_HOUR, POINTS_PER_MINUTE } from './timelineMetrics';

const MORNING_OFFSET = 7.5 * POINTS_PER_HOUR;
/** How far below the top edge the current-time line may open. */
const MAX_CURRENT_TIME_DISTANCE = 5 * POINTS_PER_HOUR;

interface TimelineProps {
    firstDay: Day;
    dayCount: number;
    width: number;
    onOpenDay: (day: Day) => void;
}

/** One page of the week or day mode. */
export const Timeline = memo(function Timeline({ firstDay, dayCount, width, onOpenDay }: TimelineProps) {
    const styles = useStyles();
    const clockFormat = useSetting('clockFormat');
    const { clockStore } = useAppServices();
    const scrollRef = useRef<ScrollView>(null);
    const hasScrolled = useRef(false);
    const plans = useMonthPlans(getMonth(firstDay));
    const dayRange = { firstDay, lastDay: addDays(firstDay, dayCount - 1) };
    const days = listDays(dayRange);
    const [bandItems, timedItems] = partition(plans && selectItemsInRange(plans, dayRange), belongsInAllDayBand);
    const columnWidth = (width - HOUR_LABEL_WIDTH) / dayCount;

    function scrollToInitialHour() {
        if (!hasScrolled.current) {
            hasScrolled.current = true;
            const { today, time } = clockStore.getState();
            const currentOffset = days.includes(today) ? convertTimeToMinutes(time) * POINTS_PER_MINUTE : 0;
            scrollRef.current?.scrollTo({
                y: Math.max(MORNING_OFFSET, currentOffset - MAX_CURRENT_TIME_DISTANCE),
                animated: false
            });
        }
    }

    return (
        <>
            <TimelineHeader
                days={days}
                items={bandItems}
                columnWidth={columnWidth}
                onOpenDay={onOpenDay}
            />
            <ScrollView
                ref={scrollRef}
                onContentSizeChange={scrollToInitialHour}
                contentContainerStyle={styles.content}
            >
                <View aria-hidden>
                    {range(24).map((hour) => (
                        <View
                            key={hour}
                            style={styles.hour}
                        >
                            {hour > 0 && (
                                <Text
                                    isCompact
                                    variant="cell"
                                    tone="textMuted"
                                    style={styles.hourLabel}
                                >
                                    {formatHour(hour, clockFormat)}
                                </Text>
                            )}
                        </View>
                    ))}
                </View>
                <View style={styles.columns}>
                    {days.map((day) => (
                        <TimelineColumn
                            key={day}
                            day={day}
                            blocks={layOutTimeline(timedItems, day)}
                            width={columnWidth}
                        />
                    ))}
                </View>
            </ScrollView>
        </>
    );
});

const useStyles = createThemedStyles((colors) => ({
    content: { paddingBottom: sizes.addButtonClearance },
    hour: {
        height: POINTS_PER_HOUR,
        marginLeft: HOUR_LABEL_WIDTH,
        borderBottomWidth: 1,
        borderBottomColor: colors.border
    },
    hourLabel: { position: 'absolute', top: -8, left: -HOUR_LABEL_WIDTH, width: HOUR_LABEL_WIDTH, textAlign: 'center' },
    columns: {
        position: 'absolute',
        top: 0,
        left: HOUR_LABEL_WIDTH,
        right: 0,
        height: 24 * POINTS_PER_HOUR,
        flexDirection: 'row'
    }
}));
