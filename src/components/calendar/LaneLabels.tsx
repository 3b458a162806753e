import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';
import { translateCached } from '@/lib/i18n';

const DOT_SIZE = 5;
const DOT_INSET = 2;
const MAX_OVERFLOW_DOT_COUNT = 3;

type Frame = Pick<ViewStyle, 'top' | 'left' | 'width' | 'height'>;

export function LaneBarLabel({ item, frame }: { item: CalendarItem; frame: Frame }) {
    const tint = getTint(useTheme(), item.color);
    return (
        <View style={[styles.lane, styles.bar, frame, { backgroundColor: tint.background }]}>
            <Text
                isCompact
                numberOfLines={1}
                variant="cell"
                weight="medium"
                color={tint.foreground}
                style={styles.title}
            >
                {item.title}
            </Text>
        </View>
    );
}

interface LaneDotLabelProps {
    title: string;
    color: string;
    top: number;
    height: number;
}

/** A coloured dot and a title, which the parent clips. A full month has 150 of them, so they have no wrapper view. */
export function LaneDotLabel({ title, color, top, height }: LaneDotLabelProps) {
    return (
        <>
            <View
                style={[styles.dot, styles.leadingDot, { top: top + (height - DOT_SIZE) / 2, backgroundColor: color }]}
            />
            <Text
                isCompact
                numberOfLines={1}
                variant="cell"
                style={[styles.title, styles.dotTitle, { top }]}
            >
                {title}
            </Text>
        </>
    );
}

/** The items that did not fit: a dot for each of the first few, and their number. */
export function LaneOverflowLabel({ items, frame }: { items: CalendarItem[]; frame: Frame }) {
    return (
        <View style={[styles.lane, styles.overflow, frame]}>
            {items.slice(0, MAX_OVERFLOW_DOT_COUNT).map(({ key, color }) => (
                <View
                    key={key}
                    style={[styles.dot, { backgroundColor: color }]}
                />
            ))}
            <Text
                isCompact
                variant="cell"
                tone="textMuted"
            >
                {translateCached('calendar.overflow', items.length)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    lane: { position: 'absolute', flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
    bar: { paddingLeft: 4, borderRadius: 4 },
    // Wider than its lane, so that the lane clips the title and no ellipsis takes the room of letters.
    title: { width: '200%', maxWidth: '200%', flexShrink: 0, textAlign: 'left' },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
    leadingDot: { position: 'absolute', left: DOT_INSET },
    dotTitle: { position: 'absolute', left: DOT_INSET + DOT_SIZE + 3 },
    overflow: { gap: 2, paddingLeft: DOT_INSET }
});
