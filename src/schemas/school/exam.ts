import { z } from 'zod';

import { MINUTES_PER_DAY } from '@/constants/time';
import { i18n } from '@/lib/i18n';

import { daySchema, idSchema, shortTextSchema, titleSchema } from '../fields';

import { subjectSchema } from './subject';

const examItemSchema = z.object({ text: titleSchema, packed: z.boolean() });

export type ExamItem = z.infer<typeof examItemSchema>;

export const examSchema = z.object({
    id: idSchema,
    title: titleSchema,
    date: daySchema,
    venue: shortTextSchema.trim(),
    ticketNo: shortTextSchema.trim(),
    items: z.array(examItemSchema)
});

export type Exam = z.infer<typeof examSchema>;

const durationError = { error: () => i18n.t('school.validation.duration', { maximum: MINUTES_PER_DAY }) };

export const examPaperSchema = z.object({
    id: idSchema,
    examId: idSchema,
    subject: subjectSchema,
    /** The local time at the venue as `YYYY-MM-DDTHH:mm`, which does not follow the device's time zone. */
    start: z.iso.datetime({ local: true, precision: -1 }),
    durationMin: z.int(durationError).min(1, durationError).max(MINUTES_PER_DAY, durationError)
});

export type ExamPaper = z.infer<typeof examPaperSchema>;

/** `papers` are in order of their start. */
export type ExamWithPapers = Exam & { papers: ExamPaper[] };
