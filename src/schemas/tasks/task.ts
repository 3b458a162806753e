import { z } from 'zod';

import { bodySchema, daySchema, idSchema, instantSchema, titleSchema } from '@/schemas/fields';

export const taskSchema = z.object({
    id: idSchema,
    title: titleSchema,
    day: daySchema,
    order: z.int(),
    done: z.boolean(),
    doneAt: instantSchema.nullable(),
    categoryId: idSchema.nullable(),
    note: bodySchema
});

export type Task = z.infer<typeof taskSchema>;

/** The fields that a user edits. */
export const taskDraftSchema = taskSchema.pick({ title: true, day: true, categoryId: true, note: true });

export type TaskDraft = z.infer<typeof taskDraftSchema>;
