import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './SqlConnection';

export const DATABASE_NAME = 'fernday.db';

export async function openExpoSqlite(): Promise<SqlConnection> {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
        executeScript: (sql) => database.execAsync(sql),
        async executeStatement(sql, parameters) {
            const statement = await database.prepareAsync(sql);
            try {
                const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
                return await result.getAllAsync();
            } finally {
                await statement.finalizeAsync();
            }
        }
    };
}
