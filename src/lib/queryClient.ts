import { type Query, QueryClient } from '@tanstack/react-query';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

declare module '@tanstack/react-query' {
    interface Register {
        /** A query refetches when one of its `tables` changes. */
        queryMeta: { tables?: SQLiteTable[] };
    }
}

const CACHE_LIFETIME_MS = 30_000;

export function createQueryClient(): QueryClient {
    // By default React Query pauses while offline, which would also pause reads and writes of the local database.
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', gcTime: CACHE_LIFETIME_MS },
            mutations: { networkMode: 'always', gcTime: 0 }
        }
    });
}

export function invalidateTables(queryClient: QueryClient, changedTables: Set<SQLiteTable>): void {
    const predicate = (query: Query) => query.meta?.tables?.some((table) => changedTables.has(table)) ?? false;
    // An outdated result must not be the first thing a screen sees, because a form would start from it.
    queryClient.removeQueries({ predicate, type: 'inactive' });
    void queryClient.invalidateQueries({ predicate });
}
