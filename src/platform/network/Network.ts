import type { AxiosRequestConfig } from 'axios';

export interface Network {
    /** The transport of every axios client. */
    httpAdapter: AxiosRequestConfig['adapter'];
    /** Calls `listener` when the device gains a connection. Returns a function that unsubscribes. */
    subscribeToReconnect: (listener: () => void) => () => void;
}
