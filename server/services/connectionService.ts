import { randomUUID } from 'node:crypto';

import type { Connection } from '../../protocol/sharing';
import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';

import { enforceRateLimit } from './enforceRateLimit';

/** Returns the existing connection if there is one. Inviting someone whose invitation is pending accepts it. */
export async function invitePeer(context: ServerContext, userId: string, inviteCode: string): Promise<Connection> {
    await enforceRateLimit(context, 'invitationsPerAccount', userId);
    const unknownCodeError = new RequestError('unknown_invite_code', `No account has inviteCode ${inviteCode}`);
    const peer = await context.repositories.accounts.findByInviteCode(inviteCode);
    if (!peer) {
        throw unknownCodeError;
    }
    if (peer.userId === userId) {
        throw new RequestError('own_invite_code', `inviteCode ${inviteCode} belongs to the calling account`);
    }
    return context.repositories.runTransaction<Connection>(async ({ accounts, connections }) => {
        // Locking in id order serializes two accounts that invite each other, without a deadlock.
        for (const accountId of [userId, peer.userId].sort()) {
            if (!(await accounts.lockAccount(accountId))) {
                throw unknownCodeError;
            }
        }
        const connection = await connections.lockConnection(userId, peer.userId);
        if (!connection) {
            const id = randomUUID();
            await connections.insertInvitation(id, userId, peer.userId);
            return {
                id,
                peerId: peer.userId,
                displayName: peer.displayName,
                status: 'pending',
                inviteDirection: 'sent'
            };
        }
        if (connection.inviteDirection === 'sent') {
            return connection;
        }
        await connections.acceptInvitation(connection.id);
        return { ...connection, status: 'accepted' };
    });
}

async function getOwnConnection({ repositories }: ServerContext, userId: string, id: string): Promise<Connection> {
    const connections = await repositories.connections.listConnections(userId);
    const connection = connections.find((candidate) => candidate.id === id);
    if (!connection) {
        throw new RequestError('not_found', `The calling account has no connection ${id}`);
    }
    return connection;
}

export async function acceptInvitation(context: ServerContext, userId: string, id: string): Promise<Connection> {
    const connection = await getOwnConnection(context, userId, id);
    if (connection.inviteDirection === 'sent') {
        throw new RequestError('forbidden', `Only the invited account can accept connection ${id}`);
    }
    await context.repositories.connections.acceptInvitation(id);
    return { ...connection, status: 'accepted' };
}

export async function removeConnection(context: ServerContext, userId: string, id: string): Promise<void> {
    await getOwnConnection(context, userId, id);
    await context.repositories.connections.deleteConnection(id);
}
