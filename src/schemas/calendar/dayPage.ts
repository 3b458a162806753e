import { z } from 'zod';

import { deriveId } from '@/domain/records/deriveId';
import { bodySchema, type Day, daySchema, idSchema } from '@/schemas/fields';

export const dayPageSchema = z.object({
    id: idSchema,
    day: daySchema,
    text: bodySchema,
    inkFileKey: z.string().nullable(),
    thumbKey: z.string().nullable()
});

export type DayPage = z.infer<typeof dayPageSchema>;

export function buildEmptyDayPage(day: Day): DayPage {
    return { id: deriveId('dayPage', day), day, text: '', inkFileKey: null, thumbKey: null };
}
