import { and, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Matches the rows whose `searchText` column contains every normalized term. No character is a wildcard. */
export function matchSearchTerms(searchText: SQLiteColumn, terms: string[]): SQL | undefined {
    return and(...terms.map((term) => sql`instr(${searchText}, ${term}) > 0`));
}
