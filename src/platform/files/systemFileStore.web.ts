import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from './FileStore';

const blobStore = createStore('fernday-media', 'files');

/** One object URL per key, so that the browser's image cache applies. */
const objectUrls = new Map<string, string>();

export const systemFileStore: FileStore = {
    writeFile: (key, bytes) => set(key, new Blob([bytes]), blobStore),
    async readFile(key) {
        const blob = await get<Blob>(key, blobStore);
        return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async getFileUri(key) {
        const blob = await get<Blob>(key, blobStore);
        if (blob && !objectUrls.has(key)) {
            objectUrls.set(key, URL.createObjectURL(blob));
        }
        return objectUrls.get(key) ?? null;
    },
    async deleteFile(key) {
        await del(key, blobStore);
        const objectUrl = objectUrls.get(key);
        if (objectUrl) {
            URL.revokeObjectURL(objectUrl);
            objectUrls.delete(key);
        }
    },
    listKeys: () => keys<string>(blobStore)
};
