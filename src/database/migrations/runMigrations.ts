import type { SqlConnection } from '@/platform/sql/SqlConnection';

import { runInSqlTransaction } from '../runInSqlTransaction';

import { migrations } from './migrations';

/** Thrown when a newer release of the app has migrated the database. */
export class NewerDatabaseError extends Error {
    constructor(storedVersion: number, supportedVersion: number) {
        super(`Database user_version is ${storedVersion}; this release supports up to ${supportedVersion}`);
    }
}

/** Applies each pending script in its own transaction. `user_version` counts the scripts applied. */
export async function runMigrations(connection: SqlConnection, scripts: string[] = migrations): Promise<void> {
    const [row] = await connection.executeStatement('PRAGMA user_version', []);
    const storedVersion = Number(row?.[0]);
    if (storedVersion > scripts.length) {
        throw new NewerDatabaseError(storedVersion, scripts.length);
    }
    for (const [index, script] of scripts.slice(storedVersion).entries()) {
        await runInSqlTransaction(connection, async () => {
            await connection.executeScript(script);
            await connection.executeScript(`PRAGMA user_version = ${storedVersion + index + 1}`);
        });
    }
}
