import { useCallback } from 'react';

import { useAppServices } from '@/hooks/useAppServices';
import type { ToastMessage } from '@/stores/overlayStore';

export function useShowToast(): (toast: ToastMessage) => void {
    const { overlayStore } = useAppServices();
    return useCallback((toast) => overlayStore.setState({ toast }), [overlayStore]);
}
