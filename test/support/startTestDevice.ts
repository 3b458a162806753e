import { eq } from 'drizzle-orm';

import type { TestPlatform } from './createTestPlatform';

import { findRecords } from '@/database/records/recordReads';
import { deleteRecords, saveRecords } from '@/database/records/recordWrites';
import { syncStateTable } from '@/database/records/syncStateTable';
import type { RecordOf, RecordType } from '@/database/records/syncedTables';
import { countSyncBacklog } from '@/database/sync/syncBacklogRepository';
import { createCoreServices } from '@/services/CoreServices';
import { createSharingServices } from '@/services/sharing/SharingServices';
import { createSyncServices } from '@/services/sync/SyncServices';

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
        platform,
        sync,
        sharing,
        syncNow,
        stopDevice,
        countBacklog: () => database.runQuery(countSyncBacklog),
        saveRecords: <Type extends RecordType>(type: Type, records: RecordOf<Type>[]) =>
            database.runTransaction((transaction) => saveRecords(transaction, type, records)),
        deleteRecord: (type: RecordType, id: string) =>
            database.runTransaction((transaction) => deleteRecords(transaction, type, [id])),
        listRecords: <Type extends RecordType>(type: Type) =>
            database.runQuery(async (orm) => {
                const rows = await orm.select({ id: syncStateTable.id }).from(syncStateTable).where(eq(syncStateTable.type, type));
                const ids = rows.map((row) => row.id).sort();
                const records = await findRecords(orm, type, ids);
                return ids.flatMap((id): RecordOf<Type>[] => {
                    const record = records.get(id);
                    return record ? [record] : [];
                });
            })
    };
}

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

/** Syncs `devices` in turn. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
    for (const device of devices) {
        await device.syncNow();
    }
}
