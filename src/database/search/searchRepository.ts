import { desc, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { encodeWallTime } from '@/domain/dates/timeZones';
import type { CachedEvent } from '@/domain/externalCalendars/applyPendingWrite';
import type { SearchResult } from '@/domain/search/SearchResult';
import type { LocalEvent } from '@/schemas/events/event';
import type { Day } from '@/schemas/fields';

import type { Orm } from '../Database';
import { dayPageTable } from '../calendar/dayPageTable';
import { diaryEntryTable } from '../diary/diaryEntryTable';
import { eventTable } from '../events/eventTable';
import { externalEventTable } from '../externalCalendars/externalTables';
import { taskTable } from '../tasks/taskTable';

import type { SearchQuery } from './SearchQuery';
import { matchSearchTerms } from './matchSearchTerms';

/** A sort key for a column of days or instants that puts the values nearest to `today` first. */
export function orderByDistance(column: SQLiteColumn, today: Day): SQL {
    return sql`abs(julianday(${column}) - julianday(${today}))`;
}

export function listMatchingEvents(orm: Orm, { terms, limit, today }: SearchQuery): Promise<LocalEvent[]> {
    const { spanStart, spanEnd, searchText } = eventTable;
    const now = encodeWallTime(today);
    return orm
        .select()
        .from(eventTable)
        .where(matchSearchTerms(searchText, terms))
        .orderBy(sql`max(${spanStart} - ${now}, ${now} - ${spanEnd}, 0)`)
        .limit(limit);
}

/** Returns the occurrence nearest to today of each matching event or series in the cache. */
export function listMatchingCachedEvents(orm: Orm, { terms, limit, today }: SearchQuery): Promise<CachedEvent[]> {
    const columns = getTableColumns(externalEventTable);
    // SQLite takes the other columns of a group from the row that has the minimum.
    const distance = sql<number>`min(${orderByDistance(columns.start, today)})`;
    return orm
        .select({ ...columns, distance })
        .from(externalEventTable)
        .where(matchSearchTerms(columns.searchText, terms))
        .groupBy(columns.calendarId, sql`coalesce(${columns.seriesId}, ${columns.externalId})`)
        .orderBy(distance)
        .limit(limit);
}

export async function searchTasks(orm: Orm, { terms, limit, today }: SearchQuery): Promise<SearchResult[]> {
    const { id, title, note, day, searchText } = taskTable;
    const tasks = await orm
        .select({ id, title, text: note, day })
        .from(taskTable)
        .where(matchSearchTerms(searchText, terms))
        .orderBy(orderByDistance(day, today))
        .limit(limit);
    return tasks.map((task) => ({ ...task, path: `/tasks/${task.id}` }));
}

function searchDayTexts(orm: Orm, table: typeof diaryEntryTable | typeof dayPageTable, { terms, limit }: SearchQuery) {
    return orm
        .select({ id: table.id, text: table.text, day: table.day })
        .from(table)
        .where(matchSearchTerms(table.searchText, terms))
        .orderBy(desc(table.day))
        .limit(limit);
}

export async function searchDiaryEntries(orm: Orm, query: SearchQuery): Promise<SearchResult[]> {
    const entries = await searchDayTexts(orm, diaryEntryTable, query);
    return entries.map((entry) => ({ ...entry, title: '', path: `/diary/${entry.day}` }));
}

export async function searchDayPages(orm: Orm, query: SearchQuery): Promise<SearchResult[]> {
    const pages = await searchDayTexts(orm, dayPageTable, query);
    return pages.map((page) => ({ ...page, title: '', path: `/day/${page.day}?segment=page` }));
}
