import type { Readable } from 'node:stream';

/** Callers validate `userId` and `key`, which become path segments. */
export interface MediaStore {
    /**
     * Stores `content` unless the key exists, and returns the size of the stored file.
     * A partial file is never visible under `key`.
     */
    writeFile: (userId: string, key: string, content: Readable) => Promise<number>;
    openFile: (userId: string, key: string) => Promise<{ content: Readable; byteCount: number } | null>;
    deleteFile: (userId: string, key: string) => Promise<void>;
    deleteAllFiles: (userId: string) => Promise<void>;
}
