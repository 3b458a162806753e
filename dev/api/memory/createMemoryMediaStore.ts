import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { MediaStore } from '../../../server/media/MediaStore';

export function createMemoryMediaStore(filesByUserId = new Map<string, Map<string, Buffer>>()): MediaStore {
    return {
        async writeFile(userId, key, content) {
            const uploadedBytes = await buffer(content);
            const files = filesByUserId.get(userId) ?? new Map<string, Buffer>();
            const storedBytes = files.get(key) ?? uploadedBytes;
            filesByUserId.set(userId, files.set(key, storedBytes));
            return storedBytes.length;
        },
        async openFile(userId, key) {
            const bytes = filesByUserId.get(userId)?.get(key);
            return bytes ? { content: Readable.from(bytes), byteCount: bytes.length } : null;
        },
        deleteFile: async (userId, key) => void filesByUserId.get(userId)?.delete(key),
        deleteAllFiles: async (userId) => void filesByUserId.delete(userId)
    };
}
