import { createHash, randomBytes } from 'node:crypto';

import fc from 'fast-check';
import times from 'lodash/times';

import { recordTypes } from '@/database/records/syncedTables';
import { addDays } from '@/domain/dates/days';
import { listMediaKeys } from '@/domain/sync/mediaKeys';

import { type BackupDevice, createBackupDevice, exportRecords } from '../../support/backupSupport';
import { buildDiaryEntry, buildPhoto } from '../../support/logBuilders';
import { buildNote } from '../../support/noteBuilders';

import { recordArbitraries } from './recordArbitraries';

async function hashFiles({ platform: { fileStore } }: BackupDevice): Promise<Map<string, string>> {
    const hashes = new Map<string, string>();
    for (const key of await fileStore.listKeys()) {
        const bytes = await fileStore.readFile(key);
        hashes.set(
            key,
            createHash('sha256')
                .update(bytes ?? '')
                .digest('hex')
        );
    }
    return hashes;
}

async function readEverything(device: BackupDevice) {
    return {
        records: await Promise.all(recordTypes.map((type) => device.listRecords(type))),
        syncStates: await device.platform.sqlConnection.executeStatement(
            'SELECT * FROM sync_state ORDER BY type, id',
            []
        ),
        fileHashes: await hashFiles(device)
    };
}

async function addReferencedFiles(device: BackupDevice): Promise<void> {
    const { records } = await readEverything(device);
    for (const key of records.flat().flatMap(listMediaKeys)) {
        await device.platform.fileStore.writeFile(key, randomBytes(200));
    }
}

describe('export, then restore on a new install', () => {
    it('is lossless for every record type, with tombstones, write ids and media', async () => {
        const writeLists = recordTypes.map((type) => {
            const write = fc.record({
                type: fc.constant(type),
                record: recordArbitraries[type],
                isDeleted: fc.boolean()
            });
            return fc.array(write, { minLength: 2, maxLength: 4 });
        });
        const property = fc.asyncProperty(fc.tuple(...writeLists), async (writes) => {
            const [source, target] = [await createBackupDevice(), await createBackupDevice()];
            for (const { type, record, isDeleted } of writes.flat()) {
                await source.saveRecords(type, [record]);
                if (isDeleted) {
                    await source.deleteRecord(type, record.id);
                }
            }
            await addReferencedFiles(source);

            await target.restoreZip((await source.exportZip()).zip);

            expect(await readEverything(target)).toEqual(await readEverything(source));
        });

        await fc.assert(property, { seed: 20_270_114, numRuns: 25 });
    });

    it('brings 300 diary entries and 500 photos with equal hashes', async () => {
        const source = await createBackupDevice({
            diaryEntry: times(300, (index) => buildDiaryEntry(addDays('2026-01-01', index), { text: `Day ${index}` })),
            logEntry: times(500, () => buildPhoto())
        });
        await addReferencedFiles(source);
        const target = await createBackupDevice();

        await target.restoreZip((await source.exportZip()).zip);

        expect(await target.listRecords('diaryEntry')).toHaveLength(300);
        expect(await target.platform.fileStore.listKeys()).toHaveLength(500);
        expect(await hashFiles(target)).toEqual(await hashFiles(source));
    });

    it('brings more text than fits in one page', async () => {
        const zip = await exportRecords({ note: times(15, () => buildNote({ body: 'x'.repeat(200_000) })) });
        const target = await createBackupDevice();

        await target.restoreZip(zip);

        expect(await target.listRecords('note')).toHaveLength(15);
    });

    it('keeps a diary entry on 15 June in Chicago', async () => {
        const zip = await exportRecords({ diaryEntry: [buildDiaryEntry('2026-06-15', { text: 'Hot' })] });
        const target = await createBackupDevice();
        target.platform.clock.setClock({ timeZone: 'America/Chicago' });

        await target.restoreZip(zip);

        expect(await target.listRecords('diaryEntry')).toMatchObject([{ day: '2026-06-15' }]);
    });

    it('carries a record that came from a newer release', async () => {
        const source = await createBackupDevice({ note: [buildNote()] });
        await source.platform.sqlConnection.executeScript(
            `UPDATE sync_state SET type = 'habit', unknown_data = '{"name":"Stretch"}' WHERE type = 'note'`
        );
        const target = await createBackupDevice();

        await target.restoreZip((await source.exportZip()).zip);

        expect(await readEverything(target)).toEqual(await readEverything(source));
    });
});
