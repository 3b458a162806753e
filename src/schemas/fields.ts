import { z } from 'zod';

import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { i18n } from '@/lib/i18n';

function createTextSchema(limit: number) {
    return z.string().max(limit, { error: () => i18n.t('validation.textTooLong', { limit }) });
}

export const idSchema = z.uuid();
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

/** A calendar date without a time zone, as `YYYY-MM-DD`. Days sort correctly as strings. */
export const daySchema = z.iso.date();
export type Day = z.infer<typeof daySchema>;

/** A wall-clock time, as `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1 });
export type Time = z.infer<typeof timeSchema>;

/** A point in time in the format of `Date.toISOString`. Instants sort correctly as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });
export type Instant = z.infer<typeof instantSchema>;

/** An ISO weekday: 1 is Monday and 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(7);

/** One optional line of text; the empty string means unset. */
export const shortTextSchema = createTextSchema(MAX_TITLE_LENGTH);
export const titleSchema = shortTextSchema.trim().min(1, { error: () => i18n.t('validation.titleRequired') });
export const nameSchema = shortTextSchema.trim().min(1, { error: () => i18n.t('validation.nameRequired') });
export const bodySchema = createTextSchema(MAX_BODY_LENGTH);
