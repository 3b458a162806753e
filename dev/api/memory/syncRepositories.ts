import { formatRecordKey, MAX_RECORDS_PER_BATCH, type RecordKey, takeWithinByteBudget } from '@protocol/sync';

import type { MediaRepository, RecordRepository } from '../../../server/Repositories';

import { getMemoryAccount, type MemoryState } from './MemoryState';

export function createRecordRepository(state: MemoryState): RecordRepository {
    async function findRecords(userId: string, keys: RecordKey[]) {
        const { records } = getMemoryAccount(state, userId);
        return keys.flatMap((key) => records.get(formatRecordKey(key)) ?? []);
    }

    return {
        findRecords,
        findSummaries: findRecords,
        async listRecordPage(userId, afterVersion, lastVersion) {
            const records = [...getMemoryAccount(state, userId).records.values()];
            const recordsInRange = records.filter(({ version }) => version > afterVersion && version <= lastVersion);
            return takeWithinByteBudget(recordsInRange.slice(0, MAX_RECORDS_PER_BATCH));
        },
        async saveRecords({ userId, syncVersion, storedBytes, checkpoint }, records) {
            const entry = getMemoryAccount(state, userId);
            entry.account = { ...entry.account, syncVersion, storedBytes, checkpoint };
            entry.checkpoints.add(checkpoint);
            for (const record of records) {
                entry.records.delete(formatRecordKey(record));
                entry.records.set(formatRecordKey(record), record);
            }
        },
        hasCheckpoint: async (userId, checkpoint) => state.accounts.get(userId)?.checkpoints.has(checkpoint) ?? false
    };
}

export function createMediaRepository(state: MemoryState): MediaRepository {
    return {
        hasFile: async (userId, key) => state.accounts.get(userId)?.mediaKeys.has(key) ?? false,
        insertFile: async (userId, key) => void getMemoryAccount(state, userId).mediaKeys.add(key)
    };
}
