import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { FieldError } from './FieldError';

/** The error of the row above it in a `RowCard`. */
export function RowError({ message }: { message: string | undefined }) {
    if (!message) {
        return null;
    }
    return (
        <View style={styles.error}>
            <FieldError message={message} />
        </View>
    );
}

const styles = StyleSheet.create({
    error: { paddingHorizontal: spacing.card, paddingBottom: spacing.small }
});
