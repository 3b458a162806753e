import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onDismiss` for Android's back button while `isEnabled`. */
export function useDismissKey(isEnabled: boolean, onDismiss: () => void): void {
    useEffect(() => {
        if (!isEnabled) {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onDismiss();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled, onDismiss]);
}
