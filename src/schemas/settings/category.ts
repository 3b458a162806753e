import { z } from 'zod';

import { colorSchema, idSchema, nameSchema } from '@/schemas/fields';

export const categoryKinds = ['event', 'task', 'note', 'log'] as const;
export type CategoryKind = (typeof categoryKinds)[number];

export const categorySchema = z.object({
    id: idSchema,
    name: nameSchema,
    color: colorSchema,
    kind: z.enum(categoryKinds)
});

export type Category = z.infer<typeof categorySchema>;
