/** Small per-device values, such as settings and the offline queue. The method names are AsyncStorage's. */
export interface KeyValueStore {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
}
