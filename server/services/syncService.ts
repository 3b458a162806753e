import { randomUUID } from 'node:crypto';

import {
    formatRecordKey,
    MAX_RECORD_BYTES,
    type PullQuery,
    type PullReply,
    type PushedRecord,
    type PushReply,
    type PushRequest,
    type ServerRecord,
    takeWithinByteBudget
} from '../../protocol/sync';
import type { RecordSummary, RepositorySet, StoredAccount, StoredRecord } from '../Repositories';
import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';

import { lockOwnAccount } from './accountService';
import { parseOpaqueData, serializeOpaqueData } from './opaqueData';

/** Charged for the key and ancestry of each record, so that tombstones count towards the storage limit. */
const RECORD_OVERHEAD_BYTES = 256;

interface PushPlan {
    acceptedRecords: StoredRecord[];
    conflicts: RecordSummary[];
    rejectedRecords: PushReply['rejectedRecords'];
    storedBytes: number;
}

function buildStoredRecord({ type, id, data, updatedAt, writeIds }: PushedRecord, version: number): StoredRecord {
    const dataJson = data && serializeOpaqueData(`data of ${formatRecordKey({ type, id })}`, data);
    const byteCount = Buffer.byteLength(dataJson ?? '') + RECORD_OVERHEAD_BYTES;
    return { type, id, dataJson, updatedAt, writeIds, version, byteCount };
}

function buildServerRecord({ dataJson, byteCount, ...fields }: StoredRecord): ServerRecord {
    return { ...fields, data: dataJson === null ? null : parseOpaqueData(dataJson), deleted: dataJson === null };
}

/** A client holds an unknown checkpoint after the database is restored from an earlier backup. */
export async function assertKnownCheckpoint(
    { records }: RepositorySet,
    account: StoredAccount,
    checkpoint?: string | null
): Promise<void> {
    if (checkpoint && checkpoint !== account.checkpoint && !(await records.hasCheckpoint(account.userId, checkpoint))) {
        throw new RequestError('unknown_checkpoint', `checkpoint ${checkpoint} is not in this account's history`);
    }
}

function planPush(
    account: StoredAccount,
    records: PushedRecord[],
    summaries: RecordSummary[],
    storageLimitBytes: number
): PushPlan {
    const summariesByKey = new Map(summaries.map((summary) => [formatRecordKey(summary), summary]));
    const plan: PushPlan = {
        acceptedRecords: [],
        conflicts: [],
        rejectedRecords: [],
        storedBytes: account.storedBytes
    };
    for (const record of records) {
        const summary = summariesByKey.get(formatRecordKey(record));
        const storedRecord = buildStoredRecord(record, account.syncVersion + plan.acceptedRecords.length + 1);
        const addedBytes = storedRecord.byteCount - (summary?.byteCount ?? 0);
        if (summary && summary.version !== record.baseVersion) {
            plan.conflicts.push(summary);
        } else if (storedRecord.byteCount > MAX_RECORD_BYTES) {
            plan.rejectedRecords.push({ type: record.type, id: record.id, code: 'too_large' });
        } else if (addedBytes > 0 && plan.storedBytes + addedBytes > storageLimitBytes) {
            plan.rejectedRecords.push({ type: record.type, id: record.id, code: 'storage_full' });
        } else {
            plan.acceptedRecords.push(storedRecord);
            plan.storedBytes += addedBytes;
        }
    }
    return plan;
}

export async function pushRecords(
    { repositories, storageLimitBytes }: ServerContext,
    userId: string,
    { checkpoint, records }: PushRequest
): Promise<PushReply> {
    if (new Set(records.map(formatRecordKey)).size < records.length) {
        throw new RequestError('invalid_request', 'records lists the same type and id more than once');
    }
    return repositories.runTransaction(async (transaction) => {
        // The lock makes versions commit in order; otherwise a pull could pass a version that commits later.
        let account = await lockOwnAccount(transaction, userId);
        await assertKnownCheckpoint(transaction, account, checkpoint);
        const summaries = await transaction.records.findSummaries(userId, records);
        const plan = planPush(account, records, summaries, storageLimitBytes);
        if (plan.acceptedRecords.length > 0) {
            const syncVersion = account.syncVersion + plan.acceptedRecords.length;
            account = { ...account, syncVersion, storedBytes: plan.storedBytes, checkpoint: randomUUID() };
            await transaction.records.saveRecords(account, plan.acceptedRecords);
        }
        const conflicts = takeWithinByteBudget(plan.conflicts);
        const conflictingRecords = conflicts.length > 0 ? await transaction.records.findRecords(userId, conflicts) : [];
        return {
            checkpoint: account.checkpoint,
            acceptedRecords: plan.acceptedRecords.map(({ type, id, version }) => ({ type, id, version })),
            conflictingRecords: conflictingRecords.map(buildServerRecord),
            rejectedRecords: plan.rejectedRecords
        };
    });
}

/** Reads only up to `account.syncVersion`, so that `account.checkpoint` covers every record returned. */
export async function pullRecords(
    { repositories }: ServerContext,
    account: StoredAccount,
    { cursor, checkpoint, uploadCheckpoint }: PullQuery
): Promise<PullReply> {
    await assertKnownCheckpoint(repositories, account, checkpoint);
    await assertKnownCheckpoint(repositories, account, uploadCheckpoint);
    const { userId, syncVersion } = account;
    const records = cursor < syncVersion ? await repositories.records.listRecordPage(userId, cursor, syncVersion) : [];
    return {
        checkpoint: account.checkpoint,
        records: records.map(buildServerRecord),
        cursor: records.at(-1)?.version ?? syncVersion,
        latestVersion: syncVersion
    };
}
