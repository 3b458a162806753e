import type { Database, Orm } from '@/database/Database';
import { countBackupRecords, listBackupRecords } from '@/database/backup/exportRepository';
import { migrations } from '@/database/migrations/migrations';
import { listRecordMediaKeys } from '@/database/sync/mediaTransferRepository';
import { createZipWriter, type ZipWriter } from '@/domain/backup/ZipWriter';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { FileStore } from '@/platform/files/FileStore';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, backupPaths, type Manifest } from '@/schemas/backup/backupFile';
import { takeWithinByteBudget } from '@protocol/sync';

import { createProgressTracker, type ProgressTracker, STEPS_PER_FILE, type TaskControl } from './ProgressTracker';
import { writeReadableCopies } from './writeReadableCopies';

export interface ExportSource {
    database: Database;
    platform: Pick<PlatformServices, 'clock' | 'fileStore'>;
}

export interface ExportSummary {
    /** Excludes tombstones. */
    itemCount: number;
    mediaCount: number;
    /** Files that a record names but that have not reached this device. */
    missingMediaCount: number;
}

/** Returns the number of records written, without tombstones. */
async function writeRecordPages(orm: Orm, zip: ZipWriter, trackProgress: ProgressTracker): Promise<number> {
    let itemCount = 0;
    let records = await listBackupRecords(orm);
    for (let pageNumber = 1; records.length > 0; pageNumber++) {
        const lines = records.map((record) => JSON.stringify(record));
        const { length } = takeWithinByteBudget(lines.map((line) => ({ byteCount: line.length })));
        const path = `${backupPaths.records}${String(pageNumber).padStart(5, '0')}.json`;
        zip.addText(path, `[\n${lines.slice(0, length).join(',\n')}\n]\n`);
        itemCount += records.slice(0, length).filter((record) => record.data !== null).length;
        await trackProgress(length);
        records = await listBackupRecords(orm, records[length - 1]);
    }
    return itemCount;
}

/** Returns the number of files written. */
async function writeMedia(
    fileStore: FileStore,
    keys: Set<string>,
    zip: ZipWriter,
    trackProgress: ProgressTracker
): Promise<number> {
    let mediaCount = 0;
    for (const key of keys) {
        const bytes = await fileStore.readFile(key);
        if (bytes) {
            zip.addFile(backupPaths.media + key, bytes, key.endsWith('.json') ? 'deflated' : 'stored');
            mediaCount += 1;
        }
        await trackProgress(STEPS_PER_FILE);
    }
    return mediaCount;
}

/** Streams a zip of everything on the device to `writeChunk`, holding one media file in memory at a time. */
export function writeBackup(
    { database, platform: { clock, fileStore } }: ExportSource,
    writeChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
    control: TaskControl
): Promise<ExportSummary> {
    // One query from start to end, so that neither sync nor file cleanup changes anything between two entries.
    return database.runQuery(async (orm) => {
        const exportTime = clock.getCurrentTime();
        const recordCount = await countBackupRecords(orm);
        const mediaKeys = await listRecordMediaKeys(orm);
        const trackProgress = createProgressTracker(control, recordCount + mediaKeys.size * STEPS_PER_FILE);
        const zip = createZipWriter(writeChunk);

        await writeReadableCopies(orm, zip, exportTime, trackProgress);
        const itemCount = await writeRecordPages(orm, zip, trackProgress);
        const mediaCount = await writeMedia(fileStore, mediaKeys, zip, trackProgress);
        const manifest: Manifest = {
            format: BACKUP_FORMAT,
            formatVersion: BACKUP_FORMAT_VERSION,
            databaseVersion: migrations.length,
            exportedAt: new Date(exportTime).toISOString(),
            recordCount,
            mediaCount
        };
        zip.addText(backupPaths.manifest, JSON.stringify(manifest, null, 4));
        zip.endArchive();
        return { itemCount, mediaCount, missingMediaCount: mediaKeys.size - mediaCount };
    });
}
