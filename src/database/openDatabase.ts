import { Semaphore } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { PlatformServices } from '@/platform/PlatformServices';
import type { SqlConnection, SqlValue } from '@/platform/sql/SqlConnection';

import type { Database, DatabaseChange, Orm } from './Database';
import { runMigrations } from './migrations/runMigrations';
import { runInSqlTransaction } from './runInSqlTransaction';
import { insertDefaultCategories, listCategories } from './settings/categoryRepository';

const MAX_CONCURRENT_QUERIES = 16;

export type DatabasePlatform = Pick<PlatformServices, 'openSqlConnection' | 'clock' | 'generateId'>;

function createOrm(connection: SqlConnection): Orm {
    return drizzle(async (sql, parameters: SqlValue[], method) => {
        if (method === 'get') {
            throw new Error('Drizzle method "get" is not supported; use limit(1) and take the first row');
        }
        return { rows: await connection.executeStatement(sql, parameters) };
    });
}

/** Opens the database, applies pending migrations and gives a new database its default records. */
export async function openDatabase({ openSqlConnection, clock, generateId }: DatabasePlatform): Promise<Database> {
    const connection = await openSqlConnection();
    await runMigrations(connection);

    const orm = createOrm(connection);
    // Every caller shares one connection, so an unguarded query would run inside another caller's transaction.
    // A query takes one permit and a transaction takes all of them.
    const semaphore = new Semaphore(MAX_CONCURRENT_QUERIES);
    const listeners = new Set<(change: DatabaseChange) => void>();

    const database: Database = {
        runQuery: (query) => semaphore.runExclusive(() => query(orm)),
        async runTransaction(write) {
            const change: DatabaseChange = { changedTables: new Set(), recordChanges: [] };
            const runWrite = () =>
                write({ ...change, orm, connection, generateId, currentTime: clock.getCurrentTime() });
            const result = await semaphore.runExclusive(
                () => runInSqlTransaction(connection, runWrite),
                MAX_CONCURRENT_QUERIES
            );
            if (change.changedTables.size > 0) {
                listeners.forEach((listener) => listener(change));
            }
            return result;
        },
        subscribeToChanges(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        }
    };

    if ((await listCategories(orm)).length === 0) {
        await database.runTransaction(insertDefaultCategories);
    }
    return database;
}
