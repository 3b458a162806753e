import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { listPendingMediaKeys } from '@/database/sync/mediaTransferRepository';
import { clearRejections } from '@/database/sync/syncBacklogRepository';
import type { SyncPhase } from '@/domain/sync/getSyncStatus';
import { ApiError, hasErrorCode, logUnexpectedError } from '@/lib/apiClient';

import type { Session } from './account/Session';
import type { SyncProgress } from './cycle/CycleContext';
import { runSyncCycle } from './cycle/runSyncCycle';
import type { JobQueue } from './jobs/JobQueue';
import { downloadMedia, type MediaContext, uploadMedia } from './media/mediaTransfers';

/** One job stands for every dirty record. */
const CYCLE_JOB_ID = 'all';

export interface SyncActivity {
    phase: SyncPhase;
    /** Set while a cycle that needs several requests is under way. */
    progress: SyncProgress | null;
}

export interface SyncEngine {
    activityStore: StoreApi<SyncActivity>;
    /** Queues a cycle, which waits for any backoff. */
    scheduleCycle: () => void;
    /** Ends every backoff, gives rejected records and files another attempt, and starts a cycle. */
    syncNow: () => Promise<void>;
    /** Resolves once this device has every record and file that the server has. Rejects on the first failure. */
    downloadEverything: () => Promise<void>;
    /** Calls `listener` after each completed cycle. Returns a function that unsubscribes. */
    subscribeToCycles: (listener: () => void) => () => void;
}

/** Registers the `syncRecords`, `uploadMedia` and `downloadMedia` jobs. */
export function createSyncEngine(context: MediaContext, session: Session, jobQueue: JobQueue): SyncEngine {
    const { database } = context;
    const activityStore = createStore<SyncActivity>(() => ({ phase: 'idle', progress: null }));
    const cycleListeners = new Set<() => void>();
    const cycleMutex = new Mutex();

    const listPendingDownloads = () => database.runQuery((orm) => listPendingMediaKeys(orm, 'download'));
    const onProgress = (progress: SyncProgress) =>
        activityStore.setState({ progress: progress.fraction < 1 ? progress : null });

    async function runCycle() {
        activityStore.setState({ phase: 'syncing' });
        try {
            await runSyncCycle({ ...session.getActiveSession(), database, onProgress });
        } catch (error) {
            activityStore.setState({
                phase: hasErrorCode(error, 'unreachable') ? 'offline' : 'failed',
                progress: null
            });
            throw error;
        }
        activityStore.setState({ phase: 'idle' });
        jobQueue.enqueuePendingJobs('uploadMedia');
        jobQueue.enqueuePendingJobs('downloadMedia');
        cycleListeners.forEach((listener) => listener());
    }

    jobQueue.registerHandler('syncRecords', {
        canRun: session.isActive,
        listPendingIds: async () => [CYCLE_JOB_ID],
        runJob: () => cycleMutex.runExclusive(runCycle),
        reportFailure: (error) => logUnexpectedError('Syncing records', error)
    });
    jobQueue.registerHandler('uploadMedia', {
        canRun: session.isActive,
        listPendingIds: () => database.runQuery((orm) => listPendingMediaKeys(orm, 'upload')),
        runJob: (key) => uploadMedia(context, session.getActiveSession().api, key),
        reportFailure: (error) => logUnexpectedError('Uploading a file', error)
    });
    jobQueue.registerHandler('downloadMedia', {
        canRun: session.isActive,
        listPendingIds: listPendingDownloads,
        async runJob(key) {
            if (!(await downloadMedia(context, session.getActiveSession().api, key))) {
                throw new ApiError('not_found', `${key} has not been uploaded yet`);
            }
        },
        reportFailure: (error) => logUnexpectedError('Downloading a file', error)
    });

    return {
        activityStore,
        scheduleCycle: () => jobQueue.enqueueJobs('syncRecords', [CYCLE_JOB_ID]),
        async syncNow() {
            await database.runTransaction(clearRejections);
            jobQueue.prioritizeJob('syncRecords', CYCLE_JOB_ID);
            jobQueue.retryJobs();
        },
        async downloadEverything() {
            await cycleMutex.runExclusive(runCycle);
            for (const key of await listPendingDownloads()) {
                await downloadMedia(context, session.getActiveSession().api, key);
            }
        },
        subscribeToCycles(listener) {
            cycleListeners.add(listener);
            return () => void cycleListeners.delete(listener);
        }
    };
}
