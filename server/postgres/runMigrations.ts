import path from 'node:path';

import { runner } from 'node-pg-migrate';

/** Applies pending migrations. Instances that start together take turns through an advisory lock. */
export async function runMigrations(databaseUrl: string, log: (message: string) => void): Promise<void> {
    await runner({
        databaseUrl,
        dir: path.join(__dirname, '../migrations'),
        direction: 'up',
        migrationsTable: 'migrations',
        advisoryLockMode: 'wait',
        log
    });
}
