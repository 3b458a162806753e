import { z } from 'zod';

import { parseInteger } from '@/lib/numbers';
import { shortTextSchema } from '@/schemas/fields';
import { type Exam, examPaperSchema, examSchema, type ExamWithPapers } from '@/schemas/school/exam';

import type { LocalDateTime } from '../dates/timeZones';

import { getPaperStart } from './exams';

export interface PaperFormValues extends LocalDateTime {
    id: string;
    subject: string;
    /** As typed. */
    durationMin: string;
}

export type ExamFormValues = Exam & { papers: PaperFormValues[] };

export function buildExamFormValues({ papers, ...exam }: ExamWithPapers): ExamFormValues {
    return {
        ...exam,
        papers: papers.map((paper) => ({
            ...getPaperStart(paper),
            id: paper.id,
            subject: paper.subject,
            durationMin: String(paper.durationMin)
        }))
    };
}

/** Drops checklist items that were left blank. */
export const examFormSchema = z
    .custom<ExamFormValues>()
    .transform(({ papers, ...exam }) => ({
        ...exam,
        papers: papers.map(({ day, time, durationMin, ...paper }) => ({
            ...paper,
            examId: exam.id,
            start: `${day}T${time}`,
            durationMin: parseInteger(durationMin)
        }))
    }))
    .pipe(
        examSchema.extend({
            items: z
                .array(z.object({ text: shortTextSchema.trim(), packed: z.boolean() }))
                .transform((items) => items.filter(({ text }) => text)),
            papers: z.array(examPaperSchema)
        })
    );
