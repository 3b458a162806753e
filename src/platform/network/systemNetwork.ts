import { addNetworkStateListener } from 'expo-network';

import type { Network } from './Network';

export const systemNetwork: Network = {
    httpAdapter: 'xhr',
    subscribeToReconnect(listener) {
        const subscription = addNetworkStateListener(({ isConnected }) => {
            if (isConnected) {
                listener();
            }
        });
        return () => subscription.remove();
    }
};
