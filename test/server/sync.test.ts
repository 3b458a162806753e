import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import range from 'lodash/range';
import times from 'lodash/times';

import { backends, buildPushedRecord, setUpApi } from './support/setUpApi';

describe.each(backends)('push and pull on %s', (backend) => {
    const buildApi = setUpApi(backend);
    const signIn = async () => (await buildApi()).signIn();

    it('returns a pushed record unchanged, with U+0000 and a lone surrogate in its text', async () => {
        const owner = await signIn();
        const { baseVersion, ...record } = buildPushedRecord({ data: { body: 'a\u0000b\ud800\\u0000"' } });

        await owner.pushRecords([{ ...record, baseVersion }]);

        expect((await owner.pullRecords()).records).toEqual([{ ...record, version: 1 }]);
    });

    it('answers a stale baseVersion with 409 and the stored record, and accepts the rest', async () => {
        const owner = await signIn();
        const [record, otherRecord] = [buildPushedRecord(), buildPushedRecord()];
        await owner.pushRecords([record]);

        const records = [{ ...record, data: { body: 'tea' } }, otherRecord];
        const reply = await owner.sendRequest('POST', '/sync/push', { checkpoint: null, records });

        expect(reply.statusCode).toBe(409);
        expect(reply.json()).toMatchObject({
            acceptedRecords: [{ id: otherRecord.id, version: 2 }],
            conflictingRecords: [{ id: record.id, version: 1, data: { body: 'milk' } }]
        });
    });

    it('accepts exactly one of ten overlapping pushes of one record', async () => {
        const owner = await signIn();
        const id = randomUUID();

        const replies = await Promise.all(times(10, () => owner.pushRecords([buildPushedRecord({ id })])));

        expect(replies.flatMap((reply) => reply.acceptedRecords)).toHaveLength(1);
    });

    it('skips no version for a device that pulls during overlapping pushes', async () => {
        const owner = await signIn();
        const pushes = Promise.all(times(30, () => owner.pushRecords(times(5, () => buildPushedRecord()))));

        const pulledVersions: number[] = [];
        for (let cursor = 0; cursor < 150;) {
            const page = await owner.pullRecords(cursor);
            pulledVersions.push(...page.records.map((record) => record.version));
            cursor = page.cursor;
            await setImmediate();
        }
        await pushes;

        expect(pulledVersions).toEqual(range(1, 151));
    });

    it('pulls 500 records a page', async () => {
        const owner = await signIn();
        await owner.pushRecords(times(500, () => buildPushedRecord()));
        await owner.pushRecords([buildPushedRecord()]);

        expect(await owner.pullRecords()).toMatchObject({ cursor: 500, latestVersion: 501 });
    });

    it('ends a page early when its records are large', async () => {
        const owner = await signIn();
        const data = { body: 'x'.repeat(1_500_000) };
        await Promise.all(times(3, () => owner.pushRecords([buildPushedRecord({ data })])));

        expect((await owner.pullRecords()).cursor).toBe(2);
    });

    it('keeps the records of two accounts apart, even under the same id', async () => {
        const api = await buildApi();
        const [owner, stranger] = [await api.signIn('Owner'), await api.signIn('Stranger')];
        const record = buildPushedRecord();
        await owner.pushRecords([record]);

        const reply = await stranger.pushRecords([{ ...record, data: { body: 'tea' } }]);

        expect(reply.conflictingRecords).toEqual([]);
        expect((await owner.pullRecords()).records).toMatchObject([{ data: { body: 'milk' } }]);
        expect((await stranger.pullRecords()).records).toMatchObject([{ data: { body: 'tea' } }]);
    });

    it('accepts an earlier checkpoint', async () => {
        const owner = await signIn();
        const { checkpoint } = await owner.pullRecords();
        await owner.pushRecords([buildPushedRecord()]);

        expect((await owner.sendRequest('GET', `/sync/pull?checkpoint=${checkpoint}`)).statusCode).toBe(200);
    });

    it('refuses the checkpoint of another account', async () => {
        const api = await buildApi();
        const { checkpoint } = await (await api.signIn('Stranger')).pullRecords();

        const reply = await (await api.signIn('Owner')).sendRequest('POST', '/sync/push', { checkpoint, records: [] });

        expect(reply.json()).toMatchObject({ code: 'unknown_checkpoint' });
    });

    it('rejects a record above 2 MB and accepts the rest', async () => {
        const owner = await signIn();
        const largeRecord = buildPushedRecord({ data: { body: 'x'.repeat(2_100_000) } });

        expect(await owner.pushRecords([largeRecord, buildPushedRecord()])).toMatchObject({
            acceptedRecords: [{ version: 1 }],
            rejectedRecords: [{ id: largeRecord.id, code: 'too_large' }]
        });
    });

    it('rejects the record that would exceed the storage limit', async () => {
        const owner = await (await buildApi({ storageLimitBytes: 400 })).signIn();
        await owner.pushRecords([buildPushedRecord()]);

        expect((await owner.pushRecords([buildPushedRecord()])).rejectedRecords).toMatchObject([
            { code: 'storage_full' }
        ]);
    });

    it('accepts a deletion from an account that is over its storage limit', async () => {
        const api = await buildApi();
        const owner = await api.signIn();
        const record = buildPushedRecord();
        await owner.pushRecords([record]);
        api.context.storageLimitBytes = 0;

        const reply = await owner.pushRecords([{ ...record, data: null, deleted: true, baseVersion: 1 }]);

        expect(reply.acceptedRecords).toHaveLength(1);
    });
});
