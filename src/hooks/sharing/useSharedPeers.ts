import type { Transaction } from '@/database/Database';
import { listItemShares, setSharedPeers } from '@/database/sharing/sentShareRepository';
import { sentShareTable } from '@/database/sharing/sharingTables';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useSession } from '@/hooks/sync/useSession';
import type { SharedItemKey } from '@protocol/sharing';

/** Returns the ids of the people with whom the item is shared, or undefined while loading. */
export function useSharedPeerIds(itemId: string): string[] | undefined {
    return useDatabaseQuery({
        queryKey: ['sharedPeerIds', itemId],
        tables: [sentShareTable],
        query: async (orm) => (await listItemShares(orm, itemId)).map((share) => share.peerId)
    });
}

/** Returns a write that shares `item` with exactly `peerIds`. Signed out there are no peers, and it does nothing. */
export function useSetSharedPeers(): (
    transaction: Transaction,
    item: SharedItemKey,
    peerIds: string[]
) => Promise<void> {
    const { account } = useSession();
    return async (transaction, item, peerIds) => {
        if (account) {
            await setSharedPeers(transaction, account.userId, item, peerIds);
        }
    };
}
