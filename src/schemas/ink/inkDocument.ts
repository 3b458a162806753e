import { z } from 'zod';

import { colorSchema } from '@/schemas/fields';

export const INK_FORMAT_VERSION = 1;

/** Strokes are stored in page units, whatever the size of the screen. The page has the proportions of A4. */
export const PAGE_WIDTH = 10_000;
export const PAGE_HEIGHT = 14_140;
export const MAX_PRESSURE = 100;
export const VALUES_PER_POINT = 3;

export const papers = ['ruled', 'plain'] as const;
export type Paper = (typeof papers)[number];

/** Checks in place, because `z.array` would copy every number of a page. */
function isPointList(value: unknown): boolean {
    return (
        Array.isArray(value) &&
        value.length > 0 &&
        value.length % VALUES_PER_POINT === 0 &&
        value.every((item) => typeof item === 'number')
    );
}

const strokeSchema = z.object({
    tool: z.enum(['pen', 'highlighter']),
    /** Null is the text colour of the theme. */
    color: colorSchema.nullable(),
    /** The width in page units at half pressure. */
    width: z.number().positive(),
    /** The x, y and pressure of each point, in one flat list. */
    points: z.custom<number[]>(isPointList, 'points must hold x, y and pressure triples')
});

export type Stroke = z.infer<typeof strokeSchema>;
export type Brush = Omit<Stroke, 'points'>;

export const inkDocumentSchema = z.object({ paper: z.enum(papers), strokes: z.array(strokeSchema) });

export type InkDocument = z.infer<typeof inkDocumentSchema>;
