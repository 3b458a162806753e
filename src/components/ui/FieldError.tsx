import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | null | undefined }) {
    if (!message) {
        return null;
    }
    return (
        <View style={styles.line}>
            <Icon
                name="alert-circle"
                size={15}
                tone="danger"
            />
            <Text
                role="alert"
                variant="secondary"
                tone="danger"
                style={styles.message}
            >
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: spacing.tight },
    message: { flex: 1 }
});
