import { strFromU8, unzipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import Papa from 'papaparse';

import { formatPathSegment } from '@/domain/backup/readableFormats';
import { addDays } from '@/domain/dates/days';

import { createBackupDevice, exportRecords } from '../../support/backupSupport';
import { buildEvent, buildTask } from '../../support/builders';
import { createTestServer } from '../../support/createTestServer';
import { buildDiaryEntry, buildLogEntry, buildPhoto } from '../../support/logBuilders';
import { buildFolder, buildNote } from '../../support/noteBuilders';
import type { TestRecords } from '../../support/openTestDatabase';

const buildReading = () => buildLogEntry('bloodPressure', { systolic: '120', diastolic: '80' });

function readTexts(zip: Uint8Array): Record<string, string> {
    return mapValues(unzipSync(zip), (bytes) => strFromU8(bytes));
}

async function exportCsvRows(path: string, records: TestRecords) {
    return Papa.parse<Record<string, string>>(readTexts(await exportRecords(records))[path] ?? '', { header: true })
        .data;
}

describe('the export', () => {
    it('has 240 rows for two readings a day over 120 days', async () => {
        const logEntry = times(240, (index) => ({ ...buildReading(), day: addDays('2026-01-01', index % 120) }));

        expect(await exportCsvRows('readable/log.csv', { logEntry })).toHaveLength(240);
    });

    it('gives a CSV reader the identical note', async () => {
        const rows = await exportCsvRows('readable/log.csv', {
            logEntry: [{ ...buildReading(), note: 'left arm, "dizzy"' }]
        });

        expect(rows).toMatchObject([{ systolic: '120', diastolic: '80', note: 'left arm, "dizzy"' }]);
    });

    it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'])('keeps the cell %j as text', async (note) => {
        expect(await exportCsvRows('readable/tasks.csv', { task: [buildTask({ note })] })).toMatchObject([
            { note: `'${note}` }
        ]);
    });

    it('has events as iCalendar', async () => {
        const texts = readTexts(await exportRecords({ event: [buildEvent({ title: 'Dinner' })] }));

        expect(texts['readable/events.ics']).toContain('SUMMARY:Dinner\r\n');
    });

    it('has each note as Markdown, in the directory of its folder', async () => {
        const folder = buildFolder({ name: 'Home' });
        const note = buildNote({
            id: '00000000-0000-4000-8000-0123456789ab',
            title: 'Shopping',
            body: '- milk',
            tags: ['food'],
            folderId: folder.id
        });

        const texts = readTexts(await exportRecords({ folder: [folder], note: [note] }));

        expect(texts['readable/notes/Home/Shopping 0123456789ab.md']).toBe('# Shopping\n\n- milk\n\nTags: food\n');
    });

    it('has the diary as Markdown, by year', async () => {
        const diaryEntry = [
            buildDiaryEntry('2027-01-02', { text: 'Snow', mood: 4 }),
            buildDiaryEntry('2027-01-01', { text: 'Rain' })
        ];

        const texts = readTexts(await exportRecords({ diaryEntry }));

        expect(texts['readable/diary/2027.md']).toBe('## 2027-01-01\n\nRain\n\n## 2027-01-02\n\nMood: Good\n\nSnow\n');
    });

    it('holds neither the session token nor the email address', async () => {
        const device = await createBackupDevice();
        await (await createTestServer()).createSignedInDevice('Owner', device.platform);
        const token = await device.platform.tokenStore.readToken('session');

        const content = Object.values(readTexts((await device.exportZip()).zip)).join();

        expect(content).not.toMatch(new RegExp(`${token}|owner@example.com`));
    });

    it('counts the files that have not reached the device', async () => {
        const device = await createBackupDevice({ logEntry: [buildPhoto()] });

        expect(await device.exportZip()).toMatchObject({ mediaCount: 0, missingMediaCount: 1 });
    });

    it('stops when it is cancelled', async () => {
        const controller = new AbortController();
        const device = await createBackupDevice();

        await expect(
            device.exportZip({ signal: controller.signal, onProgress: () => controller.abort() })
        ).rejects.toThrow('Cancelled');
    });
});

describe('formatPathSegment', () => {
    it.each([
        ['../../etc/passwd', 'etc passwd'],
        ['What? A: B.', 'What  A  B'],
        ['..', 'Untitled'],
        ['CON', 'CON_'],
        ['🌿'.repeat(80), '🌿'.repeat(50)]
    ])('turns %j into %j', (name, expectedSegment) => {
        expect(formatPathSegment(name)).toBe(expectedSegment);
    });
});
