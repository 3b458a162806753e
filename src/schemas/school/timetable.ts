import { z } from 'zod';

import { DAYS_PER_WEEK } from '@/constants/time';
import { countDaysBetween } from '@/domain/dates/days';
import { i18n } from '@/lib/i18n';

import { daySchema, idSchema, nameSchema, shortTextSchema, timeSchema, weekdaySchema } from '../fields';

export const MAX_PERIODS_PER_DAY = 12;
const MAX_TERM_DAY_COUNT = 731;

const createOrderError = (field: string) => ({ path: [field], error: () => i18n.t('validation.endBeforeStart') });

export const timeSpanSchema = z
    .object({ startTime: timeSchema, endTime: timeSchema })
    .refine(({ startTime, endTime }) => startTime < endTime, {
        path: ['endTime'],
        error: () => i18n.t('school.validation.endNotAfterStart')
    });

export type TimeSpan = z.infer<typeof timeSpanSchema>;

/** Days in the term without classes. Both ends are inclusive. */
const termBreakSchema = z
    .object({ name: shortTextSchema.trim(), firstDay: daySchema, lastDay: daySchema })
    .refine(({ firstDay, lastDay }) => firstDay <= lastDay, createOrderError('lastDay'));

export type TermBreak = z.infer<typeof termBreakSchema>;

export const timetableSchema = z
    .object({
        id: idSchema,
        name: nameSchema,
        termStart: daySchema,
        termEnd: daySchema,
        /** ISO weekdays in column order. The timetable's week begins on the first. */
        days: z
            .array(weekdaySchema)
            .min(1, { error: () => i18n.t('school.validation.daysRequired') })
            .max(DAYS_PER_WEEK),
        periodsPerDay: z.int().min(1).max(MAX_PERIODS_PER_DAY),
        /** The default times of each slot. */
        slotTimes: z.array(timeSpanSchema),
        breaks: z.array(termBreakSchema),
        hasAlternatingWeeks: z.boolean()
    })
    .refine(({ termStart, termEnd }) => termStart <= termEnd, createOrderError('termEnd'))
    .refine(({ termStart, termEnd }) => countDaysBetween(termStart, termEnd) < MAX_TERM_DAY_COUNT, {
        path: ['termEnd'],
        error: () => i18n.t('school.validation.termTooLong', { limit: MAX_TERM_DAY_COUNT })
    })
    .refine(({ slotTimes, periodsPerDay }) => slotTimes.length === periodsPerDay, {
        path: ['slotTimes'],
        error: 'slotTimes must have periodsPerDay items'
    })
    .superRefine(({ slotTimes }, context) => {
        slotTimes.forEach(({ startTime }, index) => {
            if (startTime < (slotTimes[index - 1]?.endTime ?? startTime)) {
                const message = i18n.t('school.validation.slotOrder', { slot: index });
                context.addIssue({ code: 'custom', path: ['slotTimes', index, 'startTime'], message });
            }
        });
    });

export type Timetable = z.infer<typeof timetableSchema>;
