import { and, eq, inArray } from 'drizzle-orm';
import chunk from 'lodash/chunk';

import type { Orm } from '../Database';
import { ROWS_PER_STATEMENT } from '../upsertRows';

import { type SyncState, syncStateTable } from './syncStateTable';
import { type RecordOf, type RecordType, syncedTables } from './syncedTables';

async function selectByIds<Row extends { id: string }>(
    ids: string[],
    selectBatch: (batchIds: string[]) => Promise<Row[]>
): Promise<Map<string, Row>> {
    const rowsById = new Map<string, Row>();
    for (const batchIds of chunk(ids, ROWS_PER_STATEMENT)) {
        for (const row of await selectBatch(batchIds)) {
            rowsById.set(row.id, row);
        }
    }
    return rowsById;
}

/** Returns the existing records among `ids`, by id and without their derived columns. */
export function findRecords<Type extends RecordType>(
    orm: Orm,
    type: Type,
    ids: string[]
): Promise<Map<string, RecordOf<Type>>> {
    const { table, schema } = syncedTables[type];
    return selectByIds(ids, async (batchIds) => {
        const rows = await orm.select().from(table).where(inArray(table.id, batchIds));
        return rows.map((row) => schema.parse(row));
    });
}

export async function findRecord<Type extends RecordType>(
    orm: Orm,
    type: Type,
    id: string
): Promise<RecordOf<Type> | null> {
    const records = await findRecords(orm, type, [id]);
    return records.get(id) ?? null;
}

export function findSyncStates(orm: Orm, type: string, ids: string[]): Promise<Map<string, SyncState>> {
    return selectByIds(ids, (batchIds) =>
        orm
            .select()
            .from(syncStateTable)
            .where(and(eq(syncStateTable.type, type), inArray(syncStateTable.id, batchIds)))
    );
}
