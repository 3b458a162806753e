import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { RowCard } from './Card';

/** Centres one item of a virtualized list in the column that `ScrollContent` uses. */
export function ListColumn({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
    return <View style={[styles.column, style]}>{children}</View>;
}

/** One row of a virtualized list, drawn so that consecutive rows look like a single `RowCard`. */
export function ListCardRow({ isFirst, isLast, children }: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
    return (
        <ListColumn style={!isLast && styles.joined}>
            <RowCard style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>{children}</RowCard>
        </ListColumn>
    );
}

const styles = StyleSheet.create({
    column: {
        width: '100%',
        maxWidth: sizes.maxListWidth,
        alignSelf: 'center',
        gap: spacing.gap,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.gap
    },
    joined: { paddingBottom: 0 },
    openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 }
});
