import { createServer, type Server } from 'node:http';
import { text } from 'node:stream/consumers';

import { encodeGoogleState } from '@protocol/google';

import { listenOnLoopback } from '../../dev/api/listenOnLoopback';

import { buildApi } from './support/setUpApi';

const CODE_VERIFIER = 'v'.repeat(43);
const REFRESH_REQUEST = { grantType: 'refresh_token', refreshToken: 'refresh' };

describe('GET /google/callback', () => {
    async function sendCallback(returnUrl: string, parameters: Record<string, string> = { code: 'abc' }) {
        const api = await buildApi({ isOriginAllowed: (origin) => origin === 'https://app.example.com' });
        const query = new URLSearchParams({ state: encodeGoogleState('nonce', returnUrl), ...parameters });
        return api.sendRequest('GET', `/google/callback?${query.toString()}`);
    }

    it('passes the code and state to the app', async () => {
        const { headers } = await sendCallback('fernday://google');

        expect(headers.location).toBe('fernday://google?state=nonce%7Efernday%3A%2F%2Fgoogle&code=abc');
    });

    it('passes a refusal to an allowed origin', async () => {
        const { headers } = await sendCallback('https://app.example.com/google', { error: 'access_denied' });

        expect(headers.location).toMatch(/^https:\/\/app\.example\.com\/google\?state=.*&error=access_denied$/);
    });

    it.each([
        'https://other.example.com/',
        'https://app.example.com.other.example.com/',
        'https://app.example.com@other.example.com/',
        'blob:https://app.example.com/id',
        'javascript:void(0)',
        '//other.example.com'
    ])('does not redirect to %s', async (returnUrl) => {
        expect((await sendCallback(returnUrl)).statusCode).toBe(400);
    });
});

describe('POST /google/token', () => {
    let tokenEndpoint: Server | undefined;

    afterEach(() => void tokenEndpoint?.close());

    async function requestToken(request: object, status = 200, body = '{"access_token":"access","expires_in":3599}') {
        const forms: Record<string, string>[] = [];
        tokenEndpoint = createServer((incoming, response) => {
            void text(incoming).then((form) => {
                forms.push(Object.fromEntries(new URLSearchParams(form)));
                response.writeHead(status, { connection: 'close' }).end(body);
            });
        });
        const tokenUrl = `http://127.0.0.1:${await listenOnLoopback(tokenEndpoint)}/token`;
        const redirectUri = 'https://api.example.com/google/callback';
        const api = await buildApi({ google: { clientId: 'id', clientSecret: 'secret', tokenUrl, redirectUri } });
        return { forms, reply: await api.sendRequest('POST', '/google/token', request) };
    }

    it('adds the client secret and its own redirect_uri to a code exchange', async () => {
        const request = { grantType: 'authorization_code', code: 'abc', codeVerifier: CODE_VERIFIER };

        const { forms } = await requestToken({ ...request, redirect_uri: 'https://other.example.com' });

        expect(forms).toEqual([
            {
                client_id: 'id',
                client_secret: 'secret',
                grant_type: 'authorization_code',
                code: 'abc',
                code_verifier: CODE_VERIFIER,
                redirect_uri: 'https://api.example.com/google/callback'
            }
        ]);
    });

    it('refuses a code without a verifier', async () => {
        const { reply } = await requestToken({ grantType: 'authorization_code', code: 'abc' });

        expect(reply.json<{ message: string }>().message).toContain('body/codeVerifier');
    });

    it('returns the refreshed access token', async () => {
        const { reply } = await requestToken(REFRESH_REQUEST);

        expect(reply.json()).toEqual({
            accessToken: 'access',
            expiresInSeconds: 3599,
            refreshToken: null,
            scope: null
        });
    });

    it.each([
        [400, '{"error":"invalid_grant"}', 'invalid_grant'],
        [401, '{"error":"invalid_client"}', 'google_unavailable'],
        [503, '<html>', 'google_unavailable']
    ])('reports the reply %i %s as %s', async (status, body, expectedCode) => {
        const { reply } = await requestToken(REFRESH_REQUEST, status, body);

        expect(reply.json()).toMatchObject({ code: expectedCode });
    });

    it('names the missing setting on a server without a Google client', async () => {
        const reply = await (await buildApi()).sendRequest('POST', '/google/token', REFRESH_REQUEST);

        expect(reply.json()).toEqual({
            code: 'google_unavailable',
            message: 'GOOGLE_CLIENT_ID is not set on this server'
        });
    });
});
