import { AxiosError } from 'axios';

import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import { MediaTooLargeError } from '@/services/sync/media/MediaLibrary';
import { removeUnreferencedFiles } from '@/services/sync/media/mediaTransfers';

import { API_ORIGIN, type TestServer } from '../../support/createTestServer';
import { startTestDevice, syncDevices, type TestDevice } from '../../support/startTestDevice';

import { startTwoDevices } from './startTwoDevices';

const INK_BYTES = new Uint8Array([1, 2, 3]);

async function drawInk(device: TestDevice): Promise<string> {
    const { database, sync } = device;
    const inkFileKey = await sync.media.saveFile(INK_BYTES, 'json');
    const unsubscribe = database.subscribeToChanges(({ recordChanges }) => sync.media.trackChanges(recordChanges));
    await device.saveRecords('dayPage', [{ ...buildEmptyDayPage('2027-01-14'), inkFileKey }]);
    unsubscribe();
    return inkFileKey;
}

function blockMediaRequests(server: TestServer, { platform }: TestDevice) {
    platform.network.addHost(API_ORIGIN, (config) =>
        config.url?.startsWith('/media') ? Promise.reject(new AxiosError('Network Error')) : server.httpAdapter(config)
    );
}

async function listKeysAfterCleanup({ database, platform, sync }: TestDevice, currentTime = '10:00') {
    platform.clock.setClock({ currentTime });
    await removeUnreferencedFiles({ database, fileStore: platform.fileStore, media: sync.media });
    return platform.fileStore.listKeys();
}

describe('media transfers', () => {
    it('refuses a file above 20 MB', async () => {
        const { phone } = await startTwoDevices();

        await expect(phone.sync.media.saveFile(new Uint8Array(20_971_521), 'jpg')).rejects.toThrow(MediaTooLargeError);
    });

    it('syncs a record although its file cannot be uploaded', async () => {
        const { server, phone, tablet } = await startTwoDevices();
        blockMediaRequests(server, phone);
        const inkFileKey = await drawInk(phone);

        await syncDevices(phone, tablet);

        expect(await tablet.listRecords('dayPage')).toMatchObject([{ inkFileKey }]);
    });

    it('resumes a failed upload after a restart', async () => {
        const { server, phone, tablet } = await startTwoDevices();
        blockMediaRequests(server, phone);
        const key = await drawInk(phone);
        await syncDevices(phone, tablet);
        phone.stopDevice();

        await startTestDevice(server.connectDevice(phone.platform));
        await tablet.syncNow();

        expect(await tablet.sync.media.readFile(key)).toEqual(INK_BYTES);
    });

    it('tells a watcher when the file arrives', async () => {
        const { phone, tablet } = await startTwoDevices();
        const onArrival = jest.fn();
        tablet.sync.media.watchFile(await drawInk(phone), onArrival);

        await syncDevices(phone, tablet);

        expect(onArrival).toHaveBeenCalledTimes(1);
    });

    it('uploads a file again when the server is restored to between its record and its upload', async () => {
        const { server, phone, tablet } = await startTwoDevices();
        blockMediaRequests(server, phone);
        const key = await drawInk(phone);
        await phone.syncNow();
        server.createBackup();
        server.connectDevice(phone.platform);
        await phone.syncNow();

        server.restoreBackup();
        await syncDevices(phone, tablet);

        expect(await tablet.sync.media.readFile(key)).toEqual(INK_BYTES);
    });

    it('does not store the page of a captive portal as the file', async () => {
        const { server, phone, tablet } = await startTwoDevices();
        await drawInk(phone);
        tablet.platform.network.addHost(API_ORIGIN, async (config) =>
            config.url?.startsWith('/media')
                ? { config, status: 200, statusText: '', headers: { 'content-type': 'text/html' }, data: [60] }
                : server.httpAdapter(config)
        );

        await syncDevices(phone, tablet);

        expect(await tablet.platform.fileStore.listKeys()).toEqual([]);
    });

    it('downloads every file before the account is deleted', async () => {
        const { phone, tablet } = await startTwoDevices();
        const key = await drawInk(phone);
        await phone.syncNow();

        await tablet.sync.account.deleteAccount();

        expect(await tablet.sync.media.readFile(key)).toEqual(INK_BYTES);
    });
});

describe('removing unreferenced files', () => {
    it('removes superseded ink', async () => {
        const { phone } = await startTwoDevices();
        await drawInk(phone);
        const currentKey = await drawInk(phone);

        expect(await listKeysAfterCleanup(phone)).toEqual([currentKey]);
    });

    it('keeps a file that Undo can bring back', async () => {
        const { phone } = await startTwoDevices();
        const supersededKey = await drawInk(phone);
        await drawInk(phone);

        expect(await listKeysAfterCleanup(phone, '09:42')).toContain(supersededKey);
    });

    it('keeps a file whose form has not been saved', async () => {
        const { phone } = await startTwoDevices();
        const key = await phone.sync.media.saveFile(INK_BYTES, 'jpg');

        expect(await listKeysAfterCleanup(phone)).toEqual([key]);
    });

    it('keeps a file that is on screen', async () => {
        const { phone } = await startTwoDevices();
        const supersededKey = await drawInk(phone);
        phone.sync.media.watchFile(supersededKey, jest.fn());
        await drawInk(phone);

        expect(await listKeysAfterCleanup(phone)).toContain(supersededKey);
    });

    it('keeps a superseded file until it is uploaded, once a pushed record has named it', async () => {
        const { server, phone } = await startTwoDevices();
        blockMediaRequests(server, phone);
        const supersededKey = await drawInk(phone);
        await phone.syncNow();
        await drawInk(phone);
        await phone.syncNow();

        expect(await listKeysAfterCleanup(phone)).toContain(supersededKey);
    });
});
