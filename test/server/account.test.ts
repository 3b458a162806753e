import { randomUUID } from 'node:crypto';

import countBy from 'lodash/countBy';
import times from 'lodash/times';

import type { VerifyCodeReply } from '@protocol/account';

import { removeExpiredData } from '../../server/postgres/removeExpiredData';

import { type Api, backends, buildPushedRecord, setUpApi, setUpPostgres } from './support/setUpApi';

const EMAIL = 'owner@example.com';

function postCodeRequest(api: Api, email = EMAIL) {
    return api.sendRequest('POST', '/auth/request-code', { email });
}

async function requestCode(api: Api): Promise<string> {
    await postCodeRequest(api);
    return api.mailbox.readSignInCode(EMAIL);
}

function verifyCode(api: Api, code: string, email = EMAIL) {
    return api.sendRequest('POST', '/auth/verify-code', { email, code });
}

function buildWrongCode(code: string): string {
    return code === '00000000' ? '00000001' : '00000000';
}

describe.each(backends)('accounts on %s', (backend) => {
    const buildApi = setUpApi(backend);

    it('mails a code of 8 digits', async () => {
        expect(await requestCode(await buildApi())).toMatch(/^\d{8}$/);
    });

    it('exchanges the mailed code for a working token', async () => {
        const api = await buildApi();
        const code = await requestCode(api);

        const { token } = (await verifyCode(api, code)).json<VerifyCodeReply>();
        const reply = await api.sendRequest('GET', '/connections', undefined, { authorization: `Bearer ${token}` });

        expect(reply.statusCode).toBe(200);
    });

    it('finds the existing account whatever the case and spacing of the email', async () => {
        const api = await buildApi();
        const { userId } = await api.signIn('Owner');

        const reply = await verifyCode(api, await requestCode(api), ' Owner@Example.COM ');

        expect(reply.json()).toMatchObject({ account: { userId, displayName: 'Owner' } });
    });

    it('accepts a code only once, also from concurrent requests', async () => {
        const api = await buildApi();
        const code = await requestCode(api);

        const replies = await Promise.all(times(4, () => verifyCode(api, code)));

        expect(countBy(replies, 'statusCode')).toEqual({ 200: 1, 400: 3 });
    });

    it('refuses a code after ten minutes', async () => {
        const api = await buildApi();
        const code = await requestCode(api);

        api.advanceClock(10);

        expect((await verifyCode(api, code)).json()).toMatchObject({ code: 'expired_code' });
    });

    it('compares only five of twenty concurrent guesses', async () => {
        const api = await buildApi();
        const wrongCode = buildWrongCode(await requestCode(api));

        const replies = await Promise.all(times(20, () => verifyCode(api, wrongCode)));

        const errors = replies.map((reply) => reply.json<{ code: string }>());
        expect(countBy(errors, 'code')).toEqual({ wrong_code: 5, expired_code: 15 });
    });

    it('refuses the right code after five wrong ones', async () => {
        const api = await buildApi();
        const code = await requestCode(api);

        await Promise.all(times(5, () => verifyCode(api, buildWrongCode(code))));

        expect((await verifyCode(api, code)).json()).toMatchObject({ code: 'expired_code' });
    });

    it('refuses the code of another address', async () => {
        const api = await buildApi();

        expect((await verifyCode(api, await requestCode(api), 'other@example.com')).statusCode).toBe(400);
    });

    it('refuses a sixth code for one address, and says when to retry', async () => {
        const api = await buildApi();
        await Promise.all(times(5, () => postCodeRequest(api)));

        expect(await postCodeRequest(api)).toMatchObject({ statusCode: 429, headers: { 'retry-after': '900' } });
    });

    it('sends codes again once the rate limit window has passed', async () => {
        const api = await buildApi();
        await Promise.all(times(6, () => postCodeRequest(api)));

        api.advanceClock(15);

        expect((await postCodeRequest(api)).statusCode).toBe(204);
    });

    it('limits the codes that one client sends to different addresses', async () => {
        const api = await buildApi();

        const replies = await Promise.all(times(31, (index) => postCodeRequest(api, `user${index}@example.com`)));

        expect(countBy(replies, 'statusCode')).toEqual({ 204: 30, 429: 1 });
    });

    it('reports a mail server that refuses the message', async () => {
        const api = await buildApi({ mailer: { sendMail: () => Promise.reject(new Error('550')) } });

        expect((await postCodeRequest(api)).json()).toMatchObject({ code: 'mail_unavailable' });
    });

    it('stores a trimmed display name', async () => {
        const api = await buildApi();
        const owner = await api.signIn();

        await owner.sendRequest('PATCH', '/account', { displayName: " O'Test 🌿 " });

        const reply = await verifyCode(api, await requestCode(api));
        expect(reply.json()).toMatchObject({ account: { displayName: "O'Test 🌿" } });
    });

    it('signs out only the calling session', async () => {
        const api = await buildApi();
        const [phone, tablet] = [await api.signIn(), await api.signIn()];

        await phone.sendRequest('POST', '/auth/sign-out');

        expect((await phone.sendRequest('GET', '/sync/pull')).statusCode).toBe(401);
        expect((await tablet.sendRequest('GET', '/sync/pull')).statusCode).toBe(200);
    });

    it('ends every session when the account is deleted', async () => {
        const api = await buildApi();
        const [phone, tablet] = [await api.signIn(), await api.signIn()];

        await phone.sendRequest('POST', '/auth/delete-account');

        expect((await tablet.sendRequest('GET', '/sync/pull')).statusCode).toBe(401);
    });

    it('deletes records and media with the account', async () => {
        const api = await buildApi();
        const owner = await api.signIn();
        const key = `${randomUUID()}.png`;
        await owner.pushRecords([buildPushedRecord()]);
        await owner.uploadFile(key, 'image');

        await owner.sendRequest('POST', '/auth/delete-account');

        expect((await (await api.signIn()).pullRecords()).records).toEqual([]);
        expect(await api.context.mediaStore.openFile(owner.userId, key)).toBeNull();
    });
});

describe('session expiry', () => {
    const { getPostgres, buildPostgresApi } = setUpPostgres();

    it('ends only the sessions that were not used for a year', async () => {
        const { database } = getPostgres();
        const api = await buildPostgresApi();
        const [phone, lostPhone] = [await api.signIn(), await api.signIn()];
        await database.executeStatement('UPDATE sessions SET last_used_on = current_date - 400');
        await phone.pullRecords();

        await removeExpiredData(database, api.context.mediaStore, 0);

        expect((await phone.sendRequest('GET', '/sync/pull')).statusCode).toBe(200);
        expect((await lostPhone.sendRequest('GET', '/sync/pull')).statusCode).toBe(401);
    });
});
