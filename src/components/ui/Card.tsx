import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

/** A padded card for free-form content. */
export function Card({ style, ...props }: ViewProps) {
    const styles = useStyles();
    return (
        <View
            style={[styles.card, styles.padded, style]}
            {...props}
        />
    );
}

/** A card for rows. Every `Row` draws the divider above itself, and this card clips the first one. */
export function RowCard({ style, children, ...props }: ViewProps) {
    const styles = useStyles();
    return (
        <View
            style={[styles.card, style]}
            {...props}
        >
            <View style={styles.rows}>{children}</View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    padded: { padding: spacing.card },
    rows: { marginTop: -1 }
}));
