import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';

/** A text field in a `RowCard` with a button that removes the list item to which it belongs. */
export function RemovableRow({
    removeLabel,
    onRemove,
    children
}: PropsWithChildren<{ removeLabel: string; onRemove: () => void }>) {
    return (
        <View style={styles.line}>
            <View style={styles.field}>{children}</View>
            <Row style={styles.button}>
                <IconButton
                    icon="x"
                    variant="plain"
                    tone="textMuted"
                    label={removeLabel}
                    onPress={onRemove}
                />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'flex-start' },
    field: { flex: 1 },
    button: { paddingHorizontal: spacing.tight }
});
