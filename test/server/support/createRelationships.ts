import { randomUUID } from 'node:crypto';

import { type Connection, deriveShareId, type PutShareRequest, type SharesReply } from '@protocol/sharing';

import type { Api, ApiUser } from './setUpApi';

const ITEM_KEY = { itemType: 'event', itemId: randomUUID() } as const;

export async function invitePeer(user: ApiUser, { inviteCode }: Pick<ApiUser, 'inviteCode'>) {
    return (await user.sendRequest('POST', '/connections/invite', { inviteCode })).json<Connection>();
}

export async function connectUsers(user: ApiUser, peer: ApiUser): Promise<string> {
    const { id } = await invitePeer(user, peer);
    await peer.sendRequest('POST', '/connections/accept', { connectionId: id });
    return id;
}

export async function listConnections(user: ApiUser): Promise<Connection[]> {
    return (await user.sendRequest('GET', '/connections')).json<{ connections: Connection[] }>().connections;
}

export async function listShares(user: ApiUser): Promise<SharesReply> {
    return (await user.sendRequest('GET', '/shares')).json<SharesReply>();
}

export function getSharePath(owner: ApiUser, peer: ApiUser): string {
    return `/shares/${deriveShareId(owner.userId, ITEM_KEY, peer.userId)}`;
}

export function buildShareRequest(peer: ApiUser, fields: Partial<PutShareRequest> = {}): PutShareRequest {
    return { ...ITEM_KEY, peerId: peer.userId, payload: { title: 'Dinner' }, updatedAt: 10, ...fields };
}

export function putShare(owner: ApiUser, peer: ApiUser, fields: Partial<PutShareRequest> = {}) {
    return owner.sendRequest('PUT', getSharePath(owner, peer), buildShareRequest(peer, fields));
}

/** Returns an owner who shares an item with a recipient, and one account in each other relationship to the owner. */
export async function createRelationships(api: Api) {
    const users = {
        owner: await api.signIn('Owner'),
        recipient: await api.signIn('Recipient'),
        pendingPeer: await api.signIn('Pending'),
        removedPeer: await api.signIn('Removed'),
        stranger: await api.signIn('Stranger')
    };
    const { owner, recipient, pendingPeer, removedPeer } = users;
    const connectionId = await connectUsers(owner, recipient);
    await putShare(owner, recipient);
    const invitation = await invitePeer(owner, pendingPeer);
    const removedConnectionId = await connectUsers(owner, removedPeer);
    await putShare(owner, removedPeer);
    await owner.sendRequest('DELETE', `/connections/${removedConnectionId}`);
    return { ...users, connectionId, removedConnectionId, invitationId: invitation.id };
}
