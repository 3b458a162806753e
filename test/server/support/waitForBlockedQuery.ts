import type { SqlRunner } from '../../../server/postgres/PostgresDatabase';

/** Resolves once `queryCount` queries on the test's database are waiting for a lock. */
export async function waitForBlockedQuery({ queryRows }: SqlRunner, queryCount = 1): Promise<void> {
    const sql = `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    let blockedCount = 0;
    while (blockedCount < queryCount) {
        blockedCount = (await queryRows(sql)).length;
    }
}
