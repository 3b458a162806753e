import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/constants/layout';

interface ChipRowProps {
    /** The accessible name of the group. */
    label: string;
    /** Keeps the chips on one line that scrolls across the gutters, instead of wrapping them. */
    isScrollable?: boolean;
    children: ReactNode;
}

export function ChipRow({ label, isScrollable, children }: ChipRowProps) {
    if (!isScrollable) {
        return (
            <View
                role="group"
                aria-label={label}
                style={styles.wrapped}
            >
                {children}
            </View>
        );
    }
    return (
        <View
            role="group"
            aria-label={label}
            style={styles.scrollable}
        >
            <ScrollView
                horizontal
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.scrollContent}
            >
                {children}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    wrapped: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.small,
        marginVertical: -spacing.tight
    },
    scrollable: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.tight },
    scrollContent: { gap: spacing.small, paddingHorizontal: spacing.gutter }
});
