import { View } from 'react-native';

import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Text } from '../Text';

export function PickerFace({ text, isInvalid }: { text: string; isInvalid?: boolean }) {
    const styles = useStyles();
    return (
        <View style={[styles.face, isInvalid && styles.invalid]}>
            <Text
                isCompact
                numberOfLines={1}
                tone={isInvalid ? 'danger' : 'text'}
                style={styles.text}
            >
                {text}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    face: {
        // Kanit's digits differ in width, and times in consecutive rows should line up.
        minWidth: 62,
        alignItems: 'center',
        paddingHorizontal: spacing.gap,
        paddingVertical: spacing.tight,
        borderRadius: 8,
        backgroundColor: colors.surfaceMuted
    },
    invalid: { backgroundColor: colors.dangerSoft },
    text: { fontSize: 14 }
}));
