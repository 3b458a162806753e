// A stand-in for Google's token endpoint and Calendar API, built from their documented behaviour.
import merge from 'lodash/merge';

import {
    createGoogleEventStore,
    type EventResource,
    eventResourceSchema,
    type GoogleEventStore,
    readTime
} from './GoogleEventStore';

export const STAND_IN_ACCOUNT = 'google-user@example.com';

export interface StandInRequest {
    method: string;
    /** Relative to the API's base URL, with its query string. */
    url: string;
    headers: { authorization?: unknown; 'if-match'?: unknown };
    body: unknown;
}

export interface StandInReply {
    status: number;
    body?: unknown;
}

export function buildErrorReply(status: number, reason: string): StandInReply {
    return { status, body: { error: { code: status, errors: [{ reason }] } } };
}

function saveValidEvent(store: GoogleEventStore, event: EventResource): StandInReply {
    const hasBothForms = [event.start, event.end].some(({ date, dateTime }) => date && dateTime);
    const lacksZone = event.recurrence && event.start.dateTime && !event.start.timeZone;
    return hasBothForms || lacksZone ? buildErrorReply(400, 'invalid') : { status: 200, body: store.saveEvent(event) };
}

function insertEvent(store: GoogleEventStore, body: unknown): StandInReply {
    const event = eventResourceSchema.parse(body);
    if (!/^[a-v0-9]{5,1024}$/.test(event.id)) {
        return buildErrorReply(400, 'invalid');
    }
    return store.findEvent(event.id) ? buildErrorReply(409, 'duplicate') : saveValidEvent(store, event);
}

function handleEventRequest(
    store: GoogleEventStore,
    eventId: string,
    { method, headers, body }: StandInRequest
): StandInReply {
    const event = store.findEvent(eventId);
    if (!event) {
        return buildErrorReply(404, 'notFound');
    }
    if (headers['if-match'] && headers['if-match'] !== event.etag) {
        return buildErrorReply(412, 'conditionNotMet');
    }
    if (method === 'DELETE') {
        store.saveEvent({ ...event, status: 'cancelled' });
        return event.status === 'cancelled' ? buildErrorReply(410, 'deleted') : { status: 204 };
    }
    return method === 'PATCH' ? saveValidEvent(store, merge({}, event, body)) : { status: 200, body: event };
}

export function createGoogleStandIn(pageSize = 250) {
    const primaryCalendar = createGoogleEventStore();
    const holidayCalendar = createGoogleEventStore();
    const calendars = [
        {
            id: STAND_IN_ACCOUNT,
            summary: 'Work',
            backgroundColor: '#3498db',
            accessRole: 'owner',
            primary: true,
            store: primaryCalendar
        },
        {
            id: 'en#holidays@example.com',
            summary: 'Holidays',
            backgroundColor: '#e74c3c',
            accessRole: 'reader',
            store: holidayCalendar
        }
    ];
    /** For each sync token, the etag of every instance at the time it was issued. */
    const snapshots = new Map<string, Map<string, unknown>>();
    const accessTokens = new Set<string>();
    const refreshTokens = new Set<string>();
    let tokenCount = 0;

    function selectEvents(instances: EventResource[], query: URLSearchParams): unknown[] | undefined {
        const syncToken = query.get('syncToken');
        if (!syncToken) {
            const overlapsWindow = ({ start, end }: EventResource) =>
                readTime(end) > String(query.get('timeMin')) && readTime(start) < String(query.get('timeMax'));
            return instances.filter(overlapsWindow);
        }
        const snapshot = snapshots.get(syncToken);
        const currentIds = new Set(instances.map(({ id }) => id));
        const deletions = [...(snapshot?.keys() ?? [])]
            .filter((id) => !currentIds.has(id))
            .map((id) => ({ id, status: 'cancelled' }));
        return snapshot && [...instances.filter(({ id, etag }) => snapshot.get(id) !== etag), ...deletions];
    }

    function listEvents(store: GoogleEventStore, query: URLSearchParams): StandInReply {
        const instances = store.listInstances();
        const events = selectEvents(instances, query);
        if (!events) {
            return buildErrorReply(410, 'fullSyncRequired');
        }
        const endIndex = Number(query.get('pageToken')) + pageSize;
        const items = events.slice(endIndex - pageSize, endIndex);
        if (endIndex < events.length) {
            return { status: 200, body: { items, nextPageToken: String(endIndex) } };
        }
        const nextSyncToken = `sync-${++tokenCount}`;
        snapshots.set(nextSyncToken, new Map(instances.map(({ id, etag }) => [id, etag])));
        return { status: 200, body: { items, nextSyncToken } };
    }

    function handleApiRequest(request: StandInRequest): StandInReply {
        const [path = '', queryString] = request.url.split('?');
        if (!accessTokens.has(String(request.headers.authorization).replace('Bearer ', ''))) {
            return buildErrorReply(401, 'authError');
        }
        if (path === '/users/me/calendarList') {
            return { status: 200, body: { items: calendars.map(({ store, ...entry }) => entry) } };
        }
        const [, , calendarId, , eventId] = path.split('/').map(decodeURIComponent);
        const calendar = calendars.find(({ id }) => id === calendarId);
        if (!calendar || (request.method !== 'GET' && calendar.accessRole === 'reader')) {
            return calendar ? buildErrorReply(403, 'requiredAccessLevel') : buildErrorReply(404, 'notFound');
        }
        if (eventId) {
            return handleEventRequest(calendar.store, eventId, request);
        }
        return request.method === 'POST'
            ? insertEvent(calendar.store, request.body)
            : listEvents(calendar.store, new URLSearchParams(queryString));
    }

    /** Without `refreshToken` it starts a new grant. Returns null for a revoked one. */
    function issueTokens(refreshToken?: string) {
        if (refreshToken && !refreshTokens.has(refreshToken)) {
            return null;
        }
        const tokens = {
            accessToken: `access-${++tokenCount}`,
            refreshToken: refreshToken ? null : `refresh-${tokenCount}`
        };
        accessTokens.add(tokens.accessToken);
        if (tokens.refreshToken) {
            refreshTokens.add(tokens.refreshToken);
        }
        return { ...tokens, expiresInSeconds: 3600 };
    }

    return {
        primaryCalendar,
        holidayCalendar,
        handleApiRequest,
        issueTokens,
        expireSyncTokens: () => snapshots.clear(),
        expireAccessTokens: () => accessTokens.clear(),
        revokeGrants: () => [accessTokens, refreshTokens].forEach((tokens) => tokens.clear())
    };
}

export type GoogleStandIn = ReturnType<typeof createGoogleStandIn>;
