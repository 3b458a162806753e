import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ANIMATION_DURATION_MS } from '@/constants/layout';
import { useDismissKey } from '@/hooks/ui/useDismissKey';
import { useRestoreFocus } from '@/hooks/ui/useRestoreFocus';
import { useTheme } from '@/hooks/ui/useTheme';
import { useAppServices } from '@/hooks/useAppServices';

import { InertView } from './InertView';

/** Renders `children` above the whole app on a backdrop. The backdrop, the back button and Escape call `onDismiss`. */
export function Overlay({ onDismiss, children }: { onDismiss: () => void; children: ReactNode }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { overlayStore } = useAppServices();
    const overlayId = useId();
    const isCovered = useStore(overlayStore, ({ overlayIds }) => overlayIds.slice(0, -1).includes(overlayId));

    useEffect(() => {
        Keyboard.dismiss();
        overlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
        return () =>
            overlayStore.setState(({ overlayIds }) => ({ overlayIds: overlayIds.filter((id) => id !== overlayId) }));
    }, [overlayId, overlayStore]);
    useRestoreFocus();
    useDismissKey(!isCovered, onDismiss);

    return (
        <Portal>
            <InertView
                key={overlayId}
                isInert={isCovered}
            >
                <Animated.View
                    entering={FadeIn.duration(ANIMATION_DURATION_MS)}
                    exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
                    style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
                >
                    <Pressable
                        role="button"
                        aria-label={t('common.close')}
                        tabIndex={-1}
                        onPress={onDismiss}
                        style={StyleSheet.absoluteFill}
                    />
                </Animated.View>
                {children}
            </InertView>
        </Portal>
    );
}
