import { BATCH_BYTE_BUDGET, MAX_RECORDS_PER_BATCH, type RecordKey } from '../../protocol/sync';
import type { MediaRepository, RecordRepository } from '../Repositories';

import type { SqlRunner } from './PostgresDatabase';

const SUMMARY_COLUMNS = 'type, id, version, byte_count AS "byteCount"';
const RECORD_COLUMNS = `${SUMMARY_COLUMNS}, data_json AS "dataJson", updated_at AS "updatedAt", write_ids AS "writeIds"`;

export function createRecordRepository({ queryRows, queryRow, executeStatement }: SqlRunner): RecordRepository {
    // LIMIT forces one index lookup per key. During a first upload the statistics lag, and a join would scan the account.
    function selectByKeys<Row extends object>(columns: string, userId: string, keys: RecordKey[]) {
        return queryRows<Row>(
            `SELECT found.* FROM unnest($2::text[], $3::uuid[]) AS key (type, id), LATERAL (
                 SELECT ${columns} FROM records WHERE user_id = $1 AND id = key.id AND type = key.type LIMIT 1
             ) AS found`,
            [userId, keys.map((key) => key.type), keys.map((key) => key.id)]
        );
    }

    return {
        findSummaries: (userId, keys) => selectByKeys(SUMMARY_COLUMNS, userId, keys),
        findRecords: (userId, keys) => selectByKeys(RECORD_COLUMNS, userId, keys),
        listRecordPage: (userId, afterVersion, lastVersion) =>
            queryRows(
                `SELECT ${RECORD_COLUMNS} FROM (
                     SELECT *, sum(byte_count) OVER (ORDER BY version) - byte_count AS preceding_bytes
                     FROM records WHERE user_id = $1 AND version > $2 AND version <= $3 ORDER BY version LIMIT $4
                 ) AS page WHERE preceding_bytes < $5 ORDER BY version`,
                [userId, afterVersion, lastVersion, MAX_RECORDS_PER_BATCH, BATCH_BYTE_BUDGET]
            ),
        saveRecords: ({ userId, syncVersion, storedBytes, checkpoint }, records) =>
            executeStatement(
                `WITH updated_account AS (
                     UPDATE accounts SET sync_version = $2, stored_bytes = $3, checkpoint = $4 WHERE user_id = $1
                 ), inserted_checkpoint AS (
                     INSERT INTO checkpoints (user_id, checkpoint) VALUES ($1, $4)
                 )
                 INSERT INTO records (user_id, type, id, version, updated_at, write_ids, byte_count, data_json)
                 SELECT $1, * FROM json_to_recordset($5) AS pushed (
                     type text, id uuid, version bigint, "updatedAt" bigint, "writeIds" uuid[],
                     "byteCount" integer, "dataJson" text
                 )
                 ON CONFLICT (user_id, id, type) DO UPDATE SET
                     version = excluded.version, updated_at = excluded.updated_at, write_ids = excluded.write_ids,
                     byte_count = excluded.byte_count, data_json = excluded.data_json`,
                [userId, syncVersion, storedBytes, checkpoint, JSON.stringify(records)]
            ),
        async hasCheckpoint(userId, checkpoint) {
            const sql = 'SELECT 1 FROM checkpoints WHERE user_id = $1 AND checkpoint = $2';
            return (await queryRow(sql, [userId, checkpoint])) !== null;
        }
    };
}

export function createMediaRepository({ queryRow, executeStatement }: SqlRunner): MediaRepository {
    return {
        hasFile: async (userId, key) =>
            (await queryRow('SELECT 1 FROM media_files WHERE user_id = $1 AND key = $2', [userId, key])) !== null,
        insertFile: (userId, key, byteCount) =>
            executeStatement(
                `INSERT INTO media_files (user_id, key, byte_count)
                 VALUES ($1, $2, $3)`,
                [userId, key, byteCount]
            )
    };
}
