import { eq, inArray, sql } from 'drizzle-orm';

import type { ExternalOperation } from '@/domain/externalCalendars/ExternalEvent';

import type { Orm, Transaction } from '../Database';

import { type ExternalWrite, externalWriteTable } from './externalTables';

/** Returns the writes in the order in which they were made. */
export function listExternalWrites(orm: Orm, statuses: ExternalWrite['status'][]): Promise<ExternalWrite[]> {
    return orm
        .select()
        .from(externalWriteTable)
        .where(inArray(externalWriteTable.status, statuses))
        .orderBy(sql`rowid`);
}

/** Returns the id of the write, which has the form of a Google event id. */
export async function queueExternalWrite(
    transaction: Transaction,
    calendarId: string,
    operation: ExternalOperation
): Promise<string> {
    const id = transaction.generateId().replaceAll('-', '');
    await transaction.orm.insert(externalWriteTable).values({ id, calendarId, operation, status: 'queued' });
    transaction.changedTables.add(externalWriteTable);
    return id;
}

export async function setExternalWriteStatus(
    transaction: Transaction,
    id: string,
    status: ExternalWrite['status']
): Promise<void> {
    await transaction.orm.update(externalWriteTable).set({ status }).where(eq(externalWriteTable.id, id));
    transaction.changedTables.add(externalWriteTable);
}

export async function deleteExternalWrite(transaction: Transaction, id: string): Promise<void> {
    await transaction.orm.delete(externalWriteTable).where(eq(externalWriteTable.id, id));
    transaction.changedTables.add(externalWriteTable);
}
