import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

type TableWithId = SQLiteTable & { id: SQLiteColumn };

/** Connects a record type to its table, which has one column per record field plus any derived columns. */
export interface SyncedTable<Data, Table extends TableWithId = TableWithId> {
    table: Table;
    schema: z.ZodType<Data>;
    /** Adds the derived columns, which exist for queries and never sync. */
    buildRow: (record: Data) => Table['$inferInsert'];
}

/** Checks at compile time that `buildRow` turns the output of `schema` into a row of `table`. */
export function defineSyncedTable<Data extends { id: string }, Table extends TableWithId>(
    definition: SyncedTable<Data, Table>
): SyncedTable<Data> {
    return definition;
}
