import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';
import range from 'lodash/range';

import { BackupError } from '@/domain/backup/BackupError';
import { createZipWriter } from '@/domain/backup/ZipWriter';
import { listZipEntries } from '@/domain/backup/zipReader';

import { createMemoryDocument } from '../../../dev/node/createMemoryDocument';
import { createBackupDevice } from '../../support/backupSupport';
import { buildPhoto } from '../../support/logBuilders';
import { buildNote } from '../../support/noteBuilders';

const PHOTO_KEYS = ['11111111-1111-4111-8111-111111111111.jpg', '22222222-2222-4222-8222-222222222222.jpg'];
const PAGE_PATH = 'records/00001.json';

let zip: Uint8Array;

beforeAll(async () => {
    const logEntry = PHOTO_KEYS.map((photoKey) => buildPhoto({ photoKey }));
    const device = await createBackupDevice({ note: [buildNote({ body: 'milk' })], logEntry });
    await Promise.all(PHOTO_KEYS.map((key) => device.platform.fileStore.writeFile(key, strToU8('pixels'))));
    ({ zip } = await device.exportZip());
});

function editEntry(path: string, pattern: string | RegExp, replacement: string): Uint8Array {
    const files = unzipSync(zip);
    return zipSync({
        ...files,
        [path]: strToU8(strFromU8(files[path] ?? new Uint8Array()).replace(pattern, replacement))
    });
}

function flipByte(offset: number): Uint8Array {
    return zip.map((byte, index) => (index === offset ? byte ^ 0xff : byte));
}

describe('a file that cannot be restored', () => {
    it.each([
        ['an empty file', 'notBackup', () => new Uint8Array()],
        ['a text file', 'notBackup', () => strToU8('Dear diary')],
        ['another zip', 'notBackup', () => zipSync({ 'a.txt': strToU8('a') })],
        ["another app's manifest", 'notBackup', () => zipSync({ 'manifest.json': strToU8('{"name":"a"}') })],
        ['a newer format', 'newer', () => editEntry('manifest.json', '"formatVersion": 1', '"formatVersion": 2')],
        [
            'a newer database',
            'newer',
            () => editEntry('manifest.json', /"databaseVersion": \d+/, '"databaseVersion": 999')
        ],
        ['a truncated zip', 'damaged', () => zip.subarray(0, zip.length - 100)],
        ['a changed byte in the last photo', 'damaged', () => flipByte(Buffer.from(zip).lastIndexOf('pixels'))],
        ['a missing page', 'damaged', () => zipSync(omit(unzipSync(zip), [PAGE_PATH]))],
        ['a missing photo', 'damaged', () => zipSync(omit(unzipSync(zip), [`media/${PHOTO_KEYS[0]}`]))],
        ['invalid JSON', 'damaged', () => editEntry(PAGE_PATH, '[', '')],
        ['an invalid record', 'damaged', () => editEntry(PAGE_PATH, '"body":"milk"', '"body":7')]
    ])('%s is reported as %s and changes nothing', async (_description, problem, buildFile) => {
        const device = await createBackupDevice();

        await expect(device.restoreZip(buildFile())).rejects.toMatchObject({ problem });
        expect(await device.listNoteBodies()).toEqual([]);
        expect(await device.platform.fileStore.listKeys()).toEqual([]);
    });

    it('is either refused with a reason or read in full, whichever byte is changed', async () => {
        const device = await createBackupDevice();
        const outcomes = new Set<unknown>();

        for (const offset of range(0, zip.length, 7)) {
            const preview = device.previewZip(flipByte(offset)).then(({ added }) => added);
            outcomes.add(await preview.catch((error: unknown) => (error instanceof BackupError ? 'refused' : error)));
        }

        expect(outcomes).toEqual(new Set([3, 'refused']));
    });
});

describe('entry names', () => {
    it('never become paths unless they are media keys', async () => {
        const device = await createBackupDevice();
        const content = strToU8('x');
        const files = {
            ...unzipSync(zip),
            'media/../../SQLite/fernday.db': content,
            [`media/../${PHOTO_KEYS[0]}`]: content
        };

        await device.restoreZip(zipSync(files));

        expect((await device.platform.fileStore.listKeys()).sort()).toEqual(PHOTO_KEYS);
    });

    it.each([
        ['inside a directory', (path: string) => `fernday-2027-01-14/${path}`],
        ['with backslashes', (path: string) => path.replaceAll('/', '\\')]
    ])('can be zipped again %s', async (_description, renamePath) => {
        const device = await createBackupDevice();
        const files = { ...unzipSync(zip), 'records/.DS_Store': strToU8('x') };

        await device.restoreZip(zipSync(mapKeys(files, (_content, path) => renamePath(path))));

        expect(await device.listNoteBodies()).toEqual(['milk']);
    });
});

describe('Zip64', () => {
    it('holds more than 65,535 entries', async () => {
        const chunks: Uint8Array[] = [];
        const writer = createZipWriter((chunk) => chunks.push(chunk));
        range(66_000).forEach((index) => writer.addFile(String(index), new Uint8Array(1), 'stored'));
        writer.endArchive();

        expect(await listZipEntries(createMemoryDocument('large.zip', Buffer.concat(chunks)))).toHaveLength(66_000);
    });
});
