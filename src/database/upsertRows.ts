import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';

import type { Transaction } from './Database';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

/** Inserts `rows`, replacing those with the same `keyColumns`, and marks `table` as changed. */
export async function upsertRows(
    transaction: Transaction,
    table: SQLiteTable,
    keyColumns: SQLiteColumn[],
    rows: Record<string, unknown>[]
): Promise<void> {
    const set = mapValues(getTableColumns(table), (column) => sql`excluded.${sql.identifier(column.name)}`);
    for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
        await transaction.orm.insert(table).values(batch).onConflictDoUpdate({ target: keyColumns, set });
        transaction.changedTables.add(table);
    }
}
