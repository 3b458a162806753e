import { z } from 'zod';

import { isValidTimeZone } from '@/domain/dates/timeZones';
import { findRuleProblem } from '@/domain/events/recurrence/expandRule';
import { bodySchema, daySchema, idSchema, instantSchema, shortTextSchema, titleSchema } from '@/schemas/fields';

/** A day for an all-day event, an instant for a timed one. */
const boundarySchema = z.union([instantSchema, daySchema]);

/** The fields in which one occurrence can differ from its series. `end` is exclusive. */
const detailsShape = {
    title: titleSchema,
    allDay: z.boolean(),
    start: boundarySchema,
    end: boundarySchema,
    location: shortTextSchema,
    notes: bodySchema
};

export interface EventTiming {
    allDay: boolean;
    start: string;
    end: string;
}

function isValidTiming({ allDay, start, end }: EventTiming): boolean {
    const hasMatchingFormat = [start, end].every((boundary) => boundary.includes('T') !== allDay);
    return hasMatchingFormat && (allDay ? start < end : start <= end);
}

const TIMING_ERROR = 'start and end must be ascending days when allDay is true, and ascending instants otherwise';

const eventDetailsSchema = z.object(detailsShape).refine(isValidTiming, TIMING_ERROR);

export type EventDetails = z.infer<typeof eventDetailsSchema>;

const eventExceptionSchema = z.object({
    /** The start that the series gives the occurrence (RECURRENCE-ID in RFC 5545). */
    originalStart: boundarySchema,
    /** The edited occurrence, or null when it is deleted. */
    override: eventDetailsSchema.nullable()
});

export type EventException = z.infer<typeof eventExceptionSchema>;

export const eventSchema = z
    .object({
        id: idSchema,
        ...detailsShape,
        /** The IANA zone in which a timed series keeps its wall time. */
        timeZone: z.string().refine(isValidTimeZone, 'timeZone must be an IANA time zone'),
        categoryId: idSchema.nullable(),
        /** An RFC 5545 RRULE value, such as `FREQ=WEEKLY;BYDAY=MO`. */
        repeatRule: z
            .string()
            .refine(
                (rule) => findRuleProblem(rule) === null,
                'repeatRule must be a valid RRULE with at most 24 occurrences a day'
            )
            .nullable(),
        /** Starts of occurrences in addition to those of `repeatRule` (RDATE in RFC 5545). */
        extraStarts: z.array(boundarySchema),
        exceptions: z.array(eventExceptionSchema),
        /** Minutes before the start, which is local midnight for an all-day event. Negative values follow it. */
        alerts: z.array(z.int()),
        /** The UID of an event that was imported from an .ics file. */
        externalId: z.string().nullable()
    })
    .refine(isValidTiming, TIMING_ERROR);

/** The occurrences of a series that an edit or deletion applies to. */
export const seriesScopes = ['this', 'following', 'all'] as const;

export type SeriesScope = (typeof seriesScopes)[number];

/** An event, or a whole series, of the app's own calendar. */
export type LocalEvent = z.infer<typeof eventSchema>;

/** The fields that a user edits. */
export type EventDraft = Omit<LocalEvent, 'id' | 'extraStarts' | 'exceptions' | 'externalId'>;
