import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Text } from './Text';

interface SectionTitleProps {
    title: string;
    /** Muted text at the end of the line. */
    detail?: string;
    /** A control at the end of the line. */
    children?: ReactNode;
}

export function SectionTitle({ title, detail, children }: SectionTitleProps) {
    return (
        <View style={[styles.line, children ? styles.withControl : null]}>
            <Text
                role="heading"
                variant="secondary"
                weight="medium"
                tone="textMuted"
                style={styles.title}
            >
                {title}
            </Text>
            {detail ? (
                <Text
                    variant="secondary"
                    tone="textMuted"
                >
                    {detail}
                </Text>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.small,
        paddingTop: 6,
        paddingHorizontal: spacing.tight
    },
    // The control's touch target already spaces the line from its neighbours.
    withControl: { marginVertical: -spacing.gap },
    title: { flexGrow: 1, flexShrink: 1 }
});
