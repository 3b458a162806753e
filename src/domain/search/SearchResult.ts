import type { Day } from '@/schemas/fields';

/** The groups of the Search screen, in display order. */
export const searchKinds = [
    'event',
    'task',
    'reminder',
    'note',
    'diary',
    'page',
    'log',
    'anniversary',
    'class',
    'assignment',
    'exam'
] as const;

export type SearchKind = (typeof searchKinds)[number];

export interface SearchResult {
    id: string;
    /** Empty for a record that has no title. */
    title: string;
    /** The rest of the searchable text, from which the snippet is cut. */
    text: string;
    day: Day | null;
    /** The link that opens the record. */
    path: string;
}
