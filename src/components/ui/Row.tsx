import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Touchable } from './Touchable';

interface RowProps extends Omit<ViewProps, 'hitSlop'> {
    children: ReactNode;
    onPress?: () => void;
}

/** The frame of one row in a `RowCard`. It is a button when it has `onPress`. */
export function Row({ onPress, style, ...props }: RowProps) {
    const styles = useStyles();
    if (onPress) {
        return (
            <Touchable
                onPress={onPress}
                style={[styles.row, style]}
                {...props}
            />
        );
    }
    return (
        <View
            style={[styles.row, style]}
            {...props}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        columnGap: 12,
        paddingHorizontal: spacing.card,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface,
        // The card clips its content, so the focus outline is drawn inside the row.
        outlineOffset: -2
    }
}));
