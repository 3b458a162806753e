import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/layout';
import { MINUTES_PER_DAY } from '@/constants/time';
import { textVariants } from '@/constants/typography';
import type { TimelineBlock } from '@/domain/calendar/layOutTimeline';
import { convertMinutesToTime } from '@/domain/dates/times';
import { useTimeFormatter } from '@/hooks/settings/useTimeFormatter';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';
import { joinDetails } from '@/lib/joinDetails';

import { POINTS_PER_MINUTE } from './timelineMetrics';

/** From this width a block uses larger text and adds its times and location. */
const MIN_DETAILED_WIDTH = 90;
/** In a narrower block the title is clipped, because wrapping would leave one letter per line. */
const MIN_TITLE_WIDTH = 42;

export function TimelineItem({ block, dayWidth }: { block: TimelineBlock; dayWidth: number }) {
    const { t } = useTranslation();
    const linkTo = useLinkTo();
    const formatTime = useTimeFormatter();
    const { compactFontScale } = useFontScale();
    const { item, startMinute, endMinute, columnIndex, columnCount } = block;
    const tint = getTint(useTheme(), item.color);

    const columnWidth = (dayWidth - 1) / columnCount;
    const frame = {
        top: startMinute * POINTS_PER_MINUTE,
        height: (endMinute - startMinute) * POINTS_PER_MINUTE - 2,
        left: columnIndex * columnWidth,
        width: columnWidth - 1
    };
    const isDetailed = columnWidth >= MIN_DETAILED_WIDTH;
    const variant = isDetailed ? 'secondary' : 'cell';
    const lineCount = Math.floor((frame.height - 4) / (textVariants[variant].lineHeight * compactFontScale));
    const formatMinute = (minute: number) => formatTime(convertMinutesToTime(minute % MINUTES_PER_DAY));
    const times = t('dates.range', { start: formatMinute(item.startMinute), end: formatMinute(item.endMinute) });
    const detail = joinDetails(times, item.subtitle);

    return (
        <Touchable
            aria-label={`${item.title}, ${detail}`}
            onPress={() => linkTo(item.path)}
            style={[
                styles.block,
                isDetailed && styles.detailed,
                frame,
                { backgroundColor: tint.background, borderLeftColor: item.color }
            ]}
        >
            <Text
                isCompact
                variant={variant}
                weight="medium"
                color={tint.foreground}
                numberOfLines={Math.max(1, lineCount - Number(isDetailed))}
                style={{ minWidth: MIN_TITLE_WIDTH * compactFontScale }}
            >
                {item.title}
            </Text>
            {isDetailed && lineCount > 1 && (
                <Text
                    isCompact
                    variant="caption"
                    color={tint.foreground}
                    numberOfLines={1}
                >
                    {detail}
                </Text>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    block: {
        position: 'absolute',
        overflow: 'hidden',
        paddingTop: 3,
        paddingLeft: 2,
        borderLeftWidth: 2,
        borderRadius: radii.tag
    },
    detailed: { paddingHorizontal: 7, borderLeftWidth: 3 }
});
