export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access to it. */
export interface SqlConnection {
    /** Runs one or more statements that have no parameters. */
    executeScript: (sql: string) => Promise<void>;
    /** Runs one statement and returns each row as an array of column values. */
    executeStatement: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
}

/** Thrown when another window of the desktop app holds the database. */
export class DatabaseLockedError extends Error {
    constructor(databaseName: string) {
        super(`Database "${databaseName}" is open in another window`);
    }
}
