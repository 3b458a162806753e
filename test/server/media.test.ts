import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { removeExpiredData } from '../../server/postgres/removeExpiredData';

import { backends, buildPushedRecord, setUpApi, setUpPostgres } from './support/setUpApi';

const KEY = `${randomUUID()}.png`;
const OTHER_KEY = `${randomUUID()}.jpg`;
const WEEK_MS = 604_800_000;

describe.each(backends)('media on %s', (backend) => {
    const buildApi = setUpApi(backend);

    it('returns the uploaded bytes', async () => {
        const owner = await (await buildApi()).signIn();
        await owner.uploadFile(KEY, Buffer.from([0, 255, 128]));

        expect([...(await owner.sendRequest('GET', `/media/${KEY}`)).rawPayload]).toEqual([0, 255, 128]);
    });

    it('keeps the first content of a key', async () => {
        const owner = await (await buildApi()).signIn();
        await owner.uploadFile(KEY, 'first');

        await owner.uploadFile(KEY, 'second');

        expect((await owner.sendRequest('GET', `/media/${KEY}`)).body).toBe('first');
    });

    it('answers 404 for the key of another account', async () => {
        const api = await buildApi();
        await (await api.signIn('Owner')).uploadFile(KEY, 'image');

        expect((await (await api.signIn('Stranger')).sendRequest('GET', `/media/${KEY}`)).statusCode).toBe(404);
    });

    it('refuses and discards the file that would exceed the storage limit', async () => {
        const owner = await (await buildApi({ storageLimitBytes: 8 })).signIn();
        await owner.uploadFile(KEY, '12345');

        expect((await owner.uploadFile(OTHER_KEY, '12345')).json()).toMatchObject({ code: 'storage_full' });
        expect((await owner.sendRequest('GET', `/media/${OTHER_KEY}`)).statusCode).toBe(404);
    });

    it('charges a repeated upload once', async () => {
        const owner = await (await buildApi({ storageLimitBytes: 10 })).signIn();
        await Promise.all([owner.uploadFile(KEY, '12345'), owner.uploadFile(KEY, '12345')]);

        expect((await owner.uploadFile(OTHER_KEY, '12345')).statusCode).toBe(200);
    });
});

describe('media on disk', () => {
    const { getPostgres, buildPostgresApi } = setUpPostgres();

    async function uploadUnreferencedFile() {
        const api = await buildPostgresApi();
        const owner = await api.signIn();
        await owner.uploadFile(KEY, '12345');
        return {
            api,
            owner,
            runCleanup: (time: number) => removeExpiredData(getPostgres().database, api.context.mediaStore, time),
            getFileStatus: async () => (await owner.sendRequest('GET', `/media/${KEY}`)).statusCode
        };
    }

    it('leaves no file when an upload is aborted', async () => {
        const { context } = await buildPostgresApi();
        const userId = randomUUID();
        function* generateBrokenContent() {
            yield 'half';
            throw new Error('aborted');
        }

        const upload = context.mediaStore.writeFile(userId, KEY, Readable.from(generateBrokenContent()));

        await expect(upload).rejects.toThrow('aborted');
        expect(await readdir(path.join(getPostgres().storage.mediaDirectory, userId))).toEqual([]);
    });

    it('removes a file that no record has named for a week, and frees its space', async () => {
        const { api, runCleanup, getFileStatus } = await uploadUnreferencedFile();

        await runCleanup(0);
        await runCleanup(WEEK_MS);

        expect(await getFileStatus()).toBe(404);
        expect(await api.context.repositories.accounts.findByEmail('owner@example.com')).toMatchObject({
            storedBytes: 0
        });
    });

    it('keeps an unreferenced file for less than a week', async () => {
        const { runCleanup, getFileStatus } = await uploadUnreferencedFile();

        await runCleanup(0);
        await runCleanup(WEEK_MS - 1);

        expect(await getFileStatus()).toBe(200);
    });

    it('keeps a file that a record names again', async () => {
        const { owner, runCleanup, getFileStatus } = await uploadUnreferencedFile();
        await runCleanup(0);
        await owner.pushRecords([buildPushedRecord({ data: { thumbKey: KEY } })]);

        await runCleanup(WEEK_MS);

        expect(await getFileStatus()).toBe(200);
    });
});
