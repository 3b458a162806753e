import { z } from 'zod';

import { palette } from '@/constants/palette';
import { colorSchema } from '@/schemas/fields';

import { papers } from './inkDocument';

export const inkTools = ['pen', 'highlighter', 'eraser'] as const;
export type InkTool = (typeof inkTools)[number];

export const brushSizes = ['fine', 'medium', 'broad'] as const;

export const inkPreferencesSchema = z.object({
    penColor: colorSchema.nullable(),
    highlighterColor: colorSchema.nullable(),
    size: z.enum(brushSizes),
    /** The paper of a new page. */
    paper: z.enum(papers),
    canFingerDraw: z.boolean(),
    /** The first stylus turns `canFingerDraw` off. After that, only the user changes it. */
    hasSeenStylus: z.boolean()
});

export type InkPreferences = z.infer<typeof inkPreferencesSchema>;

export const defaultInkPreferences: InkPreferences = {
    penColor: null,
    highlighterColor: palette.amber,
    size: 'medium',
    paper: 'ruled',
    canFingerDraw: true,
    hasSeenStylus: false
};
