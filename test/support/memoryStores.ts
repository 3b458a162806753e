import type { FileStore } from '@/platform/files/FileStore';
import type { KeyValueStore } from '@/platform/storage/KeyValueStore';
import type { TokenStore } from '@/platform/tokens/TokenStore';

export function createMemoryFileStore(): FileStore {
    const files = new Map<string, Uint8Array<ArrayBuffer>>();
    return {
        writeFile: async (key, bytes) => void files.set(key, new Uint8Array(bytes)),
        readFile: async (key) => files.get(key) ?? null,
        getFileUri: async (key) => (files.has(key) ? `file:///media/${key}` : null),
        deleteFile: async (key) => void files.delete(key),
        listKeys: async () => [...files.keys()]
    };
}

export function createMemoryTokenStore(): TokenStore {
    const tokens = new Map<string, string>();
    return {
        readToken: async (key) => tokens.get(key) ?? null,
        writeToken: async (key, token) => void tokens.set(key, token),
        deleteToken: async (key) => void tokens.delete(key)
    };
}

export function createMemoryKeyValueStore(): KeyValueStore {
    const values = new Map<string, string>();
    return {
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => void values.set(key, value),
        removeItem: async (key) => void values.delete(key)
    };
}
