import type { Day } from '@/schemas/fields';

export interface SearchQuery {
    /** The result of `parseSearchTerms`; never empty. */
    terms: string[];
    limit: number;
    today: Day;
    timeZone: string;
}
