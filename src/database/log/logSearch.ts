import { and, desc, sql } from 'drizzle-orm';

import { getNearestOccurrence } from '@/domain/log/anniversaries';
import type { SearchResult } from '@/domain/search/SearchResult';
import { i18n } from '@/lib/i18n';

import type { Orm } from '../Database';
import type { SearchQuery } from '../search/SearchQuery';
import { matchSearchTerms } from '../search/matchSearchTerms';

import { anniversaryTable } from './anniversaryTable';
import { logEntryTable } from './logEntryTable';

export async function searchLogEntries(orm: Orm, { terms, limit }: SearchQuery): Promise<SearchResult[]> {
    const { id, type, day, note, searchText } = logEntryTable;
    const entries = await orm
        .select({ id, type, day, text: note })
        .from(logEntryTable)
        // The literal condition selects the partial index of entries that have a note.
        .where(and(sql`${searchText} <> ''`, matchSearchTerms(searchText, terms)))
        .orderBy(desc(day))
        .limit(limit);
    return entries.map(({ type: logType, ...entry }) => ({
        ...entry,
        title: i18n.t(`log.types.${logType}`),
        path: logType === 'photo' ? `/photos/${entry.id}` : `/day/${entry.day}`
    }));
}

export async function searchAnniversaries(orm: Orm, { terms, limit, today }: SearchQuery): Promise<SearchResult[]> {
    const anniversaries = await orm
        .select()
        .from(anniversaryTable)
        .where(matchSearchTerms(anniversaryTable.searchText, terms))
        .orderBy(anniversaryTable.title)
        .limit(limit);
    return anniversaries.map((anniversary) => ({
        id: anniversary.id,
        title: anniversary.title,
        text: '',
        day: getNearestOccurrence(anniversary, today).day,
        path: `/anniversaries/${anniversary.id}`
    }));
}
