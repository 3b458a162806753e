import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { link, mkdir, open, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MediaStore } from './MediaStore';

/** Returns a rejection handler that turns the error with `expectedCode` into null. */
function allowErrorCode(expectedCode: string) {
    return (error: NodeJS.ErrnoException): null => {
        if (error.code !== expectedCode) {
            throw error;
        }
        return null;
    };
}

/** Stores each file at `<mediaDirectory>/<userId>/<key>`. Several processes can share the directory. */
export function createDiskMediaStore(mediaDirectory: string): MediaStore {
    const getPath = (...segments: string[]) => path.join(mediaDirectory, ...segments);
    return {
        async writeFile(userId, key, content) {
            const partialPath = getPath(userId, `${randomUUID()}.partial`);
            await mkdir(getPath(userId), { recursive: true });
            try {
                await pipeline(content, createWriteStream(partialPath, { flush: true, mode: 0o600 }));
                // Unlike rename, link never replaces an existing file.
                await link(partialPath, getPath(userId, key)).catch(allowErrorCode('EEXIST'));
            } finally {
                await rm(partialPath, { force: true });
            }
            return (await stat(getPath(userId, key))).size;
        },
        async openFile(userId, key) {
            const file = await open(getPath(userId, key)).catch(allowErrorCode('ENOENT'));
            return file && { byteCount: (await file.stat()).size, content: file.createReadStream() };
        },
        deleteFile: (userId, key) => rm(getPath(userId, key), { force: true }),
        deleteAllFiles: (userId) => rm(getPath(userId), { recursive: true, force: true })
    };
}
