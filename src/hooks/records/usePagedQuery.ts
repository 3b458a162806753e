import type { QueryKey } from '@tanstack/react-query';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { useState } from 'react';

import type { Orm } from '@/database/Database';

import { useDatabaseQuery } from './useDatabaseQuery';

interface PagedQueryOptions<Item> {
    queryKey: QueryKey;
    tables: SQLiteTable[];
    pageSize: number;
    /** Returns the first `limit` items. */
    query: (orm: Orm, limit: number) => Promise<Item[]>;
}

/** Returns the live first pages of a list. `loadMore` adds a page, and is undefined at the end of the list. */
export function usePagedQuery<Item>({ queryKey, tables, pageSize, query }: PagedQueryOptions<Item>) {
    const [limit, setLimit] = useState(pageSize);
    const items = useDatabaseQuery({
        queryKey: [...queryKey, limit],
        tables,
        query: (orm) => query(orm, limit + 1),
        keepsPreviousResult: true
    });
    const hasMore = items !== undefined && items.length > limit;
    return { items: items?.slice(0, limit), loadMore: hasMore ? () => setLimit(limit + pageSize) : undefined };
}
