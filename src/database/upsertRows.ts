import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';

import type { SqlValue } from '@/platform/sql/SqlConnection';

import type { Transaction } from './Database';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

function quoteName({ name }: SQLiteColumn): string {
    return `"${name}"`;
}

function encodeValue(column: SQLiteColumn, value: unknown): SqlValue {
    if (value === null || value === undefined) {
        return null;
    }
    const encodedValue = column.mapToDriverValue(value);
    if (typeof encodedValue === 'string') {
        // SQLite drivers end a string at U+0000, which would drop the rest of a pasted text.
        return encodedValue.replaceAll('\0', '\uFFFD');
    }
    if (typeof encodedValue !== 'number') {
        throw new TypeError(`Column ${column.name} cannot store a value of type ${typeof encodedValue}`);
    }
    return encodedValue;
}

/**
 * Inserts `rows`, replacing those with the same `keyColumns`, and marks `table` as changed. A missing field is NULL.
 * The SQL is assembled here because Drizzle takes longer to build a many-row insert than SQLite takes to run it.
 */
export async function upsertRows(
    transaction: Transaction,
    table: SQLiteTable,
    keyColumns: SQLiteColumn[],
    rows: Record<string, unknown>[]
): Promise<void> {
    const fields = Object.entries<SQLiteColumn>(getTableColumns(table));
    const names = fields.map(([, column]) => quoteName(column));
    const rowPlaceholders = `(${names.map(() => '?').join()})`;
    const assignments = names.map((name) => `${name} = excluded.${name}`);
    for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
        await transaction.connection.executeStatement(
            `INSERT INTO "${getTableName(table)}" (${names.join()}) VALUES ${batch.map(() => rowPlaceholders).join()}
             ON CONFLICT (${keyColumns.map(quoteName).join()}) DO UPDATE SET ${assignments.join()}`,
            batch.flatMap((row) => fields.map(([field, column]) => encodeValue(column, row[field])))
        );
        transaction.changedTables.add(table);
    }
}
