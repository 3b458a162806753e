import { z } from 'zod';

import { bodySchema, daySchema, idSchema, instantSchema, nameSchema, shortTextSchema } from '@/schemas/fields';

/** The record whose losing text a conflict copy preserves. */
const conflictOriginSchema = z.object({ type: z.enum(['note', 'diaryEntry', 'dayPage']), id: idSchema });

export type ConflictOrigin = z.infer<typeof conflictOriginSchema>;

export const noteSchema = z.object({
    id: idSchema,
    title: shortTextSchema,
    /** Markdown. */
    body: bodySchema,
    folderId: idSchema.nullable(),
    tags: z.array(nameSchema),
    pinned: z.boolean(),
    categoryId: idSchema.nullable(),
    day: daySchema.nullable(),
    /** The time of the last edit, for display and sorting. Merges use `sync_state.updated_at`. */
    updatedAt: instantSchema,
    trashedAt: instantSchema.nullable(),
    conflictOrigin: conflictOriginSchema.nullable()
});

export type Note = z.infer<typeof noteSchema>;
