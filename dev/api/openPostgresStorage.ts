import { createDiskMediaStore } from '../../server/media/createDiskMediaStore';
import { openPostgresDatabase } from '../../server/postgres/PostgresDatabase';
import { createPostgresRepositories } from '../../server/postgres/createPostgresRepositories';
import { runMigrations } from '../../server/postgres/runMigrations';

/** Migrates the database, and returns the production repositories and media store. */
export async function openPostgresStorage(databaseUrl: string, mediaDirectory: string) {
    await runMigrations(databaseUrl, () => undefined);
    const database = openPostgresDatabase(databaseUrl, (error) => console.warn(`PostgreSQL: ${error.message}`));
    return {
        repositories: createPostgresRepositories(database),
        mediaStore: createDiskMediaStore(mediaDirectory),
        closePool: database.closePool
    };
}
