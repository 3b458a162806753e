import type { TaskControl } from '@/services/backup/ProgressTracker';
import { openBackup } from '@/services/backup/openBackup';
import { previewRestore, restoreBackup } from '@/services/backup/restoreBackup';
import { writeBackup } from '@/services/backup/writeBackup';
import { createMediaLibrary } from '@/services/sync/media/MediaLibrary';

import { createMemoryDocument } from '../../dev/node/createMemoryDocument';

import { createRecordAccess } from './createRecordAccess';
import { createTestPlatform } from './createTestPlatform';
import { openTestDatabase, type TestRecords } from './openTestDatabase';

const idleControl: TaskControl = { signal: new AbortController().signal, onProgress: () => undefined };

/** A signed-out device that exports to memory and restores from it. */
export async function createBackupDevice(records: TestRecords = {}) {
    const platform = createTestPlatform();
    const database = await openTestDatabase(records, platform);
    const context = { database, fileStore: platform.fileStore, media: createMediaLibrary(platform, jest.fn()) };
    const openZip = (zip: Uint8Array) => openBackup(createMemoryDocument('backup.zip', zip));
    return {
        ...createRecordAccess(database),
        platform,
        database,
        exportZip: async (control = idleControl) => {
            const chunks: Uint8Array[] = [];
            const summary = await writeBackup({ database, platform }, (chunk) => chunks.push(chunk), control);
            return { ...summary, zip: new Uint8Array(Buffer.concat(chunks)) };
        },
        previewZip: async (zip: Uint8Array) => previewRestore(context, await openZip(zip), idleControl),
        restoreZip: async (zip: Uint8Array, revivesDeleted = false, control = idleControl) =>
            restoreBackup(context, await openZip(zip), { revivesDeleted }, control)
    };
}

export type BackupDevice = Awaited<ReturnType<typeof createBackupDevice>>;

export async function exportRecords(records: TestRecords): Promise<Uint8Array> {
    return (await (await createBackupDevice(records)).exportZip()).zip;
}
