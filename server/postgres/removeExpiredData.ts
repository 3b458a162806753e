import type { MediaStore } from '../media/MediaStore';

import type { PostgresDatabase, SqlRunner } from './PostgresDatabase';
import { createAccountRepository } from './accountRepositories';

/** A device that has not synced lately can still ask for a superseded file. */
const UNREFERENCED_MEDIA_LIFETIME_MS = 7 * 24 * 60 * 60_000;

/** Records are opaque, so a file counts as referenced when its key occurs anywhere in a record's JSON. */
function markUnreferencedFiles({ executeStatement }: SqlRunner, userId: string, currentTime: number) {
    return executeStatement(
        String.raw`
            UPDATE media_files SET unreferenced_since = CASE WHEN unreferenced_since IS NULL THEN $2::bigint END
            WHERE user_id = $1 AND (unreferenced_since IS NULL) <> (key IN (
                SELECT match[1] FROM records, regexp_matches(data_json, '[0-9a-f-]{36}\.(?:json|png|jpg)', 'g') AS match
                WHERE user_id = $1
            ))`,
        [userId, currentTime]
    );
}

function deleteExpiredFileRows({ queryRows }: SqlRunner, userId: string, currentTime: number) {
    return queryRows<{ key: string }>(
        `WITH deleted_files AS (
             DELETE FROM media_files WHERE user_id = $1 AND unreferenced_since <= $2 RETURNING key, byte_count
         ), updated_account AS (
             UPDATE accounts SET stored_bytes = stored_bytes - (SELECT coalesce(sum(byte_count), 0) FROM deleted_files)
             WHERE user_id = $1
         )
         SELECT key FROM deleted_files`,
        [userId, currentTime - UNREFERENCED_MEDIA_LIFETIME_MS]
    );
}

/** Deletes expired codes, counters and sessions, and media that no record has named for a week. */
export async function removeExpiredData(
    database: PostgresDatabase,
    mediaStore: MediaStore,
    currentTime: number
): Promise<void> {
    await database.executeStatement('DELETE FROM sign_in_codes WHERE expires_at <= $1', [currentTime]);
    await database.executeStatement('DELETE FROM rate_counters WHERE expires_at <= $1', [currentTime]);
    await database.executeStatement(`DELETE FROM sessions WHERE last_used_on < current_date - interval '1 year'`);
    const owners = await database.queryRows<{ userId: string }>('SELECT DISTINCT user_id AS "userId" FROM media_files');
    for (const { userId } of owners) {
        await database.runTransaction(async (transaction) => {
            // The lock keeps a push from naming a file between the check and the deletion.
            await createAccountRepository(transaction).lockAccount(userId);
            await markUnreferencedFiles(transaction, userId, currentTime);
            for (const { key } of await deleteExpiredFileRows(transaction, userId, currentTime)) {
                await mediaStore.deleteFile(userId, key);
            }
        });
    }
}
