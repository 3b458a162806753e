import { DatabaseLockedError, type SqlConnection } from './SqlConnection';
import { DATABASE_NAME, openExpoSqlite } from './openExpoSqlite';

/** Covers a reload, during which the previous page can still hold the lock. */
const LOCK_TIMEOUT_MS = 2000;

let isLockHeld = false;

/** Acquires the database lock for the lifetime of the page. */
function acquireDatabaseLock(): Promise<void> {
    return new Promise((resolve, reject) => {
        navigator.locks
            .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
                resolve();
                // The browser releases the lock when this promise settles, so it never does.
                return new Promise<never>(() => undefined);
            })
            .catch(() => reject(new DatabaseLockedError(DATABASE_NAME)));
    });
}

/** The browser gives the database file to one page at a time; a second page gets `DatabaseLockedError`. */
export async function openSqlConnection(): Promise<SqlConnection> {
    if (!isLockHeld) {
        await acquireDatabaseLock();
        isLockHeld = true;
    }
    return openExpoSqlite();
}
