import times from 'lodash/times';

import { hashSecret } from '../../../server/services/hashSecret';
import { API_ORIGIN } from '../../support/createTestServer';
import { buildNote } from '../../support/noteBuilders';

import { startTwoDevices } from './startTwoDevices';
import { listServerRecords, note, startWithSyncedNote } from './syncedNote';

describe('status 401 with three notes waiting', () => {
    async function syncWithEndedSession() {
        const { server, phone } = await startTwoDevices();
        await phone.saveRecords(
            'note',
            times(3, () => buildNote())
        );
        await server.context.repositories.accounts.deleteSession(
            hashSecret(phone.sync.session.getActiveSession().token)
        );
        await phone.syncNow();
        return { server, phone };
    }

    it('marks the session as expired', async () => {
        const { phone } = await syncWithEndedSession();

        expect(phone.sync.session.store.getState().status).toBe('expired');
    });

    it('uploads each note once after signing in again', async () => {
        const { server, phone } = await syncWithEndedSession();

        await phone.sync.account.signIn(await server.createCredentials('Owner'), 'add');
        await phone.syncNow();

        expect(await listServerRecords(phone, 'note')).toHaveLength(3);
    });
});

describe('changing accounts', () => {
    it.each([
        { choice: 'add', expectedCount: 1 },
        { choice: 'remove', expectedCount: 0 }
    ] as const)(
        'uploads $expectedCount notes to the new account after "$choice"',
        async ({ choice, expectedCount }) => {
            const { server, phone } = await startWithSyncedNote();
            await phone.sync.account.signOut();

            await phone.sync.account.signIn(await server.createCredentials('Other'), choice);
            await phone.syncNow();

            expect(await listServerRecords(phone, 'note')).toHaveLength(expectedCount);
        }
    );

    it('deletes nothing from the account when a device is erased', async () => {
        const { server, phone } = await startWithSyncedNote();
        await phone.sync.account.eraseDevice();

        await phone.sync.account.signIn(await server.createCredentials('Owner'), 'add');
        await phone.syncNow();

        expect(await phone.listNoteBodies()).toEqual(['milk']);
    });

    it('drops a reply that arrives after the device was erased', async () => {
        const { server, phone, tablet } = await startTwoDevices();
        await tablet.saveRecords('note', [note]);
        await tablet.syncNow();
        phone.platform.network.addHost(API_ORIGIN, async (config) => {
            const response = await server.httpAdapter(config);
            server.connectDevice(phone.platform);
            await phone.sync.account.eraseDevice();
            return response;
        });

        await phone.syncNow();

        expect(await phone.listNoteBodies()).toEqual([]);
    });
});
