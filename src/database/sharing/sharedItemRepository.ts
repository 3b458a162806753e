import { and, desc, eq, inArray, max, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import { buildEventPayload, buildTimetablePayload } from '@/domain/sharing/sharePayloads';
import { periodSchema } from '@/schemas/school/period';
import type { OpaqueData } from '@protocol/fields';
import type { SharedItemKey } from '@protocol/sharing';

import type { Orm, Transaction } from '../Database';
import { eventTable } from '../events/eventTable';
import { findRecords, findSyncStates } from '../records/recordReads';
import { syncStateTable } from '../records/syncStateTable';
import { periodTable, timetableTable } from '../school/schoolTables';

import { isShareActive, saveSentShares } from './sentShareRepository';
import { connectionTable, type SentShare, sentShareTable } from './sharingTables';

interface ItemSnapshot {
    /** Null when the item is deleted. */
    payload: OpaqueData | null;
    /** Never decreases as a device receives more writes, so a device that is behind cannot replace a newer share. */
    updatedAt: number;
}

async function readEventPayloads(orm: Orm, ids: string[]) {
    const events = [...(await findRecords(orm, 'event', ids)).values()];
    return { payloads: new Map(events.map((event) => [event.id, buildEventPayload(event)])), childUpdatedAt: 0 };
}

async function readTimetablePayloads(orm: Orm, ids: string[]) {
    const timetables = [...(await findRecords(orm, 'timetable', ids)).values()];
    const rows = await orm.select().from(periodTable).where(inArray(periodTable.timetableId, ids));
    const periods = rows.map((row) => periodSchema.parse(row));
    const periodsByTimetableId = groupBy(periods, 'timetableId');
    // The tombstone of a period does not name its timetable, so the latest write to any period counts.
    const [latestWrite] = await orm
        .select({ updatedAt: max(syncStateTable.updatedAt) })
        .from(syncStateTable)
        .where(eq(syncStateTable.type, 'period'));
    const payloads = new Map<string, OpaqueData>(
        timetables.map((item) => [item.id, buildTimetablePayload(item, periodsByTimetableId[item.id] ?? [])])
    );
    return { payloads, childUpdatedAt: latestWrite?.updatedAt ?? 0 };
}

const payloadReaders = { event: readEventPayloads, timetable: readTimetablePayloads };

/** Returns the current state of `items` by item id. An item that has not reached this device is left out. */
export async function readItemSnapshots(orm: Orm, items: SharedItemKey[]): Promise<Map<string, ItemSnapshot>> {
    const snapshots = new Map<string, ItemSnapshot>();
    for (const itemType of new Set(items.map((item) => item.itemType))) {
        const ids = items.filter((item) => item.itemType === itemType).map((item) => item.itemId);
        const { payloads, childUpdatedAt } = await payloadReaders[itemType](orm, ids);
        for (const { id, deleted, updatedAt } of (await findSyncStates(orm, itemType, ids)).values()) {
            const payload = payloads.get(id) ?? null;
            if (payload || deleted) {
                snapshots.set(id, { payload, updatedAt: Math.max(updatedAt, childUpdatedAt) });
            }
        }
    }
    return snapshots;
}

function reconcileShare(share: SentShare, { payload, updatedAt }: ItemSnapshot): SentShare[] {
    if (payload === null) {
        return [{ ...share, pendingAction: 'delete', isRejected: false }];
    }
    if (share.isRejected) {
        return updatedAt === share.updatedAt ? [] : [{ ...share, isRejected: false }];
    }
    const isOutdated = updatedAt >= share.updatedAt && !isEqual(payload, share.payload);
    return isOutdated && share.pendingAction === null ? [{ ...share, pendingAction: 'update' }] : [];
}

/** Queues an update for each sent share whose item has changed, and a deletion for each whose item is deleted. */
export async function reconcileShares(transaction: Transaction): Promise<void> {
    const shares = await transaction.orm.select().from(sentShareTable).where(isShareActive);
    const snapshots = await readItemSnapshots(transaction.orm, shares);
    const changedShares = shares.flatMap((share) => {
        const snapshot = snapshots.get(share.itemId);
        return snapshot ? reconcileShare(share, snapshot) : [];
    });
    await saveSentShares(transaction, changedShares);
}

export interface SharedItem extends SharedItemKey {
    /** Null while the item has not reached this device. */
    title: string | null;
    peerNames: string[];
    isPending: boolean;
    isRejected: boolean;
}

export const sharedItemTables = [sentShareTable, connectionTable, eventTable, timetableTable];

/** Returns the items that the user shares: timetables, then the events that end last. */
export async function listSharedItems(orm: Orm): Promise<SharedItem[]> {
    const { itemType, itemId, peerId, pendingAction, isRejected } = sentShareTable;
    const title = sql<string | null>`coalesce(${eventTable.title}, ${timetableTable.name})`;
    const rows = await orm
        .select({ itemType, itemId, pendingAction, isRejected, title, peerName: connectionTable.displayName })
        .from(sentShareTable)
        .innerJoin(connectionTable, and(eq(connectionTable.peerId, peerId), isShareActive))
        .leftJoin(eventTable, eq(eventTable.id, itemId))
        .leftJoin(timetableTable, eq(timetableTable.id, itemId))
        .orderBy(desc(itemType), desc(eventTable.spanEnd), itemId, connectionTable.displayName);
    const rowsByItemId = groupBy(rows, 'itemId');
    return uniqBy(rows, 'itemId').map((item) => {
        const shares = rowsByItemId[item.itemId] ?? [];
        return {
            itemType: item.itemType,
            itemId: item.itemId,
            title: item.title,
            peerNames: shares.map((share) => share.peerName),
            isPending: shares.some((share) => share.pendingAction !== null),
            isRejected: shares.some((share) => share.isRejected)
        };
    });
}
