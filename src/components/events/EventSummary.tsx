import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkdownText } from '@/components/notes/detail/MarkdownText';
import { Card, RowCard } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { formatEventTiming } from '@/domain/events/formatEventTiming';
import { splitLinks } from '@/domain/events/splitLinks';
import { useViewer } from '@/hooks/events/useViewer';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';
import type { EventDetails } from '@/schemas/events/event';

import { LocationRow } from './LocationRow';

interface EventSummaryProps {
    details: EventDetails;
    color: string;
    /** A short line above the title, such as the category name. */
    caption?: string;
    /** Further rows of facts. */
    children?: ReactNode;
}

/** A tinted banner with the title, then a row per fact. */
export function EventSummary({ details, color, caption, children }: EventSummaryProps) {
    const tint = getTint(useTheme(), color);
    const [days, times] = formatEventTiming(details, useViewer());
    return (
        <>
            <View style={[styles.banner, { backgroundColor: tint.background }]}>
                {caption && (
                    <View style={styles.caption}>
                        <ColorDot color={color} />
                        <Text
                            variant="secondary"
                            weight="medium"
                            color={tint.foreground}
                        >
                            {caption}
                        </Text>
                    </View>
                )}
                <Text
                    selectable
                    role="heading"
                    variant="title"
                >
                    {details.title}
                </Text>
            </View>
            <RowCard>
                <ListRow
                    icon="clock"
                    iconColor={color}
                    title={days}
                    subtitle={times}
                />
                {details.location ? (
                    <LocationRow
                        location={details.location}
                        color={color}
                    />
                ) : null}
                {children}
            </RowCard>
            {details.notes ? (
                <Card>
                    <MarkdownText
                        selectable
                        spans={splitLinks(details.notes)}
                    />
                </Card>
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: 104,
        justifyContent: 'flex-end',
        gap: spacing.tight,
        padding: spacing.gutter,
        borderRadius: radii.card
    },
    caption: { flexDirection: 'row', alignItems: 'center', gap: 6 }
});
