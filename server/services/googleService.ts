import { z } from 'zod';

import type { GoogleTokenReply, GoogleTokenRequest } from '../../protocol/google';
import { RequestError } from '../RequestError';
import type { GoogleSettings } from '../ServerContext';

const GOOGLE_TIMEOUT_MS = 10_000;

const tokenEndpointReplySchema = z.union([
    z.object({
        access_token: z.string(),
        expires_in: z.number(),
        refresh_token: z.string().optional(),
        scope: z.string().optional()
    }),
    z.object({ error: z.string() })
]);

function buildTokenForm(google: GoogleSettings, request: GoogleTokenRequest): URLSearchParams {
    const client = { client_id: google.clientId, client_secret: google.clientSecret, grant_type: request.grantType };
    if (request.grantType === 'refresh_token') {
        return new URLSearchParams({ ...client, refresh_token: request.refreshToken });
    }
    const { code, codeVerifier } = request;
    return new URLSearchParams({ ...client, code, code_verifier: codeVerifier, redirect_uri: google.redirectUri });
}

async function callTokenEndpoint(google: GoogleSettings, request: GoogleTokenRequest) {
    try {
        const response = await fetch(google.tokenUrl, {
            method: 'POST',
            body: buildTokenForm(google, request),
            signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS)
        });
        return tokenEndpointReplySchema.parse(await response.json());
    } catch (cause) {
        throw new RequestError('google_unavailable', "Google's token endpoint gave no valid reply", { cause });
    }
}

/** Adds the client secret to a code exchange or a refresh. Nothing is stored. */
export async function requestGoogleToken(
    google: GoogleSettings | null,
    request: GoogleTokenRequest
): Promise<GoogleTokenReply> {
    if (!google) {
        throw new RequestError('google_unavailable', 'GOOGLE_CLIENT_ID is not set on this server');
    }
    const reply = await callTokenEndpoint(google, request);
    if ('error' in reply) {
        const code = reply.error === 'invalid_grant' ? 'invalid_grant' : 'google_unavailable';
        throw new RequestError(code, `Google refused grantType ${request.grantType} with "${reply.error}"`);
    }
    return {
        accessToken: reply.access_token,
        expiresInSeconds: reply.expires_in,
        refreshToken: reply.refresh_token ?? null,
        scope: reply.scope ?? null
    };
}
