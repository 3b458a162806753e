import { z } from 'zod';

import { deriveId } from '@/domain/records/deriveId';
import { bodySchema, type Day, daySchema, idSchema } from '@/schemas/fields';

export const moods = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof moods)[number];

export const diaryEntrySchema = z.object({
    id: idSchema,
    day: daySchema,
    text: bodySchema,
    mood: z.literal(moods).nullable()
});

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export function buildEmptyDiaryEntry(day: Day): DiaryEntry {
    return { id: deriveId('diaryEntry', day), day, text: '', mood: null };
}
