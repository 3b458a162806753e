import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import { eventPrefillSchema } from '@/schemas/events/eventFields';
import { type Day, daySchema, idSchema, timeSchema, titleSchema } from '@/schemas/fields';

const draftShape = {
    title: titleSchema,
    /** The first day on which the reminder is listed. Only a reminder made in another app lacks either date. */
    startDate: daySchema.nullable(),
    dueDate: daySchema.nullable(),
    time: timeSchema.nullable(),
    /** An RFC 5545 RRULE value for the due date. */
    repeatRule: z.string().nullable()
};

function areDatesAscending({ startDate, dueDate }: { startDate: Day | null; dueDate: Day | null }): boolean {
    return startDate === null || dueDate === null || startDate <= dueDate;
}

const dateOrderIssue = { path: ['dueDate'], error: () => i18n.t('reminders.dueBeforeStart') };

/** The fields that a user edits. */
export const reminderDraftSchema = z.object(draftShape).refine(areDatesAscending, dateOrderIssue);

export type ReminderDraft = z.infer<typeof reminderDraftSchema>;

/** A row of the app's own store, whose id is its `systemId`. */
export const localReminderSchema = z
    .object({
        ...draftShape,
        id: idSchema,
        startDate: daySchema,
        dueDate: daySchema,
        /** The first due date of the series, from which every later one is calculated so that none drifts. */
        anchorDate: daySchema,
        done: z.boolean()
    })
    .refine(areDatesAscending, dateOrderIssue);

export type LocalReminder = z.infer<typeof localReminderSchema>;

/** A reminder of either store. */
export interface Reminder extends ReminderDraft {
    systemId: string;
    storeKind: 'local' | 'system';
    /** The day to which `repeatRule` is relative. */
    anchorDate: Day | null;
    done: boolean;
}

/** Route parameters that prefill a new reminder. They can come from a link, so invalid ones are dropped. */
export const reminderPrefillSchema = z.object({
    title: z.string().optional().catch(undefined),
    startDate: daySchema.optional().catch(undefined),
    dueDate: daySchema.optional().catch(undefined),
    time: timeSchema.optional().catch(undefined),
    repeatRule: eventPrefillSchema.shape.repeatRule
});

export type ReminderPrefill = z.infer<typeof reminderPrefillSchema>;
