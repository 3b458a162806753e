import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';

import { KeyboardAwareScroller } from './KeyboardAwareScroller';

interface ScrollContentProps {
    maxWidth?: number;
    /** Room kept below the content, and between the focused input and the keyboard. */
    bottomClearance?: number;
    children: ReactNode;
}

/** A centred, scrolling column of cards that keeps the focused input above the keyboard. */
export function ScrollContent({
    maxWidth = sizes.maxListWidth,
    bottomClearance = sizes.addButtonClearance,
    children
}: ScrollContentProps) {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAwareScroller
            bottomOffset={bottomClearance}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
        >
            <View style={[styles.column, { maxWidth, paddingBottom: insets.bottom + bottomClearance }]}>
                {children}
            </View>
        </KeyboardAwareScroller>
    );
}

const styles = StyleSheet.create({
    scrollContent: { flexGrow: 1 },
    column: {
        flexGrow: 1,
        width: '100%',
        alignSelf: 'center',
        gap: spacing.gap,
        paddingTop: spacing.tight,
        paddingHorizontal: spacing.gutter
    }
});
