import type { DeleteOperation, UpdateOperation } from '@/domain/externalCalendars/ExternalEvent';
import { type CalendarSource, CalendarSourceError } from '@/platform/calendars/CalendarSource';
import type { Clock } from '@/platform/clock/Clock';

import { getEventsPath, type SendGoogleRequest } from './GoogleApi';
import { formatGoogleFields, type GoogleEvent, googleEventSchema, readGoogleEvent } from './googleEventFormat';
import { buildLaterSeries, buildSeriesPatch, buildTruncationPatch } from './googleSeries';

const GONE_STATUSES = [404, 410];
const DUPLICATE_STATUS = 409;
const STALE_ETAG_STATUS = 412;

type GoogleWriter = Pick<CalendarSource, 'createEvent' | 'updateEvent' | 'deleteEvent'>;

function coversWholeSeries(parent: GoogleEvent, { event, scope }: UpdateOperation | DeleteOperation): boolean {
    return scope === 'all' || event.originalStart <= readGoogleEvent(parent).start;
}

export function createGoogleWriter(sendRequest: SendGoogleRequest, clock: Clock): GoogleWriter {
    /** Returns undefined for an event that is deleted or cancelled. */
    async function findEvent(url: string): Promise<GoogleEvent | undefined> {
        return googleEventSchema.safeParse((await sendRequest({ url }, GONE_STATUSES)).data).data;
    }

    async function fetchEvent(url: string): Promise<GoogleEvent> {
        const event = await findEvent(url);
        if (!event) {
            throw new CalendarSourceError('missing', 'The Google event to update does not exist');
        }
        return event;
    }

    /** Returns false if `etag` is stale. */
    async function sendPatch(url: string, etag: string, data: object): Promise<boolean> {
        const { status } = await sendRequest({ method: 'PATCH', url, data, headers: { 'If-Match': etag } }, [
            STALE_ETAG_STATUS
        ]);
        return status !== STALE_ETAG_STATUS;
    }

    async function patchCurrentEvent(url: string, buildPatch: (current: GoogleEvent) => object): Promise<void> {
        const current = await fetchEvent(url);
        if (!(await sendPatch(url, current.etag, buildPatch(current)))) {
            throw new Error(`Google event etag ${current.etag} became stale between GET and PATCH`);
        }
    }

    /** The body carries the write's id, so a duplicate means that an earlier attempt succeeded. */
    async function insertEvent(calendarId: string, data: { id: string }): Promise<void> {
        await sendRequest(
            { method: 'POST', url: getEventsPath(calendarId), params: { conferenceDataVersion: 1 }, data },
            [DUPLICATE_STATUS]
        );
    }

    async function removeEvent(url: string): Promise<void> {
        await sendRequest({ method: 'DELETE', url }, GONE_STATUSES);
    }

    return {
        async createEvent({ draft }, { calendarId, requestId, isRetry }) {
            const event = {
                ...formatGoogleFields(draft, draft.timeZone),
                id: requestId,
                recurrence: draft.repeatRule ? [`RRULE:${draft.repeatRule}`] : undefined
            };
            // Google does not guarantee to detect a duplicate id, so a retry looks first.
            if (!isRetry || !(await findEvent(getEventsPath(calendarId, requestId)))) {
                await insertEvent(calendarId, event);
            }
            return requestId;
        },

        async updateEvent(operation, { calendarId, requestId, isRetry }) {
            const { event, changes, scope } = operation;
            const eventUrl = getEventsPath(calendarId, event.externalId);
            if (!event.seriesId || scope === 'this') {
                const patch = formatGoogleFields(changes);
                if (!event.etag || !(await sendPatch(eventUrl, event.etag, patch))) {
                    await patchCurrentEvent(eventUrl, () => patch);
                }
                return;
            }
            // Moving or dividing a series replaces its instance ids. Repeating the edit would move the series again.
            if (isRetry && !(await findEvent(eventUrl))) {
                return;
            }
            const parentUrl = getEventsPath(calendarId, event.seriesId);
            const parent = await fetchEvent(parentUrl);
            if (coversWholeSeries(parent, operation)) {
                await patchCurrentEvent(parentUrl, (current) =>
                    buildSeriesPatch(current, operation, clock.getTimeZone())
                );
            } else {
                await insertEvent(calendarId, buildLaterSeries(parent, operation, requestId, clock.getTimeZone()));
                await patchCurrentEvent(parentUrl, (current) =>
                    buildTruncationPatch(current, event.originalStart, clock.getTimeZone())
                );
            }
        },

        async deleteEvent(operation, { calendarId }) {
            const { event, scope } = operation;
            const url = getEventsPath(
                calendarId,
                scope === 'this' ? event.externalId : (event.seriesId ?? event.externalId)
            );
            const parent = scope === 'following' ? await findEvent(url) : undefined;
            if (parent && !coversWholeSeries(parent, operation)) {
                await patchCurrentEvent(url, (current) =>
                    buildTruncationPatch(current, event.originalStart, clock.getTimeZone())
                );
            } else {
                await removeEvent(url);
            }
        }
    };
}
