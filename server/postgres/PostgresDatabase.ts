import pg from 'pg';

import { RequestError } from '../RequestError';

const CONNECTION_TIMEOUT_MS = 5000;
/** The SQLSTATE classes for a lost connection, exhausted resources and a shutdown. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;

export interface SqlRunner {
    queryRows: <Row extends object>(sql: string, values?: unknown[]) => Promise<Row[]>;
    queryRow: <Row extends object>(sql: string, values?: unknown[]) => Promise<Row | null>;
    executeStatement: (sql: string, values?: unknown[]) => Promise<void>;
}

export interface PostgresDatabase extends SqlRunner {
    runTransaction: <Result>(operation: (transaction: SqlRunner) => Promise<Result>) => Promise<Result>;
    closePool: () => Promise<void>;
}

function rethrowDriverError(cause: unknown): never {
    if (cause instanceof pg.DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(cause.code ?? '')) {
        throw cause;
    }
    throw new RequestError('database_unavailable', 'PostgreSQL is not available', { cause });
}

function createSqlRunner(client: pg.Pool | pg.PoolClient): SqlRunner {
    async function queryRows<Row extends object>(sql: string, values?: unknown[]) {
        return (await client.query<Row>(sql, values).catch(rethrowDriverError)).rows;
    }
    return {
        queryRows,
        queryRow: async <Row extends object>(sql: string, values?: unknown[]) =>
            (await queryRows<Row>(sql, values))[0] ?? null,
        executeStatement: async (sql, values) => void (await queryRows(sql, values))
    };
}

/** Connects on demand, and replaces each connection that is lost, so it outlives a restart of PostgreSQL. */
export function openPostgresDatabase(databaseUrl: string, onConnectionLost: (error: Error) => void): PostgresDatabase {
    const types = new pg.TypeOverrides();
    // Every bigint column holds a safe integer.
    types.setTypeParser(pg.types.builtins.INT8, Number);
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
        types
    });
    pool.on('error', onConnectionLost);

    return {
        ...createSqlRunner(pool),
        async runTransaction(operation) {
            const client = await pool.connect().catch(rethrowDriverError);
            // The pool listens only to idle clients, and an error event without a listener ends the process.
            client.on('error', onConnectionLost);
            const transaction = createSqlRunner(client);
            try {
                await transaction.executeStatement('BEGIN');
                const result = await operation(transaction);
                await transaction.executeStatement('COMMIT');
                return result;
            } catch (error) {
                await client.query('ROLLBACK').catch(onConnectionLost);
                throw error;
            } finally {
                client.off('error', onConnectionLost);
                client.release();
            }
        },
        closePool: () => pool.end()
    };
}
