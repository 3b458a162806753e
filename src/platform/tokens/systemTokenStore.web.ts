import { createStore, del, get, set } from 'idb-keyval';

import type { TokenStore } from './TokenStore';

// A browser has no keychain; IndexedDB is private to the app's origin.
const tokenDatabase = createStore('fernday-tokens', 'tokens');

export const systemTokenStore: TokenStore = {
    readToken: async (key) => (await get<string>(key, tokenDatabase)) ?? null,
    writeToken: (key, token) => set(key, token, tokenDatabase),
    deleteToken: (key) => del(key, tokenDatabase)
};
