import { type AxiosAdapter, AxiosError } from 'axios';

import type { FileStore } from '@/platform/files/FileStore';
import type { TokenStore } from '@/platform/tokens/TokenStore';

function createMemoryFileStore(): FileStore {
    const files = new Map<string, Uint8Array<ArrayBuffer>>();
    return {
        writeFile: async (key, bytes) => void files.set(key, new Uint8Array(bytes)),
        readFile: async (key) => files.get(key) ?? null,
        getFileUri: async (key) => (files.has(key) ? `file:///media/${key}` : null),
        deleteFile: async (key) => void files.delete(key),
        listKeys: async () => [...files.keys()]
    };
}

function createMemoryTokenStore(): TokenStore {
    const tokens = new Map<string, string>();
    return {
        readToken: async (key) => tokens.get(key) ?? null,
        writeToken: async (key, token) => void tokens.set(key, token),
        deleteToken: async (key) => void tokens.delete(key)
    };
}

/** A network that opens no socket: it reaches only the origins given to `addHost`, and only while online. */
function createTestNetwork() {
    const adaptersByOrigin = new Map<string, AxiosAdapter>();
    const reconnectListeners = new Set<() => void>();
    let isOnline = true;

    const httpAdapter: AxiosAdapter = async (config) => {
        const adapter = adaptersByOrigin.get(new URL(config.url ?? '', config.baseURL).origin);
        if (!isOnline || !adapter) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        return adapter(config);
    };

    return {
        httpAdapter,
        subscribeToReconnect: (listener: () => void) => {
            reconnectListeners.add(listener);
            return () => void reconnectListeners.delete(listener);
        },
        addHost: (origin: string, adapter: AxiosAdapter) => void adaptersByOrigin.set(origin, adapter),
        setOnline: (value: boolean) => {
            isOnline = value;
            if (isOnline) {
                reconnectListeners.forEach((listener) => listener());
            }
        }
    };
}

export function createTestSyncPlatform() {
    return { fileStore: createMemoryFileStore(), network: createTestNetwork(), tokenStore: createMemoryTokenStore() };
}
