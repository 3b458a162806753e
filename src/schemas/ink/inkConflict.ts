import { z } from 'zod';

import { daySchema, idSchema } from '@/schemas/fields';

/** Handwriting that lost a merge, kept until the user merges or discards it. */
export const inkConflictSchema = z.object({
    id: idSchema,
    day: daySchema,
    inkFileKey: z.string(),
    thumbKey: z.string().nullable()
});

export type InkConflict = z.infer<typeof inkConflictSchema>;
