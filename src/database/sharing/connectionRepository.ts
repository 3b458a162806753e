import { eq, sql } from 'drizzle-orm';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import type { Connection } from '@protocol/sharing';

import type { Orm, Transaction } from '../Database';
import { clearTables } from '../clearTables';
import { upsertRows } from '../upsertRows';

import { connectionTable, receivedEventTable, receivedTimetableTable, sentShareTable } from './sharingTables';

export function listConnections(orm: Orm): Promise<Connection[]> {
    return orm
        .select()
        .from(connectionTable)
        .orderBy(sql`${connectionTable.displayName} COLLATE NOCASE`);
}

export function saveConnections(transaction: Transaction, connections: Connection[]): Promise<void> {
    return upsertRows(transaction, connectionTable, [connectionTable.peerId], connections);
}

/** Writes nothing when the list is unchanged, because the calendar reloads whenever this table changes. */
export async function replaceConnections(transaction: Transaction, connections: Connection[]): Promise<void> {
    if (!isEqual(keyBy(await listConnections(transaction.orm), 'id'), keyBy(connections, 'id'))) {
        await clearTables(transaction, [connectionTable]);
        await saveConnections(transaction, connections);
    }
}

/** Removes the connection with `peerId` and the shares in both directions. */
export async function removePeer(transaction: Transaction, peerId: string): Promise<void> {
    const peerColumns = [
        { table: connectionTable, column: connectionTable.peerId },
        { table: sentShareTable, column: sentShareTable.peerId },
        { table: receivedEventTable, column: receivedEventTable.ownerId },
        { table: receivedTimetableTable, column: receivedTimetableTable.ownerId }
    ];
    for (const { table, column } of peerColumns) {
        await transaction.orm.delete(table).where(eq(column, peerId));
        transaction.changedTables.add(table);
    }
}
