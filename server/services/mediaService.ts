import type { Readable } from 'node:stream';

import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';

/** Stores an upload and charges it to the account. Uploading a key again changes nothing. */
export async function storeMediaFile(
    { repositories, mediaStore, storageLimitBytes }: ServerContext,
    userId: string,
    key: string,
    content: Readable
): Promise<void> {
    // The transfer precedes the transaction, so that a slow client holds no lock or database connection.
    const byteCount = await mediaStore.writeFile(userId, key, content);
    await repositories.runTransaction(async ({ accounts, media }) => {
        const account = await accounts.lockAccount(userId);
        if (!account) {
            await mediaStore.deleteAllFiles(userId);
            throw new RequestError('unauthorized', `Account ${userId} was deleted during the upload`);
        }
        if (await media.hasFile(userId, key)) {
            return;
        }
        if (account.storedBytes + byteCount > storageLimitBytes) {
            await mediaStore.deleteFile(userId, key);
            throw new RequestError('storage_full', `${key} would exceed the limit of ${storageLimitBytes} bytes`);
        }
        await media.insertFile(userId, key, byteCount);
    });
}
