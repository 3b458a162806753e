import { and, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** GLOB has no escape character; a special character matches itself inside brackets. */
function buildSubstringPattern(term: string): string {
    return `*${term.replace(/[*?[]/g, '[$&]')}*`;
}

/** Matches the rows whose `searchText` contains every normalized term. GLOB scans faster than LIKE and instr. */
export function matchSearchTerms(searchText: SQLiteColumn, terms: string[]): SQL | undefined {
    return and(...terms.map((term) => sql`${searchText} GLOB ${buildSubstringPattern(term)}`));
}
