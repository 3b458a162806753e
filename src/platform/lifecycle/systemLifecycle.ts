import { AppState } from 'react-native';

import type { AppLifecycle } from './AppLifecycle';

export const systemLifecycle: AppLifecycle = {
    subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
        return () => subscription.remove();
    }
};
