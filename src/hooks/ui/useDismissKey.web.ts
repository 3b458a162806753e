import { useEffect } from 'react';

/** Calls `onDismiss` for the Escape key while `isEnabled`. */
export function useDismissKey(isEnabled: boolean, onDismiss: () => void): void {
    useEffect(() => {
        if (!isEnabled) {
            return;
        }
        function handleKeyDown(event: KeyboardEvent) {
            if (event.key === 'Escape') {
                onDismiss();
            }
        }
        // The capture phase is required because text inputs stop the propagation of key events.
        document.addEventListener('keydown', handleKeyDown, { capture: true });
        return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
    }, [isEnabled, onDismiss]);
}
