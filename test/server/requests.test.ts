import { randomUUID } from 'node:crypto';

import times from 'lodash/times';

import { buildPushedRecord, setUpApi } from './support/setUpApi';

const ID = randomUUID();
const record = buildPushedRecord();
const JSON_HEADERS = { 'content-type': 'application/json' };
const buildPush = (...records: object[]) => ({ checkpoint: null, records });

const buildApi = setUpApi('PostgreSQL');

describe.each([
    ['POST', '/auth/sign-out'],
    ['POST', '/auth/delete-account'],
    ['PATCH', '/account'],
    ['POST', '/sync/push'],
    ['GET', '/sync/pull'],
    ['PUT', '/media/:id.png'],
    ['GET', '/media/:id.png'],
    ['GET', '/connections'],
    ['POST', '/connections/invite'],
    ['POST', '/connections/accept'],
    ['DELETE', '/connections/:id'],
    ['GET', '/shares'],
    ['PUT', '/shares/:id'],
    ['DELETE', '/shares/:id']
] as const)('%s %s', (method, route) => {
    it.each([
        ['without a token', {}],
        ['with an unknown token', { authorization: 'Bearer unknown' }]
    ])('answers 401 %s', async (_description, headers) => {
        const reply = await (await buildApi()).sendRequest(method, route.replace(':id', ID), undefined, headers);

        expect([reply.statusCode, reply.json()]).toMatchObject([401, { code: 'unauthorized' }]);
    });
});

describe('malformed input', () => {
    it.each([
        ['body/email', 'POST', '/auth/request-code', { email: 'a@example.com\r\nBcc: b@example.com' }],
        ['body/code', 'POST', '/auth/verify-code', { email: 'a@example.com', code: 12_345_678 }],
        ['body/displayName', 'PATCH', '/account', { displayName: 'a\u0000b' }],
        ['body/displayName', 'PATCH', '/account', { displayName: 'x'.repeat(51) }],
        ['not valid JSON', 'POST', '/sync/push', '{"records":'],
        ['cannot be empty', 'POST', '/sync/push', ''],
        ['body/records', 'POST', '/sync/push', buildPush(...times(501, () => record))],
        ['more than once', 'POST', '/sync/push', buildPush(record, record)],
        ['records/0/id', 'POST', '/sync/push', buildPush({ ...record, id: "1' OR 1=1" })],
        ['records/0/type', 'POST', '/sync/push', buildPush({ ...record, type: 'a\u0000' })],
        ['records/0/updatedAt', 'POST', '/sync/push', buildPush({ ...record, updatedAt: 1e30 })],
        ['records/0/writeIds', 'POST', '/sync/push', buildPush({ ...record, writeIds: [] })],
        ['deleted is true', 'POST', '/sync/push', buildPush({ ...record, deleted: true })],
        ['querystring/cursor', 'GET', '/sync/pull?cursor=1e30', undefined],
        ['querystring/checkpoint', 'GET', '/sync/pull?checkpoint=x', undefined],
        ['params/key', 'GET', '/media/..%2Fother.png', undefined],
        ['not a valid url', 'GET', '/media/%ff', undefined],
        ['body/inviteCode', 'POST', '/connections/invite', { inviteCode: 'ABC\u0000DEFG' }],
        ['body/connectionId', 'POST', '/connections/accept', { connectionId: '7' }],
        ['body/itemType', 'PUT', `/shares/${ID}`, { itemType: 'diary' }]
    ] as const)('gets a 400 that names "%s"', async (cause, method, url, payload) => {
        const owner = await (await buildApi()).signIn();

        const reply = await owner.sendRequest(method, url, payload, JSON_HEADERS);

        expect(reply.json<{ message: string }>().message).toContain(cause);
        expect(reply.statusCode).toBe(400);
    });

    it('gets a 400 for data nested 100,000 levels deep', async () => {
        const owner = await (await buildApi()).signIn();
        const payload = JSON.stringify(buildPush(record)).replace('"milk"', '['.repeat(100_000) + ']'.repeat(100_000));

        const reply = await owner.sendRequest('POST', '/sync/push', payload, JSON_HEADERS);

        expect(reply.json<{ message: string }>().message).toContain('nested more than 32 levels');
    });

    it('gets a 415 for media sent as JSON', async () => {
        const owner = await (await buildApi()).signIn();

        expect((await owner.uploadFile(`${ID}.json`, '{}', JSON_HEADERS)).statusCode).toBe(415);
    });

    it('gets a 404 for an unknown route', async () => {
        expect((await (await buildApi()).sendRequest('GET', '/unknown')).json()).toMatchObject({ code: 'not_found' });
    });
});

describe('oversized input', () => {
    it('gets a 413 that names the body limit', async () => {
        const reply = await (await buildApi()).sendRequest('POST', '/auth/request-code', { email: 'x'.repeat(20_000) });

        expect(reply.json()).toEqual({ code: 'too_large', message: 'The body exceeds the limit of 16384 bytes' });
    });

    it('gets a 413 that names the media limit', async () => {
        const owner = await (await buildApi()).signIn();

        const reply = await owner.uploadFile(`${ID}.jpg`, Buffer.alloc(20_971_521));

        expect(reply.json()).toEqual({
            code: 'too_large',
            message: 'Content-Length is 20971521; the limit is 20971520'
        });
    });
});

describe('cross-origin requests', () => {
    it.each([
        ['https://app.example.com', 'https://app.example.com'],
        ['app://fernday', 'app://fernday'],
        ['https://other.example.com', undefined]
    ])('from %s are allowed for %s', async (origin, expectedHeader) => {
        const api = await buildApi({ isOriginAllowed: (candidate) => candidate === 'https://app.example.com' });

        const reply = await api.sendRequest('GET', '/health', undefined, { origin });

        expect(reply.headers['access-control-allow-origin']).toBe(expectedHeader);
    });
});

describe('the log', () => {
    it('holds no address, code, token or user text', async () => {
        const api = await buildApi();
        const owner = await api.signIn();
        await api.sendRequest('POST', '/auth/request-code', { email: 'owner@example.com' });
        await owner.pushRecords([buildPushedRecord({ data: { body: 'private' } })]);
        await api.sendRequest('GET', '/google/callback?code=private&state=a~fernday://google');
        api.context.mailer = { sendMail: () => Promise.reject(new Error('550 owner@example.com is unknown')) };
        await api.sendRequest('POST', '/auth/request-code', { email: 'owner@example.com' });

        const log = api.logLines.join('');
        const secrets = ['owner@example.com', 'private', owner.token, api.mailbox.readSignInCode('owner@example.com')];
        expect(log).toContain('/sync/push');
        expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
    });
});
