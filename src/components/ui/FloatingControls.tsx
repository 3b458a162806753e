import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useCommands } from '@/hooks/ui/useCommands';

import { AddButton, type AddButtonProps } from './AddButton';
import { ToastOutlet } from './overlays/ToastOutlet';

interface FloatingControlsProps {
    addButton?: AddButtonProps;
    isAddButtonInRail?: boolean;
    bottomInset?: number;
}

/** The toast and the add button, side by side at the bottom of a screen. */
export function FloatingControls({ addButton, isAddButtonInRail, bottomInset = 0 }: FloatingControlsProps) {
    const isFocused = useIsFocused();
    useCommands({ newItem: addButton?.onPress });
    return (
        <View style={[styles.controls, { bottom: bottomInset + 12 }]}>
            <View style={styles.toast}>{isFocused && <ToastOutlet position="bottom" />}</View>
            {addButton && !isAddButtonInRail && <AddButton {...addButton} />}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: {
        position: 'absolute',
        left: spacing.gutter,
        right: spacing.gutter,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        pointerEvents: 'box-none'
    },
    toast: { flex: 1, pointerEvents: 'box-none' }
});
