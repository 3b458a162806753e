import { createPostgresRepositories } from '../../server/postgres/createPostgresRepositories';

import {
    buildShareRequest,
    connectUsers,
    createRelationships,
    getSharePath,
    listShares,
    putShare
} from './support/createRelationships';
import { backends, setUpApi, setUpPostgres } from './support/setUpApi';
import { waitForBlockedQuery } from './support/waitForBlockedQuery';

describe.each(backends)('shares on %s', (backend) => {
    const buildApi = setUpApi(backend);
    const createUsers = async () => createRelationships(await buildApi());

    it.each([
        ['owner', 0, 1],
        ['recipient', 1, 0],
        ['pendingPeer', 0, 0],
        ['removedPeer', 0, 0],
        ['stranger', 0, 0]
    ] as const)('lists for the %s %i received and %i sent', async (role, receivedCount, sentCount) => {
        const { receivedShares, sentShares } = await listShares((await createUsers())[role]);

        expect([receivedShares.length, sentShares.length]).toEqual([receivedCount, sentCount]);
    });

    it.each([
        ['owner', 403],
        ['recipient', 200],
        ['pendingPeer', 403],
        ['removedPeer', 403],
        ['stranger', 403]
    ] as const)('answers the owner who shares with the %s with %i', async (role, expectedStatus) => {
        const users = await createUsers();

        expect((await putShare(users.owner, users[role])).statusCode).toBe(expectedStatus);
    });

    it.each(['recipient', 'pendingPeer', 'removedPeer', 'stranger'] as const)(
        "does not let the %s overwrite the owner's share",
        async (role) => {
            const users = await createUsers();
            const request = buildShareRequest(users.owner, { payload: { title: 'Changed' }, updatedAt: 99 });

            const reply = await users[role].sendRequest('PUT', getSharePath(users.owner, users.recipient), request);

            expect(reply.statusCode).toBe(403);
            expect((await listShares(users.owner)).sentShares).toMatchObject([{ payload: { title: 'Dinner' } }]);
        }
    );

    it.each([
        ['owner', 204, 0],
        ['recipient', 403, 1],
        ['pendingPeer', 204, 1],
        ['removedPeer', 204, 1],
        ['stranger', 204, 1]
    ] as const)('answers the %s who deletes the share with %i and leaves %i', async (role, status, remainingCount) => {
        const users = await createUsers();

        const reply = await users[role].sendRequest('DELETE', getSharePath(users.owner, users.recipient));

        expect(reply.statusCode).toBe(status);
        expect((await listShares(users.recipient)).receivedShares).toHaveLength(remainingCount);
    });

    it('answers an older write with 409 and the stored share', async () => {
        const { owner, recipient } = await createUsers();

        const reply = await putShare(owner, recipient, { payload: { title: 'Stale' }, updatedAt: 9 });

        expect([reply.statusCode, reply.json()]).toMatchObject([409, { payload: { title: 'Dinner' }, updatedAt: 10 }]);
    });

    it('does not let an update bring back a revoked share', async () => {
        const { owner, recipient } = await createUsers();
        await owner.sendRequest('DELETE', getSharePath(owner, recipient));

        expect((await putShare(owner, recipient, { updateOnly: true })).statusCode).toBe(404);
    });

    it('does not bring back old shares when two people connect again', async () => {
        const { owner, removedPeer } = await createUsers();

        await connectUsers(owner, removedPeer);

        expect((await listShares(removedPeer)).receivedShares).toEqual([]);
    });

    it('refuses a payload above 1 MB', async () => {
        const { owner, recipient } = await createUsers();

        expect((await putShare(owner, recipient, { payload: { notes: 'x'.repeat(1_100_000) } })).statusCode).toBe(413);
    });

    it.each([
        ['Dinner', 304],
        ['Lunch', 200]
    ])('answers the ETag of "Dinner" after a write of "%s" with %i', async (title, expectedStatus) => {
        const { owner, recipient } = await createUsers();
        const { headers } = await recipient.sendRequest('GET', '/shares');
        await putShare(owner, recipient, { payload: { title } });

        const reply = await recipient.sendRequest('GET', '/shares', undefined, { 'if-none-match': headers.etag });

        expect(reply.statusCode).toBe(expectedStatus);
    });
});

describe('a share written while its connection is being removed', () => {
    const { getPostgres, buildPostgresApi } = setUpPostgres();

    it('is refused when the removal commits first', async () => {
        const { database } = getPostgres();
        const { owner, recipient, connectionId } = await createRelationships(await buildPostgresApi());

        const { pendingWrite } = await createPostgresRepositories(database).runTransaction(async ({ connections }) => {
            await connections.deleteConnection(connectionId);
            const pendingWrite = putShare(owner, recipient).then((reply) => reply.statusCode);
            await waitForBlockedQuery(database);
            return { pendingWrite };
        });

        expect(await pendingWrite).toBe(403);
        expect((await listShares(recipient)).receivedShares).toEqual([]);
    });

    it('is deleted when the write commits first', async () => {
        const { database } = getPostgres();
        const { owner, recipient, connectionId } = await createRelationships(await buildPostgresApi());
        await owner.sendRequest('DELETE', getSharePath(owner, recipient));

        // The table lock pauses the write between its check of the connection and its insert.
        const pendingStatuses = await database.runTransaction(async (transaction) => {
            await transaction.executeStatement('LOCK TABLE shares IN SHARE MODE');
            const pendingWrite = putShare(owner, recipient).then((reply) => reply.statusCode);
            await waitForBlockedQuery(database);
            const pendingRemoval = recipient
                .sendRequest('DELETE', `/connections/${connectionId}`)
                .then((reply) => reply.statusCode);
            await waitForBlockedQuery(database, 2);
            return [pendingWrite, pendingRemoval];
        });

        expect(await Promise.all(pendingStatuses)).toEqual([200, 204]);
        expect((await listShares(recipient)).receivedShares).toEqual([]);
    });
});
