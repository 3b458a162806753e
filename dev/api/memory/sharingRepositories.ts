import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Connection } from '@protocol/sharing';

import type { ConnectionRepository, ShareRepository } from '../../../server/Repositories';

import { getMemoryAccount, involvesAccount, type MemoryState } from './MemoryState';

export function createConnectionRepository(state: MemoryState): ConnectionRepository {
    async function listConnections(userId: string) {
        const connections = state.connections.filter((connection) => involvesAccount(connection, userId));
        return connections.map(({ id, ownerId, peerId, status }): Connection => {
            const isOwner = ownerId === userId;
            const peer = getMemoryAccount(state, isOwner ? peerId : ownerId).account;
            const inviteDirection = isOwner ? 'sent' : 'received';
            return { id, peerId: peer.userId, displayName: peer.displayName, status, inviteDirection };
        });
    }

    return {
        listConnections,
        lockConnection: async (userId, peerId) =>
            (await listConnections(userId)).find((connection) => connection.peerId === peerId) ?? null,
        async insertInvitation(id, ownerId, peerId) {
            state.connections.push({ id, ownerId, peerId, status: 'pending' });
        },
        async acceptInvitation(id) {
            state.connections = state.connections.map((connection) =>
                connection.id === id ? { ...connection, status: 'accepted' } : connection
            );
        },
        async deleteConnection(id) {
            state.connections = state.connections.filter((connection) => connection.id !== id);
            state.shares = state.shares.filter((share) => share.connectionId !== id);
        }
    };
}

export function createShareRepository(state: MemoryState): ShareRepository {
    const listOtherShares = (excludedId: string) => state.shares.filter((share) => share.id !== excludedId);
    return {
        listShares: async (userId) => state.shares.filter((share) => involvesAccount(share, userId)),
        findShare: async (id) => state.shares.find((share) => share.id === id) ?? null,
        async countSentBytes(ownerId, excludedId) {
            const sentShares = listOtherShares(excludedId).filter((share) => share.ownerId === ownerId);
            return sumBy(sentShares, (share) => Buffer.byteLength(share.payloadJson));
        },
        async saveShare(share) {
            state.shares = sortBy([...listOtherShares(share.id), share], 'id');
        },
        async deleteShare(id) {
            state.shares = listOtherShares(id);
        }
    };
}
