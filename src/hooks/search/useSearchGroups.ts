import { useState } from 'react';

import type { SearchKind } from '@/domain/search/SearchResult';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useTimeZone, useToday } from '@/hooks/useClock';
import { searchedTables, searchRecords } from '@/services/search/searchRecords';

const RESULTS_PER_GROUP = 4;
const PAGE_SIZE = 40;

/** Returns the first results of every kind or, given `kind`, pages of that kind's results. */
export function useSearchGroups(terms: string[], kind: SearchKind | null) {
    const [pagedLimit, setPagedLimit] = useState(PAGE_SIZE);
    const query = { terms, limit: kind ? pagedLimit : RESULTS_PER_GROUP, today: useToday(), timeZone: useTimeZone() };
    const search = useDatabaseQuery({
        queryKey: ['search', query, kind],
        tables: searchedTables,
        query: async (orm) => ({ terms, groups: await searchRecords(orm, query, kind ? [kind] : undefined) }),
        keepsPreviousResult: true
    });
    const canLoadMore = kind !== null && search?.groups[0]?.hasMore;
    return {
        groups: search?.groups ?? [],
        /** The terms that `groups` match, which trail `terms` while a query runs. */
        matchedTerms: search?.terms ?? [],
        loadMore: canLoadMore ? () => setPagedLimit(pagedLimit + PAGE_SIZE) : undefined
    };
}
