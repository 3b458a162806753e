import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

import { applyServerRecords } from '@/database/sync/applyServerRecords';
import { preparePush, storePushResults } from '@/database/sync/pushRepository';
import { countWaitingRecords } from '@/database/sync/syncBacklogRepository';
import { findSyncPosition, updateSyncPosition } from '@/database/sync/syncPositionRepository';
import { countJsonBytes } from '@/domain/sync/countJsonBytes';
import { hasErrorCode } from '@/lib/apiClient';
import { MAX_RECORD_BYTES, type PushedRecord, takeWithinByteBudget } from '@protocol/sync';

import { postRecords } from '../api/syncApi';

import type { CycleContext } from './CycleContext';

function rejectRecord({ database }: CycleContext, record: PushedRecord, code: string): Promise<void> {
    return database.runTransaction((transaction) =>
        storePushResults(transaction, [record], { acceptedRecords: [], rejectedRecords: [{ ...record, code }] })
    );
}

async function sendBatch({ database, api }: CycleContext, records: PushedRecord[]): Promise<void> {
    const { cursor = 0, checkpoint = null } = (await database.runQuery(findSyncPosition)) ?? {};
    const reply = await postRecords(api, { checkpoint, records });
    // Accepted versions are consecutive. If they follow the cursor directly, the pull need not fetch them back.
    const skippedCount = reply.acceptedRecords[0]?.version === cursor + 1 ? reply.acceptedRecords.length : 0;
    await database.runTransaction(async (transaction) => {
        await updateSyncPosition(transaction, { checkpoint: reply.checkpoint, cursor: cursor + skippedCount });
        await storePushResults(transaction, records, reply);
        await applyServerRecords(transaction, reply.conflictingRecords);
    });
}

/** Halves a batch that is refused whole until the record at fault stands alone, so that it blocks no other. */
async function pushBatch(context: CycleContext, records: PushedRecord[]): Promise<void> {
    const [firstRecord] = records;
    if (!firstRecord) {
        return;
    }
    try {
        await sendBatch(context, records);
    } catch (error) {
        if (!hasErrorCode(error, 'too_large', 'invalid_request')) {
            throw error;
        }
        if (records.length === 1) {
            return rejectRecord(context, firstRecord, error.code);
        }
        for (const half of chunk(records, Math.ceil(records.length / 2))) {
            await pushBatch(context, half);
        }
    }
}

export async function pushDirtyRecords(context: CycleContext): Promise<void> {
    const { database, onProgress } = context;
    const totalCount = await database.runQuery(countWaitingRecords);
    let sentCount = 0;
    while (sentCount < totalCount) {
        const records = await database.runTransaction(preparePush);
        if (records.length === 0) {
            return;
        }
        const sizedRecords = records.map((record) => ({ record, byteCount: countJsonBytes(record) }));
        const [oversized, sendable] = partition(sizedRecords, ({ byteCount }) => byteCount > MAX_RECORD_BYTES);
        for (const { record } of oversized) {
            await rejectRecord(context, record, 'too_large');
        }
        const batch = takeWithinByteBudget(sendable).map(({ record }) => record);
        await pushBatch(context, batch);
        sentCount += batch.length + oversized.length;
        onProgress({ direction: 'upload', fraction: sentCount / totalCount });
    }
}
