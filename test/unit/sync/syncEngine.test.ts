import { randomUUID } from 'node:crypto';

import { AxiosError } from 'axios';
import times from 'lodash/times';

import { saveEditedRecord } from '@/database/records/saveEditedRecord';
import { getDefaultCategoryId } from '@/domain/settings/defaultCategories';
import type { RecordData } from '@/domain/sync/RecordVersion';
import { postRecords } from '@/services/sync/api/syncApi';

import { buildEvent, buildTask } from '../../support/builders';
import { API_ORIGIN } from '../../support/createTestServer';
import { buildNote } from '../../support/noteBuilders';
import { startTestDevice, syncDevices, type TestDevice } from '../../support/startTestDevice';

import { startTwoDevices } from './startTwoDevices';
import { listServerRecords, note, startWithSyncedNote } from './syncedNote';

describe('syncing records', () => {
    it('carries more records than fit in one request', async () => {
        const { phone, tablet } = await startTwoDevices();
        await phone.saveRecords(
            'task',
            times(1200, () => buildTask())
        );

        await syncDevices(phone, tablet);

        expect(await tablet.listRecords('task')).toHaveLength(1200);
    });

    it('carries more text than fits in one request', async () => {
        const { phone, tablet } = await startTwoDevices();
        await phone.saveRecords(
            'note',
            times(12, () => buildNote({ body: '語'.repeat(200_000) }))
        );

        await syncDevices(phone, tablet);

        expect(await tablet.listRecords('note')).toHaveLength(12);
    });

    it.each(['\u0000', '\ud800'])('keeps the text on both sides of %j', async (character) => {
        const { phone, tablet } = await startTwoDevices();
        await phone.saveRecords('note', [buildNote({ body: `before${character}after` })]);

        await syncDevices(phone, tablet);

        expect(await tablet.listNoteBodies()).toEqual([expect.stringMatching(/^before.+after$/)]);
    });

    it('carries a deletion', async () => {
        const { phone, tablet } = await startWithSyncedNote();
        await phone.deleteRecord('note', note.id);

        await syncDevices(phone, tablet);

        expect(await tablet.listNoteBodies()).toEqual([]);
    });

    it('keeps both texts of a concurrent edit when one clock is ten minutes slow', async () => {
        const { phone, tablet } = await startWithSyncedNote();
        tablet.platform.clock.setClock({ currentTime: '09:31' });
        await phone.saveRecords('note', [{ ...note, body: 'milk, eggs' }]);
        await tablet.saveRecords('note', [{ ...note, body: 'milk, tea' }]);

        await syncDevices(phone, tablet, phone);

        expect(await phone.listNoteBodies()).toEqual(['milk, eggs', 'milk, tea']);
        expect(await tablet.listNoteBodies()).toEqual(['milk, eggs', 'milk, tea']);
    });

    it('keeps text that was pulled while the user was typing', async () => {
        const { phone, tablet } = await startWithSyncedNote();
        await tablet.saveRecords('note', [{ ...note, body: 'milk, tea' }]);
        await syncDevices(tablet, phone);

        await phone.database.runTransaction((transaction) =>
            saveEditedRecord(transaction, 'note', note, { ...note, body: 'milk, eggs' })
        );

        expect(await phone.listNoteBodies()).toEqual(['milk, eggs', 'milk, tea']);
    });

    it('makes no conflict copy of its own write after a lost reply', async () => {
        const { server, phone, tablet } = await startWithSyncedNote();
        await phone.saveRecords('note', [{ ...note, body: 'milk, eggs' }]);
        phone.platform.network.addHost(API_ORIGIN, async (config) => {
            await server.httpAdapter(config);
            throw new AxiosError('Network Error');
        });
        await phone.syncNow();
        server.connectDevice(phone.platform);

        await phone.saveRecords('note', [{ ...note, body: 'milk, eggs, tea' }]);
        await syncDevices(phone, tablet);

        expect(await tablet.listNoteBodies()).toEqual(['milk, eggs, tea']);
    });

    it('does not let a new device revive a deleted default category', async () => {
        const { server, phone } = await startTwoDevices();
        const categoryId = getDefaultCategoryId('task', 'work');
        await phone.deleteRecord('category', categoryId);
        await phone.syncNow();

        const laptop = await startTestDevice(await server.createSignedInDevice());

        expect((await laptop.listRecords('category')).map(({ id }) => id)).not.toContain(categoryId);
    });

    it('uploads again what a restored server lacks', async () => {
        const { server, phone } = await startTwoDevices();
        server.createBackup();
        await phone.saveRecords('note', [note]);
        await phone.syncNow();

        server.restoreBackup();
        await phone.syncNow();

        expect(await listServerRecords(phone, 'note')).toMatchObject([{ data: { body: 'milk' } }]);
    });
});

