import { eq } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import type { Database } from '@/database/Database';
import { findRecords } from '@/database/records/recordReads';
import { deleteRecords, saveRecords } from '@/database/records/recordWrites';
import { syncStateTable } from '@/database/records/syncStateTable';
import type { RecordOf, RecordType } from '@/database/records/syncedTables';

/** Shorthands for reading and writing records, each in its own transaction. */
export function createRecordAccess(database: Database) {
    function listRecords<Type extends RecordType>(type: Type): Promise<RecordOf<Type>[]> {
        return database.runQuery(async (orm) => {
            const rows = await orm
                .select({ id: syncStateTable.id })
                .from(syncStateTable)
                .where(eq(syncStateTable.type, type));
            const ids = rows.map((row) => row.id);
            return sortBy([...(await findRecords(orm, type, ids)).values()], 'id');
        });
    }

    return {
        listRecords,
        listNoteBodies: async () => (await listRecords('note')).map(({ body }) => body).sort(),
        saveRecords: <Type extends RecordType>(type: Type, records: RecordOf<Type>[]) =>
            database.runTransaction((transaction) => saveRecords(transaction, type, records)),
        deleteRecord: (type: RecordType, id: string) =>
            database.runTransaction((transaction) => deleteRecords(transaction, type, [id]))
    };
}
