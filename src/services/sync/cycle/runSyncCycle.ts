import { applyServerRecords } from '@/database/sync/applyServerRecords';
import { countWaitingRecords } from '@/database/sync/syncBacklogRepository';
import { findSyncPosition, resetSyncPosition, updateSyncPosition } from '@/database/sync/syncPositionRepository';
import { hasErrorCode } from '@/lib/apiClient';

import { fetchRecordPage } from '../api/syncApi';

import type { CycleContext } from './CycleContext';
import { pushDirtyRecords } from './pushDirtyRecords';

async function pullRecords({ database, api, onProgress }: CycleContext): Promise<void> {
    const position = await database.runQuery(findSyncPosition);
    const startCursor = position?.cursor ?? 0;
    let query = { cursor: startCursor, checkpoint: position?.checkpoint ?? undefined };
    const uploadCheckpoint = position?.uploadCheckpoint ?? undefined;
    let hasMorePages = true;
    while (hasMorePages) {
        const page = await fetchRecordPage(api, { ...query, uploadCheckpoint });
        const { records, cursor, checkpoint, latestVersion } = page;
        await database.runTransaction(async (transaction) => {
            await updateSyncPosition(transaction, { cursor, checkpoint });
            await applyServerRecords(transaction, records);
        });
        query = { cursor, checkpoint };
        hasMorePages = cursor < latestVersion;
        const fraction = hasMorePages ? (cursor - startCursor) / (latestVersion - startCursor) : 1;
        onProgress({ direction: 'download', fraction });
    }
}

async function exchangeRecords(context: CycleContext): Promise<void> {
    do {
        await pushDirtyRecords(context);
        await pullRecords(context);
    } while ((await context.database.runQuery(countWaitingRecords)) > 0);
}

/**
 * Pushes and pulls until no record is dirty. Each reply commits in one transaction, so a cycle can stop anywhere.
 * Callers run one cycle at a time.
 */
export async function runSyncCycle(context: CycleContext): Promise<void> {
    const { database, userId } = context;
    await database.runTransaction(async (transaction) => {
        if ((await findSyncPosition(transaction.orm))?.userId !== userId) {
            await resetSyncPosition(transaction, userId);
        }
    });
    try {
        await exchangeRecords(context);
    } catch (error) {
        if (!hasErrorCode(error, 'unknown_checkpoint')) {
            throw error;
        }
        // The server was restored from a backup, so it can lack anything that it once confirmed.
        await database.runTransaction((transaction) => resetSyncPosition(transaction, userId));
        await exchangeRecords(context);
    }
    await database.runTransaction((transaction) =>
        updateSyncPosition(transaction, { lastSyncTime: transaction.currentTime })
    );
}
