import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { PlatformServices } from '@/platform/PlatformServices';

import { getApiPort } from '../api/apiAddress';

/** On a phone, `localhost` is the phone, so the API's host is taken from the address that served the bundle. */
function deriveApiBaseUrl(): string | undefined {
    const appHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
    if (!appHost) {
        return undefined;
    }
    const { hostname, port } = new URL(`http://${appHost}`);
    return `http://${hostname}:${getApiPort(Number(port))}`;
}

export function createSyncStandIns({ config }: PlatformServices): Partial<PlatformServices> {
    return { config: { ...config, apiBaseUrl: config.apiBaseUrl ?? deriveApiBaseUrl() } };
}
