import {
    deriveShareId,
    MAX_SHARE_BYTES,
    type PutShareRequest,
    type Share,
    type SharesReply
} from '../../protocol/sharing';
import type { StoredShare } from '../Repositories';
import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';

import { lockOwnAccount } from './accountService';
import { parseOpaqueData, serializeOpaqueData } from './opaqueData';

/** Bounds what one account can add to the list that each of its peers downloads. */
const MAX_SENT_BYTES = 8 * MAX_SHARE_BYTES;

function buildShare({ connectionId, payloadJson, ...fields }: StoredShare): Share {
    return { ...fields, payload: parseOpaqueData(payloadJson) };
}

export async function listShares({ repositories }: ServerContext, userId: string): Promise<SharesReply> {
    const shares = (await repositories.shares.listShares(userId)).map(buildShare);
    return {
        receivedShares: shares.filter((share) => share.peerId === userId),
        sentShares: shares.filter((share) => share.ownerId === userId)
    };
}

/** Returns the share as stored. `isStale` is true when a newer one was stored already and is kept. */
export async function putShare(
    { repositories }: ServerContext,
    ownerId: string,
    id: string,
    { payload, updateOnly, ...fields }: PutShareRequest
): Promise<{ share: Share; isStale: boolean }> {
    if (id !== deriveShareId(ownerId, fields, fields.peerId)) {
        throw new RequestError('forbidden', `id ${id} does not derive from the calling account, the item and peerId`);
    }
    const payloadJson = serializeOpaqueData('payload', payload);
    return repositories.runTransaction(async (transaction) => {
        await lockOwnAccount(transaction, ownerId);
        // A concurrent removal either precedes this lock, or waits for the commit and then deletes the share.
        const connection = await transaction.connections.lockConnection(ownerId, fields.peerId);
        if (connection?.status !== 'accepted') {
            throw new RequestError('forbidden', `peerId ${fields.peerId} is not an accepted connection`);
        }
        const storedShare = await transaction.shares.findShare(id);
        if (!storedShare && updateOnly) {
            throw new RequestError('not_found', `Share ${id} does not exist, and updateOnly is true`);
        }
        if (storedShare && storedShare.updatedAt > fields.updatedAt) {
            return { share: buildShare(storedShare), isStale: true };
        }
        if ((await transaction.shares.countSentBytes(ownerId, id)) + Buffer.byteLength(payloadJson) > MAX_SENT_BYTES) {
            throw new RequestError('storage_full', `The account's shares would exceed ${MAX_SENT_BYTES} bytes`);
        }
        await transaction.shares.saveShare({ ...fields, id, ownerId, connectionId: connection.id, payloadJson });
        return { share: { ...fields, id, ownerId, payload }, isStale: false };
    });
}

/** Idempotent. An account that is neither owner nor recipient gets the same answer as for an absent share. */
export async function deleteShare({ repositories }: ServerContext, userId: string, id: string): Promise<void> {
    const share = await repositories.shares.findShare(id);
    if (share?.peerId === userId) {
        throw new RequestError('forbidden', `Share ${id} is read-only for its recipient`);
    }
    if (share?.ownerId === userId) {
        await repositories.shares.deleteShare(id);
    }
}
