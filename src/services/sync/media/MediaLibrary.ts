import { MINUTE_MS } from '@/constants/time';
import type { RecordChange } from '@/database/Database';
import { listMediaKeys } from '@/domain/sync/mediaKeys';
import type { PlatformServices } from '@/platform/PlatformServices';
import { MAX_MEDIA_BYTES, type MediaExtension } from '@protocol/media';

/** How long a file outlives the last write that named it, which covers Undo. */
const RETENTION_MS = 5 * MINUTE_MS;

export class MediaTooLargeError extends Error {
    constructor(byteCount: number) {
        super(`Media file has ${byteCount} bytes; the limit is ${MAX_MEDIA_BYTES}`);
    }
}

/** The ink files, thumbnails and photos on this device. */
export interface MediaLibrary {
    /**
     * Stores `bytes` under a new key and returns it. The file uploads once a saved record names the key.
     * Throws `MediaTooLargeError` above `MAX_MEDIA_BYTES`.
     */
    saveFile: (bytes: Uint8Array<ArrayBuffer>, extension: MediaExtension) => Promise<string>;
    /** Stores a file that already has a key, from the server or a backup, and notifies its watchers. */
    importFile: (key: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
    /** Returns null while the file has not arrived. */
    readFile: (key: string) => Promise<Uint8Array<ArrayBuffer> | null>;
    /** Returns null while the file has not arrived. */
    getFileUri: (key: string) => Promise<string | null>;
    /** Calls `onArrival` when the file arrives, and keeps it on the device until the returned function is called. */
    watchFile: (key: string, onArrival: () => void) => () => void;
    /** Notes which files the committed `changes` named. */
    trackChanges: (changes: RecordChange[]) => void;
    /** True while an editor or Undo can still need the file, although no record may name it. */
    isFileInUse: (key: string) => boolean;
}

export function createMediaLibrary(
    { fileStore, generateId, clock }: Pick<PlatformServices, 'fileStore' | 'generateId' | 'clock'>,
    onFileMissing: (key: string) => void
): MediaLibrary {
    const watchers = new Set<{ key: string; onArrival: () => void }>();
    const retentionEndTimes = new Map<string, number>();

    async function importFile(key: string, bytes: Uint8Array<ArrayBuffer>) {
        if (bytes.length > MAX_MEDIA_BYTES) {
            throw new MediaTooLargeError(bytes.length);
        }
        // A form can hold the key for any length of time before it saves the record.
        retentionEndTimes.set(key, Infinity);
        await fileStore.writeFile(key, bytes);
        [...watchers].filter((watcher) => watcher.key === key).forEach((watcher) => watcher.onArrival());
    }

    function reportIfMissing<Content>(key: string, content: Content | null): Content | null {
        if (content === null) {
            onFileMissing(key);
        }
        return content;
    }

    return {
        importFile,
        async saveFile(bytes, extension) {
            const key = `${generateId()}.${extension}`;
            await importFile(key, bytes);
            return key;
        },
        readFile: async (key) => reportIfMissing(key, await fileStore.readFile(key)),
        getFileUri: async (key) => reportIfMissing(key, await fileStore.getFileUri(key)),
        watchFile(key, onArrival) {
            const watcher = { key, onArrival };
            watchers.add(watcher);
            return () => void watchers.delete(watcher);
        },
        trackChanges(changes) {
            for (const key of changes.flatMap(({ before, after }) => [before, after].flatMap(listMediaKeys))) {
                retentionEndTimes.set(key, clock.getCurrentTime() + RETENTION_MS);
            }
        },
        isFileInUse: (key) =>
            (retentionEndTimes.get(key) ?? 0) > clock.getCurrentTime() ||
            [...watchers].some((watcher) => watcher.key === key)
    };
}
