import compact from 'lodash/compact';
import range from 'lodash/range';

import { DAY_MS, SECOND_MS } from '@/constants/time';
import { deriveId } from '@/domain/records/deriveId';
import { removeUnreferencedFiles } from '@/services/sync/media/mediaTransfers';

import { createRandom } from '../../../../dev/data/createRandom';
import { createTestPlatform, type TestPlatform } from '../../../support/createTestPlatform';
import { API_ORIGIN } from '../../../support/createTestServer';
import { startTestDevice, syncDevices, type TestDevice } from '../../../support/startTestDevice';

import { createFaultyNetwork } from './createFaultyNetwork';
import { createRestorableServer } from './createRestorableServer';
import { createSimulatedUser } from './createSimulatedUser';

const DEVICE_COUNT = 3;
const STEP_COUNT = 60;

interface Participant {
    device: TestDevice;
    clock: { offsetMs: number };
    saveOpenEditor?: () => Promise<unknown>;
}

async function startDeviceWithoutSharing(platform: TestPlatform): Promise<TestDevice> {
    const device = await startTestDevice(platform);
    device.stopSharing();
    return device;
}

async function readDeviceState({ listRecords }: TestDevice) {
    return {
        notes: await listRecords('note'),
        diaryEntries: await listRecords('diaryEntry'),
        dayPages: await listRecords('dayPage'),
        inkConflicts: await listRecords('inkConflict'),
        tasks: await listRecords('task')
    };
}

/** Returns every text outside the trash, and every ink key that has both a record and its file. */
async function listAvailableContent(device: TestDevice): Promise<string[]> {
    const { notes, diaryEntries, dayPages, inkConflicts } = await readDeviceState(device);
    const storedKeys = await device.platform.fileStore.listKeys();
    const inkKeys = compact([...dayPages, ...inkConflicts].map((record) => record.inkFileKey));
    return [
        ...notes.filter((note) => note.trashedAt === null).map((note) => note.body),
        ...[...diaryEntries, ...dayPages].map((record) => record.text),
        ...inkKeys.filter((key) => storedKeys.includes(key))
    ];
}

/** Runs random edits and faults on three devices, then lets them sync undisturbed. `setupSql` runs on each. */
export async function runSimulation(seed: number, setupSql = '') {
    const random = createRandom(seed * 7919);
    const server = await createRestorableServer();
    const network = createFaultyNetwork(server.httpAdapter, random);
    const user = createSimulatedUser(random);
    let currentTime = Date.parse('2027-01-14T09:00:00Z');
    let idCount = 0;

    async function createParticipant(): Promise<Participant> {
        const clock = { offsetMs: 0 };
        const platform = await server.createSignedInDevice('Owner', createTestPlatform());
        platform.clock.getCurrentTime = () => currentTime + clock.offsetMs;
        platform.generateId = () => deriveId(String(seed), String(idCount++));
        const participant = { clock, device: await startDeviceWithoutSharing(platform) };
        const adapter = network.createAdapter(() => user.editContent(participant.device));
        platform.network.addHost(API_ORIGIN, adapter);
        await platform.sqlConnection.executeScript(setupSql);
        return participant;
    }

    async function toggleEditor(participant: Participant) {
        const { saveOpenEditor, device } = participant;
        await saveOpenEditor?.();
        participant.saveOpenEditor = saveOpenEditor ? undefined : await user.openRandomEditor(device);
    }

    async function restartDevice(participant: Participant) {
        const { platform, stopDevice } = participant.device;
        stopDevice();
        participant.saveOpenEditor = undefined;
        // Offline, because an edit during a request would otherwise go to the stopped app.
        platform.network.setOnline(false);
        participant.device = await startDeviceWithoutSharing(platform);
        const { database, sync } = participant.device;
        await removeUnreferencedFiles({ database, fileStore: platform.fileStore, media: sync.media });
        platform.network.setOnline(true);
        await sync.jobQueue.waitUntilIdle();
    }

    const weightedSteps: [number, (participant: Participant) => unknown][] = [
        [10, ({ device }) => device.syncNow()],
        [8, ({ device }) => user.editContent(device)],
        [3, toggleEditor],
        [2, ({ device }) => user.removeNote(device)],
        [2, ({ device }) => user.editTask(device)],
        [2, network.deliverHeldRequest],
        [1, restartDevice],
        [1, ({ clock }) => (clock.offsetMs = random.pickInteger(-DAY_MS, DAY_MS))],
        [1, server.createBackup],
        [1, server.restoreBackup]
    ];
    const steps = weightedSteps.flatMap(([weight, step]) => range(weight).map(() => step));

    const participants: Participant[] = [];
    while (participants.length < DEVICE_COUNT) {
        participants.push(await createParticipant());
    }
    server.createBackup();
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
        currentTime += random.pickInteger(0, 2) * SECOND_MS;
        await random.pickItem(steps)(random.pickItem(participants));
    }

    network.endFaults();
    const devices = participants.map((participant) => participant.device);
    await syncDevices(...devices, ...devices, ...devices);
    const contentByDevice = await Promise.all(devices.map(listAvailableContent));
    const result = {
        deviceStates: await Promise.all(devices.map(readDeviceState)),
        waitingCounts: await Promise.all(devices.map(async (device) => (await device.countBacklog()).waitingCount)),
        lostContent: [...user.expectedContent].filter((item) =>
            contentByDevice.some((content) => !content.includes(item))
        )
    };
    for (const { stopDevice, platform } of devices) {
        stopDevice();
        platform.sqlConnection.closeConnection();
    }
    return result;
}
