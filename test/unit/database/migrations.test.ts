import { NewerDatabaseError, runMigrations } from '@/database/migrations/runMigrations';
import { recordTypes, syncedTables } from '@/database/records/syncedTables';

import { openNodeSqlConnection } from '../../../dev/node/openNodeSqlConnection';
import { openTestDatabase } from '../../support/openTestDatabase';

const FIRST_SCRIPT = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first');";

describe('runMigrations', () => {
    it('applies only the scripts that were added since the last run', async () => {
        const connection = openNodeSqlConnection();
        await runMigrations(connection, [FIRST_SCRIPT]);

        await runMigrations(connection, [FIRST_SCRIPT, 'ALTER TABLE items ADD size INTEGER DEFAULT 3']);

        expect(await connection.executeStatement('SELECT * FROM items', [])).toEqual([['first', 3]]);
    });

    it('rolls back a script that fails part way', async () => {
        const connection = openNodeSqlConnection();

        await expect(runMigrations(connection, [FIRST_SCRIPT, 'DELETE FROM items; INVALID;'])).rejects.toThrow();

        expect(await connection.executeStatement('SELECT * FROM items', [])).toEqual([['first']]);
    });

    it('refuses a database that a newer release migrated', async () => {
        const connection = openNodeSqlConnection();
        await runMigrations(connection, [FIRST_SCRIPT]);

        await expect(runMigrations(connection, [])).rejects.toThrow(NewerDatabaseError);
    });
});

it.each(recordTypes)('creates every column of the %s table', async (type) => {
    const database = await openTestDatabase();

    const rows = await database.runQuery((orm) => orm.select().from(syncedTables[type].table).limit(0));

    expect(rows).toEqual([]);
});
