import { countSyncBacklog } from '@/database/sync/syncBacklogRepository';
import { createCoreServices } from '@/services/CoreServices';
import { createSharingServices } from '@/services/sharing/SharingServices';
import { createSyncServices } from '@/services/sync/SyncServices';

import { createRecordAccess } from './createRecordAccess';
import type { TestPlatform } from './createTestPlatform';

const stopFunctions = new Set<() => void>();

afterEach(() => stopFunctions.forEach((stopDevice) => stopDevice()));

/** Runs the sync and sharing services without screens or timed triggers: the device syncs when told to. */
export async function startTestDevice(platform: TestPlatform) {
    const core = await createCoreServices(platform);
    const sync = await createSyncServices(core);
    const sharing = await createSharingServices(core, sync);
    const { database } = core;
    const stopSharing = sharing.startBackgroundWork();
    const stopQueue = sync.jobQueue.startQueue();

    function stopDevice() {
        stopSharing();
        stopQueue();
        stopFunctions.delete(stopDevice);
    }
    stopFunctions.add(stopDevice);

    async function syncNow() {
        await sync.engine.syncNow();
        await sync.jobQueue.waitUntilIdle();
    }
    await syncNow();

    return {
        ...core,
        ...createRecordAccess(database),
        platform,
        sync,
        sharing,
        syncNow,
        stopDevice,
        stopSharing,
        countBacklog: () => database.runQuery(countSyncBacklog)
    };
}

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

/** Syncs `devices` in turn. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
    for (const device of devices) {
        await device.syncNow();
    }
}
