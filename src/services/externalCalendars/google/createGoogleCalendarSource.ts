import { z } from 'zod';

import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import { convertEpochToInstant } from '@/domain/dates/timeZones';
import type { PlatformServices } from '@/platform/PlatformServices';
import { type CalendarSource, CalendarSourceError } from '@/platform/calendars/CalendarSource';
import { seriesScopes } from '@/schemas/events/event';
import { colorSchema } from '@/schemas/fields';

import { createGoogleApi, getEventsPath } from './GoogleApi';
import type { GoogleSession } from './GoogleSession';
import { createGoogleWriter } from './createGoogleWriter';
import { cancelledEventSchema, googleEventSchema, readGoogleEvent } from './googleEventFormat';

/** Google requires these to be the same with and without a sync token. */
const EVENT_LIST_PARAMETERS = { singleEvents: true, maxResults: 2500 };

const pageSchema = z.object({
    items: z.array(z.unknown()).default([]),
    nextPageToken: z.string().optional(),
    nextSyncToken: z.string().optional()
});
const eventListSchema = z.array(z.union([cancelledEventSchema, googleEventSchema]));
const calendarListSchema = z.array(
    z.object({
        id: z.string(),
        summary: z.string(),
        summaryOverride: z.string().optional(),
        backgroundColor: colorSchema.catch(UNCATEGORIZED_COLOR),
        accessRole: z.string(),
        primary: z.boolean().optional()
    })
);

export function createGoogleCalendarSource(platform: PlatformServices, session: GoogleSession): CalendarSource {
    const sendRequest = createGoogleApi(platform, session);

    /** A page can be empty, and only the last one has the sync token. */
    async function fetchAllPages(url: string, parameters: object) {
        const items: unknown[] = [];
        let page: z.infer<typeof pageSchema> | undefined;
        do {
            page = pageSchema.parse(
                (await sendRequest({ url, params: { ...parameters, pageToken: page?.nextPageToken } })).data
            );
            items.push(...page.items);
        } while (page.nextPageToken);
        return { items, syncToken: page.nextSyncToken ?? null };
    }

    async function fetchEvents(calendarId: string, parameters: object) {
        const { items, syncToken } = await fetchAllPages(getEventsPath(calendarId), {
            ...EVENT_LIST_PARAMETERS,
            ...parameters
        });
        const entries = eventListSchema.parse(items);
        return {
            events: entries.flatMap((entry) => (entry.status === 'cancelled' ? [] : [readGoogleEvent(entry)])),
            changedIds: entries.map(({ id }) => id),
            syncToken
        };
    }

    return {
        ...createGoogleWriter(sendRequest, platform.clock),
        capabilities: {
            editScopes: seriesScopes,
            deleteScopes: seriesScopes,
            canEditTiming: true,
            supportsRule: () => true
        },

        async listCalendars() {
            const entries = calendarListSchema.parse(
                (await fetchAllPages('/users/me/calendarList', { maxResults: 250 })).items
            );
            return entries.map((entry) => ({
                externalId: entry.id,
                title: entry.summaryOverride ?? entry.summary,
                // The id of the primary calendar is the account's email address.
                accountName: entries.find(({ primary }) => primary)?.id ?? '',
                color: entry.backgroundColor,
                isWritable: ['owner', 'writer', 'writerWithoutPrivateAccess'].includes(entry.accessRole)
            }));
        },

        listEvents: (calendarId, { fromMs, toMs }) =>
            fetchEvents(calendarId, { timeMin: convertEpochToInstant(fromMs), timeMax: convertEpochToInstant(toMs) }),

        async listChanges(calendarId, syncToken) {
            try {
                return await fetchEvents(calendarId, { syncToken });
            } catch (error) {
                // Google answers an expired sync token with status 410.
                if (error instanceof CalendarSourceError && error.kind === 'missing') {
                    return null;
                }
                throw error;
            }
        }
    };
}
