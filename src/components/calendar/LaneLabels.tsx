import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';
import { i18n } from '@/lib/i18n';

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
                size={5}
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

export function LaneOverflowLabel({ count, frame }: { count: number; frame: Frame }) {
    return (
        <Text
            isCompact
            variant="cell"
            tone="textMuted"
            style={[styles.overflow, frame]}
        >
            {i18n.t('calendar.overflow', { count })}
        </Text>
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
    overflow: { position: 'absolute', paddingLeft: 10 }
});
