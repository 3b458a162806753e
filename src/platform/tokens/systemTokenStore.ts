import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStore } from './TokenStore';

export const systemTokenStore: TokenStore = {
    readToken: (key) => getItemAsync(key),
    writeToken: (key, token) => setItemAsync(key, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    deleteToken: (key) => deleteItemAsync(key)
};
