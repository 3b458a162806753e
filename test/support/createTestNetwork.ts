import { type AxiosAdapter, AxiosError } from 'axios';

/** A network that opens no socket: it reaches only the origins given to `addHost`, and only while online. */
export function createTestNetwork() {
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
