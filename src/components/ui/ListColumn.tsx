import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { RowCard } from './Card';

/** Centres a list item or a bar of controls in the column that `ScrollContent` uses. */
export function ListColumn({ style, ...props }: ViewProps) {
    return (
        <View
            style={[styles.column, style]}
            {...props}
        />
    );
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
