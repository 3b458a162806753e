import { z } from 'zod';

import { i18n } from '@/lib/i18n';

import { colorSchema, idSchema, shortTextSchema, weekdaySchema } from '../fields';

import { subjectSchema } from './subject';
import { MAX_PERIODS_PER_DAY, timeSpanSchema } from './timetable';

export const weekLetters = ['A', 'B'] as const;
export type WeekLetter = (typeof weekLetters)[number];

export const weekPatterns = ['every', ...weekLetters] as const;

const MAX_CREDITS = 100;
const creditsError = { error: () => i18n.t('school.validation.credits', { maximum: MAX_CREDITS }) };

export const periodSchema = timeSpanSchema.safeExtend({
    id: idSchema,
    timetableId: idSchema,
    weekday: weekdaySchema,
    /** The number of the period's first row in the grid, starting at 1. */
    slot: z.int().min(1).max(MAX_PERIODS_PER_DAY),
    slotCount: z.int().min(1).max(MAX_PERIODS_PER_DAY),
    weekPattern: z.enum(weekPatterns),
    subject: subjectSchema,
    room: shortTextSchema.trim(),
    teacher: shortTextSchema.trim(),
    credits: z.number(creditsError).min(0, creditsError).max(MAX_CREDITS, creditsError).nullable(),
    color: colorSchema
});

export type Period = z.infer<typeof periodSchema>;
