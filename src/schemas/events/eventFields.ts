import { z } from 'zod';

import { isTooLongToRepeat } from '@/domain/events/recurrence/occurrences';
import { i18n } from '@/lib/i18n';
import { daySchema, timeSchema } from '@/schemas/fields';

import { eventSchema } from './event';

const { title, allDay, timeZone, categoryId, location, notes, repeatRule, alerts } = eventSchema.shape;

const localTimingSchema = z.object({
    allDay,
    startDay: daySchema,
    startTime: timeSchema,
    endDay: daySchema,
    endTime: timeSchema
});

/** An event's timing as the user enters it: wall times, and an inclusive `endDay` when `allDay` is true. */
export type LocalTiming = z.infer<typeof localTimingSchema>;

function isEndValid(timing: LocalTiming): boolean {
    if (timing.allDay || timing.startDay !== timing.endDay) {
        return timing.startDay <= timing.endDay;
    }
    return timing.startTime <= timing.endTime;
}

export const eventEditorSchema = z
    .object({
        title,
        ...localTimingSchema.shape,
        timeZone,
        categoryId,
        location,
        notes,
        repeatRule,
        alerts,
        calendarId: z.string(),
        peerIds: z.array(z.string())
    })
    .refine(isEndValid, { path: ['endDay'], error: () => i18n.t('validation.endBeforeStart') })
    .refine((fields) => !fields.repeatRule || !isTooLongToRepeat({ start: fields.startDay, end: fields.endDay }), {
        path: ['endDay'],
        error: () => i18n.t('validation.tooLongToRepeat')
    });

export type EventEditorValues = z.infer<typeof eventEditorSchema>;

/** An `EventDraft` in the form in which the user edits it. */
export type EventFields = Omit<EventEditorValues, 'calendarId' | 'peerIds'>;

/** Route parameters that prefill a new event. They can come from a link, so invalid ones are dropped. */
export const eventPrefillSchema = z.object({
    title: z.string().optional().catch(undefined),
    location: location.optional().catch(undefined),
    notes: notes.optional().catch(undefined),
    repeatRule: repeatRule.optional().catch(undefined),
    alerts: alerts.optional().catch(undefined),
    categoryId: categoryId.optional().catch(undefined),
    calendarId: z.string().optional().catch(undefined),
    startDay: daySchema.optional().catch(undefined),
    /** With `startDay` and no `startTime`, the event is all-day. */
    startTime: timeSchema.optional().catch(undefined),
    endDay: daySchema.optional().catch(undefined),
    endTime: timeSchema.optional().catch(undefined)
});

export type EventPrefill = z.infer<typeof eventPrefillSchema>;
