import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { spacing } from '@/constants/layout';
import { useToastLifetime } from '@/hooks/ui/useToastLifetime';
import { useAppServices } from '@/hooks/useAppServices';

import { ConfirmDialog } from './ConfirmDialog';
import { InertView } from './InertView';
import { ToastOutlet } from './ToastOutlet';

/** Shows sheets, dialogs and error toasts above `children`. */
export function OverlayHost({ children }: PropsWithChildren) {
    const insets = useSafeAreaInsets();
    const { overlayStore } = useAppServices();
    const hasOverlay = useStore(overlayStore, ({ overlayIds }) => overlayIds.length > 0);
    const confirmation = useStore(overlayStore, (state) => state.confirmation);
    useToastLifetime();
    return (
        <>
            <PortalProvider>
                <InertView isInert={hasOverlay}>{children}</InertView>
                {confirmation && (
                    <ConfirmDialog
                        request={confirmation}
                        onClose={() => overlayStore.setState({ confirmation: null })}
                    />
                )}
            </PortalProvider>
            <View style={[styles.topToast, { top: insets.top + spacing.small }]}>
                <ToastOutlet position="top" />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    topToast: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, pointerEvents: 'box-none' }
});
