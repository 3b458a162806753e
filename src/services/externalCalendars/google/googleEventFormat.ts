import { htmlToText, type HtmlToTextOptions } from 'html-to-text';
import compact from 'lodash/compact';
import { z } from 'zod';

import { addDays } from '@/domain/dates/days';
import { convertEpochToInstant } from '@/domain/dates/timeZones';
import type { ExternalEvent } from '@/domain/externalCalendars/ExternalEvent';
import { i18n } from '@/lib/i18n';
import type { EventDetails } from '@/schemas/events/event';

const googleTimeSchema = z.object({
    date: z.string().nullish(),
    dateTime: z.string().nullish(),
    timeZone: z.string().nullish()
});

/** Keeps unknown fields, which the later part of a divided series inherits. */
export const googleEventSchema = z.looseObject({
    id: z.string(),
    etag: z.string(),
    status: z.enum(['confirmed', 'tentative']).optional(),
    summary: z.string().optional(),
    description: z.string().optional(),
    location: z.string().optional(),
    hangoutLink: z.string().optional(),
    start: googleTimeSchema,
    end: googleTimeSchema,
    recurrence: z.array(z.string()).optional(),
    recurringEventId: z.string().optional(),
    originalStartTime: googleTimeSchema.optional(),
    eventType: z.string().default('default'),
    locked: z.boolean().default(false)
});

export type GoogleEvent = z.infer<typeof googleEventSchema>;

/** Google guarantees no other field for a deleted event. */
export const cancelledEventSchema = z.object({ id: z.string(), status: z.literal('cancelled') });

function readBoundary({ date, dateTime }: z.infer<typeof googleTimeSchema>): string {
    return date ?? convertEpochToInstant(Date.parse(dateTime ?? ''));
}

/** Google's editor writes HTML. Other clients write plain text, in which angle brackets are not markup. */
const HTML_TAG = /<br\s*\/?>|<\/(a|b|i|u|p|div|span|li|strong|em|html-blob)>/i;

const textOptions: HtmlToTextOptions = {
    wordwrap: false,
    preserveNewlines: true,
    selectors: [{ selector: 'a', options: { hideLinkHrefIfSameAsText: true } }]
};

/** Returns the description as plain text, followed by the link of the event's video call. */
function readNotes({ description = '', hangoutLink = '' }: GoogleEvent): string {
    const text = HTML_TAG.test(description) ? htmlToText(description, textOptions) : description;
    return text.includes(hangoutLink) ? text : compact([text, hangoutLink]).join('\n\n');
}

export function readGoogleEvent(event: GoogleEvent): ExternalEvent {
    const allDay = Boolean(event.start.date);
    const start = readBoundary(event.start);
    const end = readBoundary(event.end);
    return {
        externalId: event.id,
        seriesId: event.recurringEventId ?? null,
        originalStart: readBoundary(event.originalStartTime ?? event.start),
        title: event.summary?.trim() || i18n.t('events.untitled'),
        allDay,
        start,
        end: allDay && end === start ? addDays(start, 1) : end,
        location: event.location ?? '',
        notes: readNotes(event),
        etag: event.etag,
        isLocked: event.locked || event.eventType !== 'default'
    };
}

/** Returns a request body with only the given `fields`; JSON omits the undefined ones. */
export function formatGoogleFields(
    { title, location, notes, allDay, start, end }: Partial<EventDetails>,
    timeZone?: string
) {
    // PATCH merges nested objects, so the unused one of `date` and `dateTime` must be cleared.
    const formatBoundary = (boundary: string) =>
        allDay ? { date: boundary, dateTime: null } : { date: null, dateTime: boundary, timeZone };
    return {
        summary: title,
        location,
        description: notes,
        start: start && formatBoundary(start),
        end: end && formatBoundary(end)
    };
}
