import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import type { PlatformServices } from '@/platform/PlatformServices';
import { CalendarSourceError } from '@/platform/calendars/CalendarSource';

import type { GoogleSession } from './GoogleSession';

const GOOGLE_TIMEOUT_MS = 30_000;

const rateLimitSchema = z.object({
    error: z.object({
        errors: z.tuple([z.object({ reason: z.enum(['rateLimitExceeded', 'userRateLimitExceeded']) })], z.unknown())
    })
});

export interface GoogleReply {
    status: number;
    data: unknown;
}

/**
 * Sends one request to the Calendar API and returns a reply that is successful or has one of `expectedStatuses`.
 * Throws `CalendarSourceError` for a refusal, and a plain error for a failure that a retry can fix.
 */
export type SendGoogleRequest = (request: AxiosRequestConfig, expectedStatuses?: number[]) => Promise<GoogleReply>;

function buildError({ method = 'GET' }: AxiosRequestConfig, { status, data }: GoogleReply): Error {
    const message = `Google Calendar ${method} returned status ${status}`;
    if (status === 429 || status >= 500 || rateLimitSchema.safeParse(data).success) {
        return new Error(message);
    }
    if (status === 401) {
        return new CalendarSourceError('unauthorized', message);
    }
    return new CalendarSourceError(status === 404 || status === 410 ? 'missing' : 'rejected', message);
}

export function createGoogleApi({ google, network }: PlatformServices, session: GoogleSession): SendGoogleRequest {
    const client = axios.create({
        baseURL: google.endpoints.calendarApiUrl,
        adapter: network.httpAdapter,
        timeout: GOOGLE_TIMEOUT_MS,
        validateStatus: null
    });

    async function sendWithToken(request: AxiosRequestConfig): Promise<GoogleReply> {
        return client.request({
            ...request,
            headers: { ...request.headers, Authorization: `Bearer ${await session.getAccessToken()}` }
        });
    }

    return async (request, expectedStatuses = []) => {
        let reply = await sendWithToken(request);
        if (reply.status === 401) {
            session.discardAccessToken();
            reply = await sendWithToken(request);
        }
        if (reply.status >= 300 && !expectedStatuses.includes(reply.status)) {
            throw buildError(request, reply);
        }
        return reply;
    };
}

export function getEventsPath(calendarId: string, eventId?: string): string {
    const collectionPath = `/calendars/${encodeURIComponent(calendarId)}/events`;
    return eventId ? `${collectionPath}/${encodeURIComponent(eventId)}` : collectionPath;
}
