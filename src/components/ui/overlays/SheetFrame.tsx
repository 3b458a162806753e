import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { IsInsideSheetContext } from '../TextInput';

interface SheetFrameProps {
    label: string;
    canDragToClose: boolean;
    onClose: () => void;
    children: ReactNode;
}

/** A bottom sheet for the content of an `Overlay`. It is as tall as its content and rises above the keyboard. */
export function SheetFrame({ label, canDragToClose, onClose, children }: SheetFrameProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <Animated.View
            exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
            style={styles.container}
        >
            <BottomSheet
                // By default the sheet is a single accessibility element, which hides its content on iOS.
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                enablePanDownToClose={canDragToClose}
                // Only the handle drags, so that picker wheels and sortable lists keep their gestures.
                enableContentPanningGesture={false}
                // Over-drag pads the sheet below the screen, and a browser scrolls that padding into view on focus.
                enableOverDrag={false}
                overDragResistanceFactor={0}
                keyboardBlurBehavior="restore"
                topInset={insets.top + spacing.gutter}
                onClose={onClose}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
            >
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <View
                        role="dialog"
                        aria-label={label}
                        style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
                    >
                        <IsInsideSheetContext value>{children}</IsInsideSheetContext>
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </Animated.View>
    );
}

function SheetBackground() {
    return <View style={useStyles().background} />;
}

function SheetHandle() {
    return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
    container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    background: {
        position: 'absolute',
        inset: 0,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginTop: spacing.small,
        marginBottom: spacing.card,
        borderRadius: 2,
        backgroundColor: colors.borderStrong
    },
    content: { gap: spacing.card, paddingHorizontal: spacing.gutter }
}));
