import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useAppServices';

const TOAST_DURATION_MS = 6000;
const ERROR_TOAST_DURATION_MS = 15_000;

/** Announces each toast and removes it after its time, whichever screen shows it by then. */
export function useToastLifetime(): void {
    const { overlayStore } = useAppServices();
    const toast = useStore(overlayStore, (state) => state.toast);

    useEffect(() => {
        if (!toast) {
            return;
        }
        AccessibilityInfo.announceForAccessibility(toast.text);
        const duration = toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
        const timer = setTimeout(() => overlayStore.setState({ toast: null }), duration);
        return () => clearTimeout(timer);
    }, [overlayStore, toast]);
}
