import { setSharedPeers } from '@/database/sharing/sentShareRepository';
import type { SharedItemType } from '@protocol/sharing';

import { invitePeer } from '../../server/services/connectionService';

import { createTestServer } from './createTestServer';
import type { TestDevice } from './startTestDevice';

/** Returns a server on which the accounts "Owner" and "Peer" are connected. */
export async function connectAccounts() {
    const server = await createTestServer();
    const { account: owner } = await server.createCredentials('Owner');
    const { account: peer } = await server.createCredentials('Peer');
    await invitePeer(server.context, owner.userId, peer.inviteCode);
    await invitePeer(server.context, peer.userId, owner.inviteCode);

    /** Shares an item on a device of the owner, and syncs that device. */
    async function shareItem(device: TestDevice, itemType: SharedItemType, itemId: string, peerIds = [peer.userId]) {
        await device.database.runTransaction((transaction) =>
            setSharedPeers(transaction, owner.userId, { itemType, itemId }, peerIds)
        );
        await device.syncNow();
    }

    return {
        server,
        owner,
        peer,
        shareItem,
        listServerShares: () => server.context.repositories.shares.listShares(peer.userId)
    };
}
