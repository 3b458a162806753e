import type { SqlConnection } from './SqlConnection';
import { openExpoSqlite } from './openExpoSqlite';

export async function openSqlConnection(): Promise<SqlConnection> {
    const connection = await openExpoSqlite();
    await connection.executeScript('PRAGMA journal_mode = WAL');
    return connection;
}
