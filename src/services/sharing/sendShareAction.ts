import type { Database } from '@/database/Database';
import { buildSettledShare, findSentShare, settleShareAction } from '@/database/sharing/sentShareRepository';
import { readItemSnapshots } from '@/database/sharing/sharedItemRepository';
import type { SentShare } from '@/database/sharing/sharingTables';
import { countJsonBytes } from '@/domain/sync/countJsonBytes';
import { type ApiClient, hasErrorCode } from '@/lib/apiClient';
import { MAX_SHARE_BYTES } from '@protocol/sharing';

import { deleteShare, putShare } from './sharingApi';

/** Returns the row that replaces `share`, or null if the server no longer has the share. */
async function exchangeShare(database: Database, api: ApiClient, share: SentShare): Promise<SentShare | null> {
    const { id, itemType, itemId, peerId, pendingAction } = share;
    const snapshot = (await database.runQuery((orm) => readItemSnapshots(orm, [share]))).get(itemId);
    if (pendingAction === 'delete' || !snapshot?.payload) {
        await deleteShare(api, id);
        return null;
    }
    const { payload, updatedAt } = snapshot;
    const request = { itemType, itemId, peerId, payload, updatedAt, updateOnly: pendingAction === 'update' };
    const rejectedShare = { ...share, updatedAt, isRejected: true };
    // A server that refuses a body can close the connection before its reply is read, which would look like an outage.
    if (countJsonBytes(request) > MAX_SHARE_BYTES) {
        return rejectedShare;
    }
    try {
        return buildSettledShare(await putShare(api, id, request));
    } catch (error) {
        if (hasErrorCode(error, 'forbidden', 'not_found')) {
            return null;
        }
        if (hasErrorCode(error, 'too_large', 'storage_full', 'invalid_request')) {
            return rejectedShare;
        }
        throw error;
    }
}

/** Sends the pending action of share `id`, if it still has one, with the item as it is now. */
export async function sendShareAction(database: Database, api: ApiClient, id: string): Promise<void> {
    const share = await database.runQuery((orm) => findSentShare(orm, id));
    if (share?.pendingAction && !share.isRejected) {
        const outcome = await exchangeShare(database, api, share);
        await database.runTransaction((transaction) => settleShareAction(transaction, share, outcome));
    }
}
