import { useLinkTo } from '@react-navigation/native';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { formatTimeColumn } from '@/domain/calendar/formatTimeColumn';
import { useSetting } from '@/hooks/settings/useSetting';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Day } from '@/schemas/fields';

const timeColumnWidths = { '24h': 44, '12h': 58 };

/** An item as it appears on `day`: colour strip, time column, title and tag. */
export function CalendarItemCard({ item, day }: { item: CalendarItem; day: Day }) {
    const styles = useStyles();
    const linkTo = useLinkTo();
    const clockFormat = useSetting('clockFormat');
    const [firstLine, secondLine] = formatTimeColumn(item, day, clockFormat);
    return (
        <Touchable
            onPress={() => linkTo(item.path)}
            style={styles.card}
        >
            <View style={[styles.strip, { backgroundColor: item.color }]} />
            <View style={[styles.times, { minWidth: timeColumnWidths[clockFormat] }]}>
                <Text
                    isCompact
                    variant="secondary"
                    weight="medium"
                >
                    {firstLine}
                </Text>
                {secondLine && (
                    <Text
                        isCompact
                        variant="caption"
                        tone="textMuted"
                    >
                        {secondLine}
                    </Text>
                )}
            </View>
            <View style={styles.texts}>
                <Text
                    numberOfLines={2}
                    weight="medium"
                >
                    {item.title}
                </Text>
                {item.subtitle ? (
                    <Text
                        numberOfLines={1}
                        variant="secondary"
                        tone="textMuted"
                    >
                        {item.subtitle}
                    </Text>
                ) : null}
            </View>
            {item.tag && (
                <Tag
                    label={item.tag}
                    color={item.color}
                />
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        minHeight: 58,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.gap,
        paddingRight: spacing.card,
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    strip: { width: 4, alignSelf: 'stretch' },
    times: { alignItems: 'center' },
    texts: { flex: 1, paddingVertical: spacing.small }
}));
