import type { Database } from '@/database/Database';
import {
    completeMediaTransfer,
    listRecordMediaKeys,
    listReferencedMediaKeys,
    type MediaTransfer,
    saveMediaTransfers
} from '@/database/sync/mediaTransferRepository';
import { findSyncPosition, updateSyncPosition } from '@/database/sync/syncPositionRepository';
import { type ApiClient, hasErrorCode } from '@/lib/apiClient';
import type { FileStore } from '@/platform/files/FileStore';

import { fetchMediaFile, putMediaFile } from '../api/syncApi';

import type { MediaLibrary } from './MediaLibrary';

export interface MediaContext {
    database: Database;
    fileStore: FileStore;
    media: MediaLibrary;
}

export async function uploadMedia({ database, fileStore }: MediaContext, api: ApiClient, key: string): Promise<void> {
    const saveTransfer = (transfer: MediaTransfer) =>
        database.runTransaction((transaction) => saveMediaTransfers(transaction, [transfer]));
    const bytes = await fileStore.readFile(key);
    if (!bytes) {
        // The record came from another device, and its file has not arrived here yet.
        return saveTransfer({ key, direction: 'download', rejection: null });
    }
    try {
        const position = await database.runQuery(findSyncPosition);
        const uploadCheckpoint = await putMediaFile(api, key, bytes, position?.uploadCheckpoint ?? undefined);
        await database.runTransaction(async (transaction) => {
            await updateSyncPosition(transaction, { uploadCheckpoint });
            await completeMediaTransfer(transaction, key, 'upload');
        });
    } catch (error) {
        if (hasErrorCode(error, 'too_large', 'storage_full', 'invalid_request')) {
            return saveTransfer({ key, direction: 'upload', rejection: error.code });
        }
        throw error;
    }
}

/** Returns false when a record needs the file and the device that made it has not uploaded it yet. */
export async function downloadMedia(
    { database, fileStore, media }: MediaContext,
    api: ApiClient,
    key: string
): Promise<boolean> {
    if ((await fileStore.getFileUri(key)) === null) {
        const bytes = await fetchMediaFile(api, key);
        if (bytes) {
            await media.importFile(key, bytes);
        } else if ((await database.runQuery(listRecordMediaKeys)).has(key)) {
            return false;
        }
    }
    await database.runTransaction((transaction) => completeMediaTransfer(transaction, key, 'download'));
    return true;
}

export async function removeUnreferencedFiles({ database, fileStore, media }: MediaContext): Promise<void> {
    const storedKeys = await fileStore.listKeys();
    // Holding the database keeps a record from naming a file between the check and the deletion.
    await database.runQuery(async (orm) => {
        const referencedKeys = await listReferencedMediaKeys(orm);
        for (const key of storedKeys) {
            if (!referencedKeys.has(key) && !media.isFileInUse(key)) {
                await fileStore.deleteFile(key);
            }
        }
    });
}
