import { screen, waitFor } from '@testing-library/react-native';

import { createBackupDevice, exportRecords } from '../support/backupSupport';
import { buildTask } from '../support/builders';
import { createTestServer } from '../support/createTestServer';
import { pressButton, pressControl, setSwitch } from '../support/interactions';
import { buildPhoto } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';
import { startTestDevice } from '../support/startTestDevice';

const task = buildTask({ title: 'Pay rent' });

async function pickFile(content: Uint8Array, options: Parameters<typeof renderApp>[0] = {}) {
    const { platform } = await renderApp({ ...options, path: '/settings' });
    platform.documentExchange.setPickedFile('fernday.zip', content);
    await pressButton('Restore from an export');
}

async function openTasks() {
    await pressButton('Back');
    await pressControl('tab', 'Tasks');
}

describe('Export data', () => {
    it('hands a dated zip to the share sheet', async () => {
        const { platform } = await renderApp({ path: '/settings' });

        await pressButton('Export data');
        await pressButton('Export');

        expect(await screen.findByText('Your export is ready')).toBeOnTheScreen();
        expect(platform.documentExchange.exportedFiles).toMatchObject([{ name: 'fernday-2027-01-14.zip' }]);
    });

    it('warns of a file that has not reached the device', async () => {
        await renderApp({ path: '/settings', records: { logEntry: [buildPhoto()] } });

        await pressButton('Export data');
        await pressButton('Export');

        expect(await screen.findByText(/^1 file has not reached this device/)).toBeOnTheScreen();
    });

    it('exports nothing when it is cancelled', async () => {
        const { platform } = await renderApp({ path: '/settings', records: { logEntry: [buildPhoto()] } });
        const pendingReads: ((bytes: null) => void)[] = [];
        platform.fileStore.readFile = () => new Promise((resolve) => pendingReads.push(resolve));
        await pressButton('Export data');
        await pressButton('Export');
        await waitFor(() => expect(pendingReads).toHaveLength(1));

        await pressButton('Cancel');
        pendingReads.forEach((finishRead) => finishRead(null));

        expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
        expect(platform.documentExchange.exportedFiles).toEqual([]);
    });

    it('says when the file could not be written', async () => {
        const { platform } = await renderApp({ path: '/settings' });
        platform.documentExchange.exportDocument = () => Promise.reject(new Error('No space left on device'));
        jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

        await pressButton('Export data');
        await pressButton('Export');

        expect(await screen.findByText(/^The export did not finish/)).toBeOnTheScreen();
    });
});

describe('Restore from an export', () => {
    it('shows the restored task after a preview', async () => {
        await pickFile(await exportRecords({ task: [task] }));
        await screen.findByText('New to this device');

        await pressButton('Restore');
        await pressButton('Done');
        await openTasks();

        expect(await screen.findByText('Pay rent')).toBeOnTheScreen();
    });

    it('brings back a task deleted since, on request', async () => {
        const { platform, exportZip, deleteRecord } = await createBackupDevice({ task: [task] });
        const { zip } = await exportZip();
        await deleteRecord('task', task.id);
        await pickFile(zip, { platform });

        await setSwitch('Bring back 1 deleted item', true);
        await pressButton('Restore');
        await pressButton('Done');
        await openTasks();

        expect(await screen.findByText('Pay rent')).toBeOnTheScreen();
    });

    it('syncs what it restored', async () => {
        const server = await createTestServer();
        const tablet = await startTestDevice(await server.createSignedInDevice());
        await pickFile(await exportRecords({ task: [task] }), { platform: await server.createSignedInDevice() });

        await pressButton('Restore');
        await pressButton('Done');
        await screen.findByText('Everything is synced');
        await tablet.syncNow();

        expect(await tablet.listRecords('task')).toEqual([task]);
    });

    it('explains a file that is not an export', async () => {
        await pickFile(new Uint8Array([1, 2, 3]));

        expect(await screen.findByText(/^This is not a Fernday export/)).toBeOnTheScreen();
    });

    it('explains a damaged export', async () => {
        await pickFile((await exportRecords({ task: [task] })).subarray(0, 500));

        expect(await screen.findByText(/^This file is damaged or incomplete/)).toBeOnTheScreen();
    });
});

describe('Erase data on this device', () => {
    it('leaves an empty planner', async () => {
        await renderApp({ path: '/settings', records: { task: [task] } });

        await pressButton('Erase data on this device');
        await pressButton('Erase');
        await screen.findByText('This device has been erased');
        await openTasks();

        expect(await screen.findByText('No tasks for this day')).toBeOnTheScreen();
    });

    it('warns of changes that have not synced', async () => {
        const { platform, stopDevice } = await startTestDevice(await (await createTestServer()).createSignedInDevice());
        stopDevice();
        platform.network.setOnline(false);
        await renderApp({ platform, path: '/settings', records: { task: [task] } });
        await screen.findByText('1 change waiting');

        await pressButton('Erase data on this device');

        expect(await screen.findByText(/^1 change has not synced yet and will be lost/)).toBeOnTheScreen();
    });
});
