import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

interface DialogFrameProps {
    label: string;
    maxWidth: number;
    children: ReactNode;
}

/** A centred card for the content of an `Overlay`. */
export function DialogFrame({ label, maxWidth, children }: DialogFrameProps) {
    const styles = useStyles();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={styles.container}
        >
            <View
                role="dialog"
                aria-label={label}
                style={[styles.dialog, { maxWidth }]}
            >
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    {children}
                </ScrollView>
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    container: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.section
    },
    dialog: {
        width: '100%',
        maxHeight: '86%',
        overflow: 'hidden',
        borderRadius: radii.sheet,
        backgroundColor: colors.surface
    },
    content: { gap: spacing.card, padding: 20 }
}));
