import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';
import { i18n } from '@/lib/i18n';

const DOT_SIZE = 5;
const MAX_OVERFLOW_DOT_COUNT = 3;

type Frame = Pick<ViewStyle, 'top' | 'left' | 'width' | 'height'>;

/** An item in one lane: a tinted bar, or a coloured dot with as much of the title as fits. */
export function LaneItemLabel({ item, isBar, frame }: { item: CalendarItem; isBar: boolean; frame: Frame }) {
    const theme = useTheme();
    if (isBar) {
        const tint = getTint(theme, item.color);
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
    return (
        <View style={[styles.lane, frame]}>
            <ColorDot
                color={item.color}
                size={DOT_SIZE}
            />
            <Text
                isCompact
                numberOfLines={1}
                variant="cell"
                style={styles.title}
            >
                {item.title}
            </Text>
        </View>
    );
}

/** The items that did not fit: a dot for each of the first few, and their number. */
export function LaneOverflowLabel({ items, frame }: { items: CalendarItem[]; frame: Frame }) {
    return (
        <View style={[styles.lane, styles.overflow, frame]}>
            {items.slice(0, MAX_OVERFLOW_DOT_COUNT).map(({ key, color }) => (
                <ColorDot
                    key={key}
                    color={color}
                    size={DOT_SIZE}
                />
            ))}
            <Text
                isCompact
                variant="cell"
                tone="textMuted"
            >
                {i18n.t('calendar.overflow', { count: items.length })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    lane: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 3,
        paddingLeft: 2,
        overflow: 'hidden'
    },
    bar: { paddingLeft: 4, borderRadius: 4 },
    // Wider than its lane, so that the lane clips the title and no ellipsis takes the room of letters.
    title: { width: '200%', maxWidth: '200%', flexShrink: 0 },
    overflow: { gap: 2 }
});
