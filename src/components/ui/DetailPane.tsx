import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';

import { Text } from './Text';

interface DetailPaneProps {
    title: string;
    /** Controls at the end of the header. */
    actions?: ReactNode;
    children: ReactNode;
}

/** The frame of the `detail` of a `SplitView` that wraps a whole screen. */
export function DetailPane({ title, actions, children }: DetailPaneProps) {
    const insets = useSafeAreaInsets();
    return (
        <View
            role="region"
            aria-label={title}
            style={[styles.fill, { paddingTop: insets.top, paddingRight: insets.right }]}
        >
            <View style={styles.header}>
                <Text
                    isCompact
                    role="heading"
                    variant="heading"
                    numberOfLines={1}
                    style={styles.fill}
                >
                    {title}
                </Text>
                {actions}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: {
        minHeight: sizes.header,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.gutter,
        paddingRight: 12
    }
});
