import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { removePeer, replaceConnections, saveConnections } from '@/database/sharing/connectionRepository';
import { replaceReceivedShares } from '@/database/sharing/receivedShareRepository';
import { listPendingShareIds, replaceSentShares } from '@/database/sharing/sentShareRepository';
import { reconcileShares } from '@/database/sharing/sharedItemRepository';
import { sentShareTable } from '@/database/sharing/sharingTables';
import { type ApiClient, logUnexpectedError } from '@/lib/apiClient';
import type { AreaServices, CoreServices } from '@/services/CoreServices';
import type { SyncServices } from '@/services/sync/SyncServices';
import type { Connection } from '@protocol/sharing';

import { restoreSharesOnUndo } from './restoreSharesOnUndo';
import { sendShareAction } from './sendShareAction';
import { deleteConnection, fetchConnections, fetchShares, postAcceptance, postInvitation } from './sharingApi';

const REFRESH_JOB_ID = 'all';
const actionsByJobType = { putShare: ['create', 'update'], deleteShare: ['delete'] } as const;

export interface SharingServices extends AreaServices {
    /** How the last refresh of this session ended; `pending` until the first has. */
    refreshStore: StoreApi<{ outcome: 'pending' | 'succeeded' | 'failed' }>;
    /** Fetches connections and shares without waiting for the next sync cycle. */
    refreshNow: () => void;
    invitePeer: (inviteCode: string) => Promise<Connection>;
    acceptInvitation: (connection: Connection) => Promise<Connection>;
    /** Declines, cancels or removes. */
    removeConnection: (connection: Connection) => Promise<void>;
}

export async function createSharingServices(core: CoreServices, sync: SyncServices): Promise<SharingServices> {
    const { database } = core;
    const { engine, jobQueue, session } = sync;
    const refreshStore: SharingServices['refreshStore'] = createStore(() => ({ outcome: 'pending' }));
    const mutex = new Mutex();
    /** Identifies the list of shares that the local tables equal. */
    let entityTag: string | undefined;

    /** Requests take turns, so that a list fetched before a change is never stored after it. */
    function runExclusive<Result>(operation: (api: ApiClient) => Promise<Result>): Promise<Result> {
        return mutex.runExclusive(() => operation(session.getActiveSession().api));
    }

    function runChange<Result>(operation: (api: ApiClient) => Promise<Result>): Promise<Result> {
        return runExclusive((api) => {
            entityTag = undefined;
            return operation(api);
        });
    }

    async function refreshSharing(api: ApiClient) {
        const [connections, shares] = await Promise.all([fetchConnections(api), fetchShares(api, entityTag)]);
        await database.runTransaction(async (transaction) => {
            await replaceConnections(transaction, connections);
            if (shares) {
                await replaceReceivedShares(transaction, shares.receivedShares);
                await replaceSentShares(transaction, shares.sentShares);
            }
            await reconcileShares(transaction);
        });
        entityTag = shares?.entityTag ?? entityTag;
        refreshStore.setState({ outcome: 'succeeded' });
    }

    async function storeConnection(connection: Connection): Promise<Connection> {
        await database.runTransaction((transaction) => saveConnections(transaction, [connection]));
        return connection;
    }

    jobQueue.registerHandler('refreshSharing', {
        canRun: session.isActive,
        listPendingIds: async () => [],
        runJob: () => runExclusive(refreshSharing),
        reportFailure(error) {
            refreshStore.setState({ outcome: 'failed' });
            logUnexpectedError('Refreshing shares', error);
        }
    });
    for (const [type, actions] of Object.entries(actionsByJobType)) {
        jobQueue.registerHandler(type, {
            canRun: session.isActive,
            listPendingIds: () => database.runQuery((orm) => listPendingShareIds(orm, [...actions])),
            runJob: (id) => runChange((api) => sendShareAction(database, api, id)),
            reportFailure: (error) => logUnexpectedError(`Running ${type}`, error)
        });
    }

    const refreshNow = () => jobQueue.prioritizeJob('refreshSharing', REFRESH_JOB_ID);

    return {
        refreshStore,
        refreshNow,
        invitePeer: (inviteCode) => runChange((api) => postInvitation(api, inviteCode).then(storeConnection)),
        // The refresh removes an invitation that its sender has cancelled.
        acceptInvitation: ({ id }) =>
            runChange((api) => postAcceptance(api, id).then(storeConnection)).finally(refreshNow),
        removeConnection: ({ id, peerId }) =>
            runChange(async (api) => {
                await deleteConnection(api, id);
                await database.runTransaction((transaction) => removePeer(transaction, peerId));
            }),
        startBackgroundWork() {
            const stopFunctions = [
                engine.subscribeToCycles(refreshNow),
                restoreSharesOnUndo(core),
                database.subscribeToChanges(({ changedTables }) => {
                    if (changedTables.has(sentShareTable)) {
                        Object.keys(actionsByJobType).forEach(jobQueue.enqueuePendingJobs);
                    }
                }),
                session.store.subscribe(() => {
                    entityTag = undefined;
                    refreshStore.setState({ outcome: 'pending' });
                })
            ];
            return () => stopFunctions.forEach((stop) => stop());
        }
    };
}
