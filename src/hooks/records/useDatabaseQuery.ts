import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from '@/database/Database';
import { useAppServices } from '@/hooks/useAppServices';

interface DatabaseQueryOptions<Result> {
    /** Holds every value that `query` depends on. */
    queryKey: QueryKey;
    /** Every table that `query` reads; a change to one runs it again. */
    tables: SQLiteTable[];
    query: (orm: Orm) => Promise<Result>;
    /** Keeps the result of the previous `queryKey` on screen until the new one arrives. */
    keepsPreviousResult?: boolean;
}

/** Returns the live result of `query`, or undefined until it first arrives. A failure goes to the error boundary. */
export function useDatabaseQuery<Result>({
    queryKey,
    tables,
    query,
    keepsPreviousResult = false
}: DatabaseQueryOptions<Result>): Result | undefined {
    const { database } = useAppServices();
    return useQuery({
        queryKey,
        queryFn: () => database.runQuery(query),
        meta: { tables },
        placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
        staleTime: Infinity,
        retry: false,
        throwOnError: true
    }).data;
}
