import { z } from 'zod';

import { daySchema, idSchema, titleSchema } from '../fields';

export const anniversarySchema = z.object({
    id: idSchema,
    title: titleSchema,
    date: daySchema,
    yearly: z.boolean()
});

export type Anniversary = z.infer<typeof anniversarySchema>;
