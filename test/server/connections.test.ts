import times from 'lodash/times';

import { createRelationships, invitePeer, listConnections, listShares, putShare } from './support/createRelationships';
import { backends, setUpApi } from './support/setUpApi';

describe.each(backends)('connections on %s', (backend) => {
    const buildApi = setUpApi(backend);
    const createUsers = async () => createRelationships(await buildApi());

    it.each([
        ['owner', ['Pending: pending, sent', 'Recipient: accepted, sent']],
        ['recipient', ['Owner: accepted, received']],
        ['pendingPeer', ['Owner: pending, received']],
        ['removedPeer', []],
        ['stranger', []]
    ] as const)('lists for the %s: %j', async (role, expectedEntries) => {
        const connections = await listConnections((await createUsers())[role]);

        const entries = connections.map((entry) => `${entry.displayName}: ${entry.status}, ${entry.inviteDirection}`);
        expect(entries.sort()).toEqual(expectedEntries);
    });

    it.each([
        ['owner', { code: 'own_invite_code' }],
        ['recipient', { status: 'accepted' }],
        ['pendingPeer', { status: 'accepted' }],
        ['removedPeer', { status: 'pending', inviteDirection: 'sent' }],
        ['stranger', { status: 'pending', inviteDirection: 'sent' }]
    ] as const)('answers the %s who invites the owner with %j', async (role, expectedReply) => {
        const users = await createUsers();

        expect(await invitePeer(users[role], users.owner)).toMatchObject(expectedReply);
    });

    it.each([
        ['owner', 403],
        ['recipient', 404],
        ['pendingPeer', 200],
        ['removedPeer', 404],
        ['stranger', 404]
    ] as const)("answers the %s who accepts the pending peer's invitation with %i", async (role, expectedStatus) => {
        const users = await createUsers();

        const reply = await users[role].sendRequest('POST', '/connections/accept', {
            connectionId: users.invitationId
        });

        expect(reply.statusCode).toBe(expectedStatus);
    });

    it.each([
        ['owner', 204, 0],
        ['recipient', 204, 0],
        ['pendingPeer', 404, 1],
        ['removedPeer', 404, 1],
        ['stranger', 404, 1]
    ] as const)(
        "answers the %s who removes the recipient's connection with %i",
        async (role, status, remainingCount) => {
            const users = await createUsers();

            const reply = await users[role].sendRequest('DELETE', `/connections/${users.connectionId}`);

            expect(reply.statusCode).toBe(status);
            expect(await listConnections(users.recipient)).toHaveLength(remainingCount);
        }
    );

    it('does not let a removed peer accept the old connection again', async () => {
        const { removedPeer, removedConnectionId: connectionId } = await createUsers();

        expect((await removedPeer.sendRequest('POST', '/connections/accept', { connectionId })).statusCode).toBe(404);
    });

    it('reports an unknown invite code', async () => {
        const { owner } = await createUsers();

        expect(await invitePeer(owner, { inviteCode: '00000000' })).toMatchObject({ code: 'unknown_invite_code' });
    });

    it('ignores letter case and spaces in an invite code', async () => {
        const { owner, stranger } = await createUsers();
        const inviteCode = ` ${stranger.inviteCode.slice(0, 4)} ${stranger.inviteCode.slice(4)} `.toLowerCase();

        expect(await invitePeer(owner, { inviteCode })).toMatchObject({ displayName: 'Stranger' });
    });

    it('keeps one pending invitation when it is repeated', async () => {
        const { owner, pendingPeer } = await createUsers();

        await invitePeer(owner, pendingPeer);

        expect(await listConnections(pendingPeer)).toMatchObject([{ status: 'pending' }]);
    });

    it('connects two people who invite each other at the same time', async () => {
        const { owner, stranger } = await createUsers();

        await Promise.all([invitePeer(owner, stranger), invitePeer(stranger, owner)]);

        expect(await listConnections(stranger)).toMatchObject([{ status: 'accepted' }]);
    });

    it('refuses the twenty-first invitation in an hour', async () => {
        const { owner, stranger } = await createUsers();
        await Promise.all(times(20, () => invitePeer(stranger, { inviteCode: '00000000' })));

        expect(await invitePeer(stranger, owner)).toMatchObject({ code: 'rate_limited' });
    });

    it('revokes shares both ways with the connection', async () => {
        const { owner, recipient, connectionId } = await createUsers();
        await putShare(recipient, owner);

        await recipient.sendRequest('DELETE', `/connections/${connectionId}`);

        expect(await listShares(owner)).toEqual({ receivedShares: [], sentShares: [] });
    });

    it('removes connections and shares with the account', async () => {
        const { owner, recipient } = await createUsers();
        await putShare(recipient, owner);

        await owner.sendRequest('POST', '/auth/delete-account');

        expect(await listConnections(recipient)).toEqual([]);
        expect(await listShares(recipient)).toEqual({ receivedShares: [], sentShares: [] });
    });
});
