import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/platform/sql/SqlConnection';

import type { RecordOf, RecordType } from './records/syncedTables';

export type Orm = SqliteRemoteDatabase;

/** One local write. `before` is null for a creation and `after` is null for a deletion. */
export interface RecordChange<Type extends RecordType = RecordType> {
    type: Type;
    id: string;
    before: RecordOf<Type> | null;
    after: RecordOf<Type> | null;
}

/** What a committed transaction changed. */
export interface DatabaseChange {
    /** A write to a table that does not sync adds that table itself. */
    changedTables: Set<SQLiteTable>;
    /** Writes made on this device; records that arrive from the server are not listed. */
    recordChanges: RecordChange[];
}

export interface Transaction extends DatabaseChange {
    orm: Orm;
    /** For bulk statements, where Drizzle's query builder costs more than SQLite. */
    connection: SqlConnection;
    /** Epoch milliseconds at which the transaction began. */
    currentTime: number;
    generateId: () => string;
}

/** A transaction waits for every other callback, so a callback must not call `runQuery` or `runTransaction`. */
export interface Database {
    runQuery: <Result>(query: (orm: Orm) => Promise<Result>) => Promise<Result>;
    /** Commits and then notifies subscribers, or rolls back if `write` throws. */
    runTransaction: <Result>(write: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
    /** Returns a function that unsubscribes. */
    subscribeToChanges: (listener: (change: DatabaseChange) => void) => () => void;
}
