import { type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from './Database';

function formatJsonValue({ name, dataType }: SQLiteColumn): string {
    if (dataType === 'boolean') {
        return `json(CASE "${name}" WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
    }
    return dataType === 'json' ? `json("${name}")` : `"${name}"`;
}

/**
 * Returns the same rows as `orm.select`, in no particular order, for queries that read hundreds of them. SQLite
 * returns one JSON text, because parsing it costs less than passing each value through the driver and Drizzle.
 */
export async function selectRows<Columns extends Record<string, SQLiteColumn>>(
    orm: Orm,
    table: SQLiteTable,
    columns: Columns,
    condition: SQL | undefined
): Promise<InferColumnsDataTypes<Columns>[]> {
    const members = Object.entries(columns).map(([field, column]) => `'${field}', ${formatJsonValue(column)}`);
    const json = sql<string>`json_group_array(json_object(${sql.raw(members.join())}))`;
    const results = await orm.select({ json }).from(table).where(condition);
    return results.flatMap((result) => JSON.parse(result.json) as InferColumnsDataTypes<Columns>[]);
}
