import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '@/lib/logError';
import type { KeyValueStore } from '@/platform/storage/KeyValueStore';

interface PersistedStoreOptions<State> {
    key: string;
    schema: z.ZodType<State>;
    defaults: State;
}

async function readState<State>(
    keyValueStore: KeyValueStore,
    { key, schema, defaults }: PersistedStoreOptions<State>
): Promise<State> {
    const json = await keyValueStore.getItem(key);
    try {
        // A field added by a later release takes its default.
        return schema.parse({ ...defaults, ...JSON.parse(json ?? '{}') });
    } catch (error) {
        logError(`Parsing the stored value of "${key}"`, error);
        return defaults;
    }
}

/** Returns a store that starts from the value stored under `key` and writes every change back. */
export async function loadPersistedStore<State>(
    keyValueStore: KeyValueStore,
    options: PersistedStoreOptions<State>
): Promise<StoreApi<State>> {
    const initialState = await readState(keyValueStore, options);
    const store = createStore<State>(() => initialState);
    store.subscribe((state) => {
        keyValueStore
            .setItem(options.key, JSON.stringify(state))
            .catch((error) => logError(`Storing "${options.key}"`, error));
    });
    return store;
}
