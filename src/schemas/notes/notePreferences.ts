import { z } from 'zod';

export const noteOrders = ['newest', 'oldest', 'title'] as const;
export type NoteOrder = (typeof noteOrders)[number];

export const notePreferencesSchema = z.object({ layout: z.enum(['grid', 'list']), order: z.enum(noteOrders) });

export type NotePreferences = z.infer<typeof notePreferencesSchema>;
