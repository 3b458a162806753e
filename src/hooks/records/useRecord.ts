import { findRecord } from '@/database/records/recordReads';
import { type RecordOf, type RecordType, syncedTables } from '@/database/records/syncedTables';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns undefined while loading and null when the record does not exist. */
export function useRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | null | undefined {
    return useDatabaseQuery({
        queryKey: ['record', type, id],
        tables: [syncedTables[type].table],
        query: (orm) => findRecord(orm, type, id)
    });
}