describe('a refused record', () => {
    it('is rejected without blocking the others when it exceeds the size limit', async () => {
        const { phone, tablet } = await startTwoDevices();
        const event = buildEvent({ notes: 'x'.repeat(200_000) });
        const exceptions = times(12, () => ({ originalStart: event.start, override: event }));
        await phone.saveRecords('event', [{ ...event, exceptions }]);
        await phone.saveRecords('note', [note]);

        await syncDevices(phone, tablet);

        expect(await tablet.listNoteBodies()).toEqual(['milk']);
        expect(await phone.countBacklog()).toMatchObject({ waitingCount: 0, rejectedCount: 1 });
    });

    it('is isolated from its batch when a proxy refuses the whole request', async () => {
        const { server, phone, tablet } = await startTwoDevices();
        phone.platform.network.addHost(API_ORIGIN, async (config) => {
            if (String(config.data).length > 10_000) {
                const response = { config, status: 413, statusText: '', headers: {}, data: '<html>' };
                throw new AxiosError('Too large', undefined, config, null, response);
            }
            return server.httpAdapter(config);
        });
        await phone.saveRecords('note', [note, buildNote({ body: 'x'.repeat(20_000) }), buildNote({ body: 'tea' })]);

        await syncDevices(phone, tablet);

        expect(await tablet.listNoteBodies()).toEqual(['milk', 'tea']);
    });

    it('syncs on request once the account has room again', async () => {
        const { server, phone, tablet } = await startTwoDevices();
        server.context.storageLimitBytes = 0;
        await phone.saveRecords('note', [note]);
        await phone.syncNow();

        server.context.storageLimitBytes = Infinity;
        await syncDevices(phone, tablet);

        expect(await tablet.listNoteBodies()).toEqual(['milk']);
    });
});

describe('data from a newer release', () => {
    function pushFromNewerRelease({ sync }: TestDevice, type: string, data: RecordData & { id: string }) {
        const record = {
            type,
            id: data.id,
            data,
            deleted: false,
            updatedAt: 1,
            writeIds: [randomUUID()],
            baseVersion: 0
        };
        return postRecords(sync.session.getActiveSession().api, { checkpoint: null, records: [record] });
    }

    it('keeps an unknown field through an edit', async () => {
        const { phone } = await startTwoDevices();
        await pushFromNewerRelease(phone, 'note', { ...note, emoji: '🥛' });
        await phone.syncNow();

        await phone.saveRecords('note', [{ ...note, body: 'tea' }]);
        await phone.syncNow();

        expect(await listServerRecords(phone, 'note')).toMatchObject([{ data: { body: 'tea', emoji: '🥛' } }]);
    });

    it('returns a record of an unknown type to a restored server', async () => {
        const { server, phone } = await startTwoDevices();
        server.createBackup();
        await pushFromNewerRelease(phone, 'habit', { id: randomUUID(), name: 'Stretch' });
        await phone.syncNow();

        server.restoreBackup();
        await phone.syncNow();

        expect(await listServerRecords(phone, 'habit')).toMatchObject([{ data: { name: 'Stretch' } }]);
    });

    it('is applied at start-up once the release can read it', async () => {
        const { phone } = await startWithSyncedNote();
        phone.stopDevice();
        await phone.platform.sqlConnection.executeScript(
            `UPDATE sync_state SET unknown_data = '{"pinned":true}' WHERE type = 'note'`
        );

        const upgradedPhone = await startTestDevice(phone.platform);

        expect(await upgradedPhone.listRecords('note')).toMatchObject([{ pinned: true }]);
    });
});
