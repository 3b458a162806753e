import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';

/** Stores an upload, charges it to the account and returns a new checkpoint. An existing key keeps its content. */
export async function storeMediaFile(
    { repositories, mediaStore, storageLimitBytes }: ServerContext,
    userId: string,
    key: string,
    content: Readable
): Promise<string> {
    // The transfer precedes the transaction, so that a slow client holds no lock or database connection.
    const byteCount = await mediaStore.writeFile(userId, key, content);
    return repositories.runTransaction(async ({ accounts, media, records }) => {
        const account = await accounts.lockAccount(userId);
        if (!account) {
            await mediaStore.deleteAllFiles(userId);
            throw new RequestError('unauthorized', `Account ${userId} was deleted during the upload`);
        }
        let { storedBytes } = account;
        if (!(await media.hasFile(userId, key))) {
            storedBytes += byteCount;
            if (storedBytes > storageLimitBytes) {
                await mediaStore.deleteFile(userId, key);
                throw new RequestError('storage_full', `${key} would exceed the limit of ${storageLimitBytes} bytes`);
            }
            await media.insertFile(userId, key, byteCount);
        }
        const checkpoint = randomUUID();
        await records.saveRecords({ ...account, storedBytes, checkpoint }, []);
        return checkpoint;
    });
}
