import { z } from 'zod';

import { daySchema, idSchema, nameSchema } from '@/schemas/fields';

import type { Note } from './note';

/** The route parameters that open a note. They can come from a link, so invalid optional ones are dropped. */
export const noteParamsSchema = z.object({
    id: idSchema,
    /** `new` opens an empty note, which takes the other parameters, if none with this id is stored. */
    mode: z.literal('new').optional().catch(undefined),
    folderId: idSchema.optional().catch(undefined),
    tag: nameSchema.optional().catch(undefined),
    day: daySchema.optional().catch(undefined)
});

export type NoteParams = z.infer<typeof noteParamsSchema>;

export function buildEmptyNote({ id, folderId, tag, day }: NoteParams): Note {
    return {
        id,
        title: '',
        body: '',
        folderId: folderId ?? null,
        tags: tag ? [tag] : [],
        pinned: false,
        categoryId: null,
        day: day ?? null,
        updatedAt: new Date(0).toISOString(),
        trashedAt: null,
        conflictOrigin: null
    };
}
