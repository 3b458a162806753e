import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ANIMATION_DURATION_MS, radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useAppServices } from '@/hooks/useAppServices';
import type { OverlayState } from '@/stores/overlayStore';

import { Text } from '../Text';
import { TextButton } from '../TextButton';

type ToastPosition = 'top' | 'bottom';

/** An error, or any toast while a sheet is open, goes to the top, where no keyboard or sheet covers it. */
function getToastPosition({ toast, overlayIds }: OverlayState): ToastPosition {
    return toast?.isError || overlayIds.length > 0 ? 'top' : 'bottom';
}

/** Shows the current toast if it belongs at `position`. */
export function ToastOutlet({ position }: { position: ToastPosition }) {
    const styles = useStyles();
    const { overlayStore } = useAppServices();
    const toast = useStore(overlayStore, (state) => (getToastPosition(state) === position ? state.toast : null));

    if (!toast) {
        return null;
    }

    function runAction() {
        overlayStore.setState({ toast: null });
        toast?.action?.onPress();
    }

    return (
        <Animated.View
            role="status"
            entering={FadeIn.duration(ANIMATION_DURATION_MS)}
            style={styles.toast}
        >
            <Text
                tone="onFill"
                style={styles.text}
            >
                {toast.text}
            </Text>
            {toast.action && (
                <TextButton
                    label={toast.action.label}
                    tone="accent"
                    onPress={runAction}
                />
            )}
        </Animated.View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    toast: {
        width: '100%',
        maxWidth: sizes.maxFormWidth,
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.gap,
        paddingHorizontal: spacing.gutter,
        borderRadius: radii.field,
        backgroundColor: colors.toastBackground
    },
    text: { flex: 1, paddingVertical: 13 }
}));
