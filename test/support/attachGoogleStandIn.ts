import axios, { type AxiosAdapter, AxiosError } from 'axios';

import { googleTokenRequestSchema } from '@protocol/google';

import type { EventResource } from '../../dev/google/GoogleEventStore';
import {
    createGoogleStandIn,
    STAND_IN_ACCOUNT,
    type StandInReply,
    type StandInRequest
} from '../../dev/google/GoogleStandIn';

import type { TestPlatform } from './createTestPlatform';

export const GOOGLE_CALENDAR_ID = `google:${STAND_IN_ACCOUNT}`;

const TOKEN_RELAY_URL = 'https://relay.example.com';
/** Small enough that most listings need several pages. */
const PAGE_SIZE = 2;

/** Returns the reply that replaces Google's, null to lose the reply, or undefined to let the request through. */
type Interceptor = (request: StandInRequest) => StandInReply | null | undefined;

function createAdapter(handleRequest: (request: StandInRequest) => StandInReply | null): AxiosAdapter {
    return async (config) => {
        const reply = handleRequest({
            method: String(config.method).toUpperCase(),
            url: axios.getUri({ ...config, baseURL: undefined }),
            headers: { authorization: config.headers.get('Authorization'), 'if-match': config.headers.get('If-Match') },
            body: JSON.parse(String(config.data ?? null))
        });
        if (!reply) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        const response = { status: reply.status, statusText: '', headers: {}, config, data: reply.body };
        if (config.validateStatus?.(reply.status) === false) {
            throw new AxiosError(`Status ${reply.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
        }
        return response;
    };
}

/** Puts a Google account, and the server's token route in front of it, on the network of `platform`. */
export function attachGoogleStandIn(platform: TestPlatform) {
    const google = createGoogleStandIn(PAGE_SIZE);
    const requests: StandInRequest[] = [];
    let interceptor: Interceptor | undefined;

    function handleApiRequest(request: StandInRequest): StandInReply | null {
        requests.push(request);
        const interceptedReply = interceptor?.(request);
        const reply = interceptedReply ?? google.handleApiRequest(request);
        return interceptedReply === null ? null : reply;
    }

    function handleTokenRequest(request: StandInRequest): StandInReply {
        const grant = googleTokenRequestSchema.parse(request.body);
        const tokens = google.issueTokens(grant.grantType === 'refresh_token' ? grant.refreshToken : undefined);
        return (
            interceptor?.(request) ??
            (tokens
                ? { status: 200, body: { ...tokens, scope: null } }
                : { status: 400, body: { code: 'invalid_grant', message: 'The refresh token is revoked' } })
        );
    }

    Object.assign(platform.config, { apiBaseUrl: TOKEN_RELAY_URL, googleClientId: 'test-client' });
    platform.network.addHost(platform.google.endpoints.calendarApiUrl, createAdapter(handleApiRequest));
    platform.network.addHost(TOKEN_RELAY_URL, createAdapter(handleTokenRequest));
    return {
        ...google,
        requests,
        setInterceptor: (newInterceptor?: Interceptor) => {
            interceptor = newInterceptor;
        }
    };
}

export function buildGoogleEvent(fields: Partial<EventResource> = {}): EventResource {
    return {
        id: 'event1',
        summary: 'Budget meeting',
        start: { dateTime: '2027-01-14T10:00:00Z', timeZone: 'Europe/London' },
        end: { dateTime: '2027-01-14T11:00:00Z', timeZone: 'Europe/London' },
        ...fields
    };
}
