import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { MINUTES_PER_HOUR } from '@/constants/time';
import type { TimelineBlock } from '@/domain/calendar/layOutTimeline';
import { formatLongDay } from '@/domain/dates/dateLabels';
import { convertMinutesToTime, convertTimeToMinutes } from '@/domain/dates/times';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useCurrentTime, useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

import { TimelineItem } from './TimelineItem';
import { POINTS_PER_HOUR, POINTS_PER_MINUTE } from './timelineMetrics';

/** For a press by keyboard or screen reader, which has no position. */
const DEFAULT_HOUR = 9;

function CurrentTimeLine() {
    const styles = useStyles();
    const top = convertTimeToMinutes(useCurrentTime()) * POINTS_PER_MINUTE;
    return (
        <View style={[styles.currentTime, { top }]}>
            <View style={styles.currentTimeDot} />
        </View>
    );
}

/** The hours of one day. Pressing an empty hour opens a new event at that time. */
export function TimelineColumn({ day, blocks, width }: { day: Day; blocks: TimelineBlock[]; width: number }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const today = useToday();
    const pressedHour = useRef(DEFAULT_HOUR);

    // On the web, only the press-in event has `locationY`.
    function recordPressedHour({ nativeEvent: { locationY } }: GestureResponderEvent) {
        pressedHour.current = locationY ? clamp(Math.floor(locationY / POINTS_PER_HOUR), 0, 23) : DEFAULT_HOUR;
    }

    function openNewEvent() {
        navigation.navigate('NewEvent', {
            startDay: day,
            startTime: convertMinutesToTime(pressedHour.current * MINUTES_PER_HOUR)
        });
    }

    return (
        <View style={styles.column}>
            <Pressable
                role="button"
                aria-label={t('calendar.addEventOn', { day: formatLongDay(day, today) })}
                onPressIn={recordPressedHour}
                onPress={openNewEvent}
                style={StyleSheet.absoluteFill}
            />
            {blocks.map((block) => (
                <TimelineItem
                    key={block.item.key}
                    block={block}
                    dayWidth={width}
                />
            ))}
            {day === today && <CurrentTimeLine />}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
    currentTime: {
        position: 'absolute',
        left: 0,
        right: 0,
        height: 2,
        justifyContent: 'center',
        backgroundColor: colors.todayIndicator,
        pointerEvents: 'none'
    },
    currentTimeDot: { width: 8, height: 8, marginLeft: -4, borderRadius: 4, backgroundColor: colors.todayIndicator }
}));
