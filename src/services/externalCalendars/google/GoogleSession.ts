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
