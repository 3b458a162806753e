import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { ListColumn } from '@/components/ui/ListColumn';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/layout';
import type { ThemeColorName } from '@/constants/theme';

interface TaskGroupFrameProps {
    title: string;
    subtitle?: string;
    tone?: ThemeColorName;
    /** Text or a control at the end of the heading. */
    accessory?: ReactNode;
    children: ReactNode;
}

export function TaskGroupFrame({ title, subtitle, tone, accessory, children }: TaskGroupFrameProps) {
    return (
        <ListColumn
            role="group"
            aria-label={title}
            style={styles.group}
        >
            <View style={styles.heading}>
                <View style={styles.titles}>
                    <Text
                        role="heading"
                        variant="heading"
                        tone={tone}
                    >
                        {title}
                    </Text>
                    {subtitle && (
                        <Text
                            variant="secondary"
                            tone="textMuted"
                        >
                            {subtitle}
                        </Text>
                    )}
                </View>
                {accessory}
            </View>
            <RowCard>{children}</RowCard>
        </ListColumn>
    );
}

const styles = StyleSheet.create({
    group: { gap: 0, paddingBottom: 6 },
    heading: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        columnGap: spacing.gutter,
        paddingHorizontal: spacing.tight
    },
    titles: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 }
});
