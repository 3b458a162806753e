import { randomUUID } from 'node:crypto';

import { readItemSnapshots } from '@/database/sharing/sharedItemRepository';
import { preparePush } from '@/database/sync/pushRepository';
import { deriveShareId } from '@protocol/sharing';

import type { ServerContext } from '../../server/ServerContext';
import { invitePeer } from '../../server/services/connectionService';
import { putShare } from '../../server/services/shareService';
import { pushRecords } from '../../server/services/syncService';
import { seedSharedItems } from '../data/seedSharedItems';
import { openNodeDatabase } from '../node/openNodeDatabase';

import { testAccounts } from './testAccounts';

/** Gives account `ownerId` an event and a timetable, as its device would, and shares both with `peerId`. */
async function shareSampleItems(context: ServerContext, ownerId: string, peerId: string): Promise<void> {
    const database = await openNodeDatabase({ ...context.clock, getTimeZone: () => 'UTC' });
    const items = await database.runTransaction(seedSharedItems);
    await pushRecords(context, ownerId, { checkpoint: null, records: await database.runTransaction(preparePush) });
    const snapshots = await database.runQuery((orm) => readItemSnapshots(orm, items));
    for (const item of items) {
        const { payload, updatedAt = 0 } = snapshots.get(item.itemId) ?? {};
        if (payload) {
            await putShare(context, ownerId, deriveShareId(ownerId, item, peerId), {
                ...item,
                peerId,
                payload,
                updatedAt
            });
        }
    }
}

/** Creates the two test logins, connected and with items shared from the second to the first. */
export async function seedTestAccounts(context: ServerContext): Promise<void> {
    const { accounts } = context.repositories;
    const [firstAccount, secondAccount] = testAccounts;
    if ((await accounts.findByEmail(firstAccount.email)) || (await accounts.findByEmail(secondAccount.email))) {
        return;
    }
    for (const account of testAccounts) {
        await accounts.insertAccount({ ...account, checkpoint: randomUUID() });
        await accounts.setDisplayName(account.userId, account.displayName);
    }
    await invitePeer(context, firstAccount.userId, secondAccount.inviteCode);
    await invitePeer(context, secondAccount.userId, firstAccount.inviteCode);
    await shareSampleItems(context, secondAccount.userId, firstAccount.userId);
}
