import { z } from 'zod';

import { daySchema, idSchema, titleSchema } from '../fields';

export const assignmentSchema = z.object({
    id: idSchema,
    periodId: idSchema,
    title: titleSchema,
    due: daySchema,
    done: z.boolean()
});

export type Assignment = z.infer<typeof assignmentSchema>;
