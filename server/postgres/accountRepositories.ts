import type { AccountRepository, RateCounter, RateCounterRepository, SignInCodeRepository } from '../Repositories';

import type { SqlRunner } from './PostgresDatabase';

const SELECT_ACCOUNT = `
    SELECT user_id AS "userId", email, display_name AS "displayName", invite_code AS "inviteCode",
           sync_version AS "syncVersion", checkpoint, stored_bytes AS "storedBytes"
    FROM accounts`;

export function createAccountRepository({ queryRow, executeStatement }: SqlRunner): AccountRepository {
    return {
        insertAccount: ({ userId, email, inviteCode, checkpoint }) =>
            executeStatement(
                `WITH account AS (
                     INSERT INTO accounts (user_id, email, invite_code, checkpoint) VALUES ($1, $2, $3, $4)
                     ON CONFLICT DO NOTHING RETURNING user_id, checkpoint
                 )
                 INSERT INTO checkpoints (user_id, checkpoint) SELECT user_id, checkpoint FROM account`,
                [userId, email, inviteCode, checkpoint]
            ),
        findByEmail: (email) => queryRow(`${SELECT_ACCOUNT} WHERE email = $1`, [email]),
        findByInviteCode: (inviteCode) => queryRow(`${SELECT_ACCOUNT} WHERE invite_code = $1`, [inviteCode]),
        findBySession: (tokenHash) =>
            queryRow(
                `WITH used_session AS (
                     UPDATE sessions SET last_used_on = current_date WHERE token_hash = $1 AND last_used_on < current_date
                 )
                 ${SELECT_ACCOUNT} JOIN sessions USING (user_id) WHERE token_hash = $1`,
                [tokenHash]
            ),
        lockAccount: (userId) => queryRow(`${SELECT_ACCOUNT} WHERE user_id = $1 FOR NO KEY UPDATE`, [userId]),
        setDisplayName: (userId, displayName) =>
            executeStatement('UPDATE accounts SET display_name = $2 WHERE user_id = $1', [userId, displayName]),
        deleteAccount: (userId) => executeStatement('DELETE FROM accounts WHERE user_id = $1', [userId]),
        insertSession: (tokenHash, userId) =>
            executeStatement('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [tokenHash, userId]),
        deleteSession: (tokenHash) => executeStatement('DELETE FROM sessions WHERE token_hash = $1', [tokenHash])
    };
}

export function createSignInCodeRepository({ queryRow, executeStatement }: SqlRunner): SignInCodeRepository {
    return {
        saveCode: ({ email, codeHash, expiresAt, attemptCount }) =>
            executeStatement(
                `INSERT INTO sign_in_codes (email, code_hash, expires_at, attempt_count) VALUES ($1, $2, $3, $4)
                 ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = $4`,
                [email, codeHash, expiresAt, attemptCount]
            ),
        countAttempt: (email) =>
            queryRow(
                `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1
                 RETURNING email, code_hash AS "codeHash", expires_at AS "expiresAt", attempt_count AS "attemptCount"`,
                [email]
            ),
        async deleteCode(email, codeHash) {
            const sql = 'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING email';
            return (await queryRow(sql, [email, codeHash])) !== null;
        }
    };
}

export function createRateCounterRepository({ queryRow }: SqlRunner): RateCounterRepository {
    return {
        async incrementCounter(key, currentTime, windowMs) {
            const counter = await queryRow<RateCounter>(
                `INSERT INTO rate_counters AS counter (key, request_count, expires_at) VALUES ($1, 1, $3)
                 ON CONFLICT (key) DO UPDATE SET
                     request_count = CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
                     expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
                 RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
                [key, currentTime, currentTime + windowMs]
            );
            if (!counter) {
                throw new Error(`The upsert of rate counter ${key} returned no row`);
            }
            return counter;
        }
    };
}
