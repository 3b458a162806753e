import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './Database';

/** Deletes every row of `tables`, without tombstones, and marks them as changed. */
export async function clearTables(transaction: Transaction, tables: SQLiteTable[]): Promise<void> {
    for (const table of tables) {
        await transaction.orm.delete(table);
        transaction.changedTables.add(table);
    }
}
