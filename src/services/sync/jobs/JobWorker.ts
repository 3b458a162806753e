import { z } from 'zod';

import { calculateBackoff, MAX_BACKOFF_MS } from '@/domain/sync/calculateBackoff';
import type { Clock } from '@/platform/clock/Clock';

export const jobSchema = z.object({ id: z.string(), attemptCount: z.int(), nextAttemptTime: z.number() });

export type Job = z.infer<typeof jobSchema>;

export interface JobHandler {
    /** Returns the ids whose work is flagged as pending in SQLite, from which the queue is rebuilt at start-up. */
    listPendingIds: () => Promise<string[]>;
    /** Must be idempotent. Resolving completes the job; rejecting retries it with backoff. */
    runJob: (id: string) => Promise<void>;
    /** Receives each rejection of `runJob`, to log or display. */
    reportFailure: (error: unknown) => void;
    /** Jobs wait while this returns false. Call `retryJobs` when it becomes true. */
    canRun?: () => boolean;
}

interface JobWorkerOptions {
    handler: JobHandler;
    clock: Clock;
    storedJobs: Job[];
    isStarted: () => boolean;
    onChange: () => void;
}

function buildJob(id: string): Job {
    return { id, attemptCount: 0, nextAttemptTime: 0 };
}

/** Runs the jobs of one type, one at a time and in order. A failed job moves to the end. */
export function createJobWorker({ handler, clock, storedJobs, isStarted, onChange }: JobWorkerOptions) {
    let waitingJobs = storedJobs;
    let runningJob: Job | null = null;
    let currentRun = Promise.resolve();
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The worker backs off as well as the job, so that an outage costs one request per delay, not one per job.
    let failureCount = 0;
    let resumeTime = 0;

    function getDelay(job: Job, currentTime: number): number {
        const delay = Math.max(job.nextAttemptTime, resumeTime) - currentTime;
        // A delay above the maximum means that the clock was set back.
        return delay > MAX_BACKOFF_MS ? 0 : delay;
    }

    function removeWaitingJob(id: string) {
        waitingJobs = waitingJobs.filter((job) => job.id !== id);
    }

    async function attemptJob({ id, attemptCount }: Job) {
        try {
            await handler.runJob(id);
            failureCount = 0;
        } catch (error) {
            const getRetryTime = (count: number) => clock.getCurrentTime() + calculateBackoff(count, Math.random());
            failureCount += 1;
            resumeTime = getRetryTime(failureCount);
            removeWaitingJob(id);
            waitingJobs.push({ id, attemptCount: attemptCount + 1, nextAttemptTime: getRetryTime(attemptCount + 1) });
            handler.reportFailure(error);
        }
    }

    /** Starts the first job that is due, or sets a timer for the earliest. */
    function scheduleNextJob() {
        clearTimeout(timer);
        if (runningJob || waitingJobs.length === 0 || !isStarted() || handler.canRun?.() === false) {
            return;
        }
        const currentTime = clock.getCurrentTime();
        const dueJob = waitingJobs.find((job) => getDelay(job, currentTime) <= 0);
        if (!dueJob) {
            const delay = waitingJobs.reduce((minimum, job) => Math.min(minimum, getDelay(job, currentTime)), Infinity);
            timer = setTimeout(scheduleNextJob, delay);
            return;
        }
        removeWaitingJob(dueJob.id);
        runningJob = dueJob;
        currentRun = attemptJob(dueJob).finally(() => {
            runningJob = null;
            onChange();
            scheduleNextJob();
        });
    }

    function resumeWithJobs(jobs: Job[]) {
        waitingJobs = jobs;
        resumeTime = 0;
        onChange();
        scheduleNextJob();
    }

    return {
        handler,
        scheduleNextJob,
        listJobs: () => (runningJob ? [runningJob, ...waitingJobs] : waitingJobs),
        enqueueJobs: (ids: string[]) => {
            const waitingIds = new Set(waitingJobs.map((job) => job.id));
            const newJobs = [...new Set(ids)].filter((id) => !waitingIds.has(id)).map(buildJob);
            if (newJobs.length > 0) {
                resumeWithJobs([...waitingJobs, ...newJobs]);
            }
        },
        prioritizeJob: (id: string) => resumeWithJobs([buildJob(id), ...waitingJobs.filter((job) => job.id !== id)]),
        retryJobs: () => resumeWithJobs(waitingJobs.map((job) => ({ ...job, nextAttemptTime: 0 }))),
        isRunning: () => runningJob !== null,
        waitForCurrentJob: () => currentRun
    };
}

export type JobWorker = ReturnType<typeof createJobWorker>;
