import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from '@/database/Database';
import type { SearchQuery } from '@/database/search/SearchQuery';
import type { SearchKind, SearchResult } from '@/domain/search/SearchResult';

/** Supplies one entity's records to the Search screen. Providers of the same `kind` share a group. */
export interface SearchProvider {
    kind: SearchKind;
    /** Every table that `listResults` reads. */
    tables: SQLiteTable[];
    /** Returns at most `query.limit` results, the most relevant first. */
    listResults: (orm: Orm, query: SearchQuery) => Promise<SearchResult[]>;
}
