import { strFromU8 } from 'fflate';
import minBy from 'lodash/minBy';
import { z } from 'zod';

import { migrations } from '@/database/migrations/migrations';
import { parseRecordData } from '@/database/records/localVersions';
import { BackupError } from '@/domain/backup/BackupError';
import { listZipEntries, readZipEntry, type ZipEntry, type ZipSource } from '@/domain/backup/zipReader';
import {
    BACKUP_FORMAT_VERSION,
    backupPaths,
    type BackupRecord,
    backupRecordSchema,
    type Manifest,
    manifestHeaderSchema,
    manifestSchema
} from '@/schemas/backup/backupFile';
import { isMediaKey, MAX_MEDIA_BYTES } from '@protocol/media';
import { formatRecordKey } from '@protocol/sync';

const recordPageSchema = z.array(backupRecordSchema);

/** An opened backup. Each reader verifies what it returns, and throws a `BackupError` otherwise. */
export interface Backup {
    manifest: Manifest;
    pageReaders: (() => Promise<BackupRecord[]>)[];
    mediaFiles: { key: string; readFile: () => Promise<Uint8Array<ArrayBuffer>> }[];
}

async function readJsonEntry<Value>(source: ZipSource, entry: ZipEntry, schema: z.ZodType<Value>): Promise<Value> {
    const bytes = await readZipEntry(source, entry);
    try {
        return schema.parse(JSON.parse(strFromU8(bytes)));
    } catch (cause) {
        throw new BackupError('damaged', `${entry.path} is not JSON of the expected shape`, { cause });
    }
}

async function readManifest(source: ZipSource, entry: ZipEntry): Promise<Manifest> {
    const header = manifestHeaderSchema.safeParse(await readJsonEntry(source, entry, z.unknown())).data;
    if (!header) {
        throw new BackupError('notBackup', `${entry.path} belongs to another format`);
    }
    const { formatVersion, databaseVersion } = header;
    if (formatVersion > BACKUP_FORMAT_VERSION || databaseVersion > migrations.length) {
        throw new BackupError('newer', `formatVersion is ${formatVersion} and databaseVersion is ${databaseVersion}`);
    }
    return readJsonEntry(source, entry, manifestSchema);
}

async function readRecordPage(source: ZipSource, entry: ZipEntry): Promise<BackupRecord[]> {
    const records = await readJsonEntry(source, entry, recordPageSchema);
    const invalidRecord = records.find(
        (record) => record.data && !record.unreadable && !parseRecordData(record, record.data)
    );
    if (invalidRecord) {
        throw new BackupError(
            'damaged',
            `${formatRecordKey(invalidRecord)} in ${entry.path} does not match its schema`
        );
    }
    return records;
}

/** Reads the directory and manifest of a backup. Throws a `BackupError` for any other file. */
export async function openBackup(source: ZipSource): Promise<Backup> {
    const entries = await listZipEntries(source);
    // A backup that was unpacked and zipped again has everything inside one directory.
    const manifestEntries = entries.filter(({ path }) => path.split('/').at(-1) === backupPaths.manifest);
    const manifestEntry = minBy(manifestEntries, ({ path }) => path.length);
    if (!manifestEntry) {
        throw new BackupError('notBackup', `The zip has no ${backupPaths.manifest}`);
    }
    const manifest = await readManifest(source, manifestEntry);
    const rootPath = manifestEntry.path.slice(0, -backupPaths.manifest.length);
    const listDirectory = (directory: string) =>
        entries
            .filter(({ path }) => path.startsWith(rootPath + directory))
            .map((entry) => ({ ...entry, name: entry.path.slice((rootPath + directory).length) }));

    const pageEntries = listDirectory(backupPaths.records).filter(({ name }) => /^\d+\.json$/.test(name));
    // Only a valid key is ever used as a file name, so no entry can reach outside the media directory.
    const mediaEntries = listDirectory(backupPaths.media).filter(
        ({ name, byteCount }) => isMediaKey(name) && byteCount <= MAX_MEDIA_BYTES
    );
    if (mediaEntries.length !== manifest.mediaCount) {
        throw new BackupError('damaged', `Found ${mediaEntries.length} of ${manifest.mediaCount} media files`);
    }
    return {
        manifest,
        pageReaders: pageEntries.map((entry) => () => readRecordPage(source, entry)),
        mediaFiles: mediaEntries.map((entry) => ({ key: entry.name, readFile: () => readZipEntry(source, entry) }))
    };
}
