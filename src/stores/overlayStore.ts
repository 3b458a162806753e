import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
    text: string;
    isError?: boolean;
    action?: { label: string; onPress: () => void };
}

export interface ConfirmationRequest {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm: () => void;
}

/** Transient UI that appears above the current screen. */
export interface OverlayState {
    toast: ToastMessage | null;
    confirmation: ConfirmationRequest | null;
    /** The add button of the focused tab, which the navigation rail shows. */
    addAction: { label: string; onPress: () => void } | undefined;
    /** The open sheets and dialogs, topmost last. */
    overlayIds: string[];
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
    return createStore<OverlayState>(() => ({ toast: null, confirmation: null, addAction: undefined, overlayIds: [] }));
}
