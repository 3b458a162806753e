import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection } from './SqlConnection';

export const DATABASE_NAME = 'fernday.db';

const MAX_IDLE_STATEMENTS = 100;

export async function openExpoSqlite(): Promise<SqlConnection> {
    const database = await openDatabaseAsync(DATABASE_NAME);
    /** Prepared statements by SQL text, the least recently used first. Reuse halves the calls to the SQLite thread. */
    const idleStatements = new Map<string, SQLiteStatement>();

    async function acquireStatement(sql: string): Promise<SQLiteStatement> {
        const statement = idleStatements.get(sql);
        idleStatements.delete(sql);
        return statement ?? database.prepareAsync(sql);
    }

    async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
        const [oldestSql = sql] = idleStatements.keys();
        const evictedSql = idleStatements.has(sql) || idleStatements.size < MAX_IDLE_STATEMENTS ? sql : oldestSql;
        const evictedStatement = idleStatements.get(evictedSql);
        idleStatements.delete(evictedSql);
        idleStatements.set(sql, statement);
        await evictedStatement?.finalizeAsync();
    }

    return {
        executeScript: (sql) => database.execAsync(sql),
        async executeStatement(sql, parameters) {
            const statement = await acquireStatement(sql);
            const rows = await statement
                .executeForRawResultAsync<Record<string, unknown>>(parameters)
                .then((result) => result.getAllAsync())
                .catch(async (error: unknown) => {
                    await statement.finalizeAsync();
                    throw error;
                });
            await releaseStatement(sql, statement);
            return rows;
        }
    };
}
