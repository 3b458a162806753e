import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { createApiClient, hasErrorCode } from '@/lib/apiClient';
import type { PlatformServices } from '@/platform/PlatformServices';
import { CalendarSourceError } from '@/platform/calendars/CalendarSource';
import {
    GOOGLE_CALLBACK_PATH,
    GOOGLE_TOKEN_PATH,
    type GoogleTokenReply,
    googleTokenReplySchema,
    type GoogleTokenRequest
} from '@protocol/google';

const REFRESH_TOKEN_KEY = 'googleRefreshToken';
const SCOPES = [
    'https://www.googleapis.com/auth/calendar.events',
    'https://www.googleapis.com/auth/calendar.calendarlist.readonly'
];

export type SignInResult = 'connected' | 'cancelled' | 'scopesMissing';

/** The OAuth tokens of one Google account. The access token stays in memory. */
export interface GoogleSession {
    signIn: () => Promise<SignInResult>;
    signOut: () => Promise<void>;
    /** Throws `unauthorized` only when Google has refused the refresh token. */
    getAccessToken: () => Promise<string>;
    discardAccessToken: () => void;
}

/** Returns null when the build has no server address or Google client id. */
export function createGoogleSession({
    config,
    clock,
    google,
    network,
    tokenStore
}: PlatformServices): GoogleSession | null {
    const { apiBaseUrl, googleClientId } = config;
    if (!apiBaseUrl || !googleClientId) {
        return null;
    }
    const server = createApiClient({ baseURL: apiBaseUrl, adapter: network.httpAdapter });
    let accessToken: { value: string; expiresAt: number } | null = null;

    async function requestTokens(grant: GoogleTokenRequest): Promise<GoogleTokenReply> {
        try {
            return googleTokenReplySchema.parse((await server.post(GOOGLE_TOKEN_PATH, grant)).data);
        } catch (error) {
            throw hasErrorCode(error, 'invalid_grant') ? new CalendarSourceError('unauthorized', error.message) : error;
        }
    }

    async function storeTokens(reply: GoogleTokenReply): Promise<string> {
        if (reply.refreshToken) {
            await tokenStore.writeToken(REFRESH_TOKEN_KEY, reply.refreshToken);
        }
        accessToken = {
            value: reply.accessToken,
            expiresAt: clock.getCurrentTime() + reply.expiresInSeconds * SECOND_MS - MINUTE_MS
        };
        return reply.accessToken;
    }

    return {
        async signIn() {
            const authorization = await google.requestAuthorization({
                authorizationUrl: google.endpoints.authorizationUrl,
                clientId: googleClientId,
                redirectUri: server.getUri({ url: GOOGLE_CALLBACK_PATH }),
                scopes: SCOPES
            });
            if (!authorization) {
                return 'cancelled';
            }
            const reply = await requestTokens({ grantType: 'authorization_code', ...authorization });
            // Google's consent page lets the user clear each scope.
            if (SCOPES.some((scope) => reply.scope?.split(' ').includes(scope) === false)) {
                return 'scopesMissing';
            }
            await storeTokens(reply);
            return 'connected';
        },
        async signOut() {
            accessToken = null;
            await tokenStore.deleteToken(REFRESH_TOKEN_KEY);
        },
        async getAccessToken() {
            if (accessToken && clock.getCurrentTime() < accessToken.expiresAt) {
                return accessToken.value;
            }
            const refreshToken = await tokenStore.readToken(REFRESH_TOKEN_KEY);
            if (!refreshToken) {
                throw new CalendarSourceError('unauthorized', `No token is stored under "${REFRESH_TOKEN_KEY}"`);
            }
            return storeTokens(await requestTokens({ grantType: 'refresh_token', refreshToken }));
        },
        discardAccessToken() {
            accessToken = null;
        }
    };
}
