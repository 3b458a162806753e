import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/platform/sql/SqlConnection';

/**
 * Opens an in-memory SQLite database in Node, for tests, benchmarks and tools. The driver returns rows as objects,
 * so a statement must not select two columns with the same name.
 */
export function openNodeSqlConnection(): SqlConnection & { closeConnection: () => void } {
    const database = new Database();
    return {
        executeScript: async (sql) => database.exec(sql),
        executeStatement: async (sql, parameters) => database.all(sql, parameters).map(Object.values<unknown>),
        closeConnection: () => database.close()
    };
}
