import { and, eq, inArray, isNull, ne, or } from 'drizzle-orm';
import difference from 'lodash/difference';

import { deriveShareId, type Share, type SharedItemKey } from '@protocol/sharing';

import type { Orm, Transaction } from '../Database';
import { upsertRows } from '../upsertRows';

import { type SentShare, sentShareTable } from './sharingTables';

type PendingAction = NonNullable<SentShare['pendingAction']>;

/** A share that waits for its deletion already counts as stopped. */
export const isShareActive = or(isNull(sentShareTable.pendingAction), ne(sentShareTable.pendingAction, 'delete'));

export function saveSentShares(transaction: Transaction, shares: SentShare[]): Promise<void> {
    return upsertRows(transaction, sentShareTable, [sentShareTable.id], shares);
}

export async function findSentShare(orm: Orm, id: string): Promise<SentShare | null> {
    const [share] = await orm.select().from(sentShareTable).where(eq(sentShareTable.id, id));
    return share ?? null;
}

/** The item's `shared` flag is true exactly when this list is not empty. */
export function listItemShares(orm: Orm, itemId: string): Promise<SentShare[]> {
    return orm
        .select()
        .from(sentShareTable)
        .where(and(eq(sentShareTable.itemId, itemId), isShareActive));
}

export async function listPendingShareIds(orm: Orm, actions: PendingAction[]): Promise<string[]> {
    const rows = await orm
        .select({ id: sentShareTable.id })
        .from(sentShareTable)
        .where(and(inArray(sentShareTable.pendingAction, actions), eq(sentShareTable.isRejected, false)));
    return rows.map((row) => row.id);
}

export function buildNewShare(ownerId: string, { itemType, itemId }: SharedItemKey, peerId: string): SentShare {
    const id = deriveShareId(ownerId, { itemType, itemId }, peerId);
    return {
        id,
        ownerId,
        peerId,
        itemType,
        itemId,
        pendingAction: 'create',
        isRejected: false,
        updatedAt: 0,
        payload: null
    };
}

/** Queues the creations and deletions after which `item` is shared with exactly `peerIds`. */
export async function setSharedPeers(
    transaction: Transaction,
    ownerId: string,
    item: SharedItemKey,
    peerIds: string[]
): Promise<void> {
    const shares = await listItemShares(transaction.orm, item.itemId);
    const currentPeerIds = shares.map((share) => share.peerId);
    const newShares = difference(peerIds, currentPeerIds).map((peerId) => buildNewShare(ownerId, item, peerId));
    const stoppedShares = shares
        .filter((share) => !peerIds.includes(share.peerId))
        .map((share): SentShare => ({ ...share, pendingAction: 'delete', isRejected: false }));
    await saveSentShares(transaction, [...newShares, ...stoppedShares]);
}

/** Shares `newItemId` with the people who see `itemId`, as when an edit splits a series in two. */
export async function copyShares(transaction: Transaction, itemId: string, newItemId: string): Promise<void> {
    const shares = await listItemShares(transaction.orm, itemId);
    const copies = shares.map(({ ownerId, itemType, peerId }) =>
        buildNewShare(ownerId, { itemType, itemId: newItemId }, peerId)
    );
    await saveSentShares(transaction, copies);
}

/** Stores the outcome of sending `share`, where null deletes the row, unless another action was queued meanwhile. */
export async function settleShareAction(
    transaction: Transaction,
    share: SentShare,
    outcome: SentShare | null
): Promise<void> {
    if ((await findSentShare(transaction.orm, share.id))?.pendingAction !== share.pendingAction) {
        return;
    }
    if (outcome) {
        await saveSentShares(transaction, [outcome]);
    } else {
        await transaction.orm.delete(sentShareTable).where(eq(sentShareTable.id, share.id));
        transaction.changedTables.add(sentShareTable);
    }
}

export function buildSettledShare(share: Share): SentShare {
    return { ...share, pendingAction: null, isRejected: false };
}

/** Replaces the sent shares with the server's list, except those that have a pending action. */
export async function replaceSentShares(transaction: Transaction, shares: Share[]): Promise<void> {
    await transaction.orm.delete(sentShareTable).where(isNull(sentShareTable.pendingAction));
    transaction.changedTables.add(sentShareTable);
    const pendingRows = await transaction.orm.select({ id: sentShareTable.id }).from(sentShareTable);
    const pendingIds = new Set(pendingRows.map((row) => row.id));
    await saveSentShares(transaction, shares.filter(({ id }) => !pendingIds.has(id)).map(buildSettledShare));
}
