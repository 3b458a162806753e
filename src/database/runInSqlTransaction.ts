import { logError } from '@/lib/logError';
import type { SqlConnection } from '@/platform/sql/SqlConnection';

export async function runInSqlTransaction<Result>(
    connection: SqlConnection,
    runStatements: () => Promise<Result>
): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
        const result = await runStatements();
        await connection.executeScript('COMMIT');
        return result;
    } catch (error) {
        // After SQLITE_FULL or SQLITE_IOERR the transaction is already rolled back, and ROLLBACK itself fails.
        await connection.executeScript('ROLLBACK').catch((rollbackError) => logError('ROLLBACK', rollbackError));
        throw error;
    }
}
