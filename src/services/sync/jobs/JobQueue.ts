import throttle from 'lodash/throttle';
import { z } from 'zod';

import { SECOND_MS } from '@/constants/time';
import { logError } from '@/lib/logError';
import type { PlatformServices } from '@/platform/PlatformServices';
import { loadPersistedStore } from '@/stores/loadPersistedStore';

import { createJobWorker, type JobHandler, jobSchema, type JobWorker } from './JobWorker';

/** Keeps the stored value far below AsyncStorage's size limit. `enqueuePendingJobs` recovers the rest. */
const MAX_STORED_JOBS_PER_TYPE = 500;

const storedQueueSchema = z.record(z.string(), z.array(jobSchema));

/** The offline queue. Each job type has its own worker, so a slow upload never delays records. */
export interface JobQueue {
    /** Call while creating the services, before `startQueue`. */
    registerHandler: (type: string, handler: JobHandler) => void;
    /** Adds a job for each id that is not waiting already. An id that is running now runs once more. */
    enqueueJobs: (type: string, ids: string[]) => void;
    /** Adds the jobs that the handler of `type` lists as pending. */
    enqueuePendingJobs: (type: string) => void;
    /** Makes `id` the next job of its type, without backoff. */
    prioritizeJob: (type: string, id: string) => void;
    /** Ends every backoff. The queue calls this itself on reconnect and on entering the foreground. */
    retryJobs: () => void;
    /** Resolves when no job is running; jobs in backoff can remain. */
    waitUntilIdle: () => Promise<void>;
    /** Returns a function that stops the queue. */
    startQueue: () => () => void;
}

type QueuePlatform = Pick<PlatformServices, 'clock' | 'keyValueStore' | 'lifecycle' | 'network'>;

export async function loadJobQueue({ clock, keyValueStore, lifecycle, network }: QueuePlatform): Promise<JobQueue> {
    const store = await loadPersistedStore(keyValueStore, { key: 'jobs', schema: storedQueueSchema, defaults: {} });
    const workers = new Map<string, JobWorker>();
    const openListings = new Set<Promise<void>>();
    let isStarted = false;

    function storeJobs() {
        const entries = [...workers].map(
            ([type, worker]) => [type, worker.listJobs().slice(0, MAX_STORED_JOBS_PER_TYPE)] as const
        );
        store.setState(Object.fromEntries(entries));
    }

    const scheduleStorage = throttle(storeJobs, SECOND_MS);

    function getWorker(type: string): JobWorker {
        const worker = workers.get(type);
        if (!worker) {
            throw new Error(`No handler is registered for job type "${type}"`);
        }
        return worker;
    }

    function enqueuePendingJobs(type: string) {
        const worker = getWorker(type);
        const listing = worker.handler
            .listPendingIds()
            .then(worker.enqueueJobs)
            .catch((error) => logError(`Listing pending ${type} jobs`, error))
            .finally(() => openListings.delete(listing));
        openListings.add(listing);
    }

    const retryJobs = () => workers.forEach((worker) => worker.retryJobs());

    function setStarted(value: boolean) {
        isStarted = value;
        workers.forEach((worker) => worker.scheduleNextJob());
    }

    return {
        enqueuePendingJobs,
        retryJobs,
        registerHandler(type, handler) {
            const storedJobs = store.getState()[type] ?? [];
            const options = { handler, clock, storedJobs, isStarted: () => isStarted, onChange: scheduleStorage };
            workers.set(type, createJobWorker(options));
        },
        enqueueJobs: (type, ids) => getWorker(type).enqueueJobs(ids),
        prioritizeJob: (type, id) => getWorker(type).prioritizeJob(id),
        async waitUntilIdle() {
            const allWorkers = [...workers.values()];
            while (openListings.size > 0 || allWorkers.some((worker) => worker.isRunning())) {
                await Promise.all([...openListings, ...allWorkers.map((worker) => worker.waitForCurrentJob())]);
            }
        },
        startQueue() {
            setStarted(true);
            [...workers.keys()].forEach(enqueuePendingJobs);
            const unsubscribeFromNetwork = network.subscribeToReconnect(retryJobs);
            const unsubscribeFromLifecycle = lifecycle.subscribeToForeground((isForeground) => {
                if (isForeground) {
                    retryJobs();
                }
            });
            return () => {
                unsubscribeFromNetwork();
                unsubscribeFromLifecycle();
                setStarted(false);
                scheduleStorage.cancel();
                storeJobs();
            };
        }
    };
}
