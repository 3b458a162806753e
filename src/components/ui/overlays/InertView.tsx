import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. While `isInert`, screen readers and the Tab key skip its content. */
export function InertView({ isInert, children }: { isInert: boolean; children: ReactNode }) {
    // Only react-native-web reads `inert`.
    const inertProps = { 'aria-hidden': isInert, inert: isInert };
    return (
        <View
            {...inertProps}
            // Otherwise `aria-hidden` toggles view flattening, which detaches and attaches every native child.
            collapsable={false}
            style={StyleSheet.absoluteFill}
        >
            {children}
        </View>
    );
}
