import type { Orm } from '@/database/Database';
import { dayPageTable } from '@/database/calendar/dayPageTable';
import { diaryEntryTable } from '@/database/diary/diaryEntryTable';
import { eventTable } from '@/database/events/eventTable';
import { externalEventTable } from '@/database/externalCalendars/externalTables';
import { searchNotes } from '@/database/notes/noteRepository';
import { noteTable } from '@/database/notes/noteTable';
import { searchReminders } from '@/database/reminders/reminderRepository';
import { allReminderTables } from '@/database/reminders/reminderTables';
import type { SearchQuery } from '@/database/search/SearchQuery';
import { searchDayPages, searchDiaryEntries, searchTasks } from '@/database/search/searchRepository';
import { taskTable } from '@/database/tasks/taskTable';
import { type SearchKind, searchKinds, type SearchResult } from '@/domain/search/SearchResult';
import { extractSnippet } from '@/domain/search/highlightMatches';
import { logSearchProviders } from '@/services/log/logSearchProviders';
import { schoolSearchProviders } from '@/services/school/schoolSearchProviders';

import type { SearchProvider } from './SearchProvider';
import { searchEvents } from './searchEvents';

const providers: SearchProvider[] = [
    { kind: 'event', tables: [eventTable, externalEventTable], listResults: searchEvents },
    { kind: 'task', tables: [taskTable], listResults: searchTasks },
    { kind: 'note', tables: [noteTable], listResults: searchNotes },
    { kind: 'diary', tables: [diaryEntryTable], listResults: searchDiaryEntries },
    { kind: 'page', tables: [dayPageTable], listResults: searchDayPages },
    { kind: 'reminder', tables: allReminderTables, listResults: searchReminders },
    ...logSearchProviders,
    ...schoolSearchProviders
];

export const searchedTables = providers.flatMap((provider) => provider.tables);

export interface SearchGroup {
    kind: SearchKind;
    /** The `text` of each result is its snippet. */
    results: SearchResult[];
    hasMore: boolean;
}

async function searchKind(orm: Orm, query: SearchQuery, kind: SearchKind): Promise<SearchGroup> {
    const resultLists = await Promise.all(
        providers
            .filter((provider) => provider.kind === kind)
            .map((provider) => provider.listResults(orm, { ...query, limit: query.limit + 1 }))
    );
    const results = resultLists.flat();
    return {
        kind,
        results: results
            .slice(0, query.limit)
            .map((result) => ({ ...result, text: extractSnippet(result.text, query.terms) })),
        hasMore: results.length > query.limit
    };
}

/** Returns a group of at most `query.limit` results for each of `kinds` that has any. */
export async function searchRecords(
    orm: Orm,
    query: SearchQuery,
    kinds: readonly SearchKind[] = searchKinds
): Promise<SearchGroup[]> {
    if (query.terms.length === 0) {
        return [];
    }
    const groups = await Promise.all(kinds.map((kind) => searchKind(orm, query, kind)));
    return groups.filter((group) => group.results.length > 0);
}
