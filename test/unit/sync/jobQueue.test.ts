import { calculateBackoff } from '@/domain/sync/calculateBackoff';
import { loadJobQueue } from '@/services/sync/jobs/JobQueue';
import type { JobHandler } from '@/services/sync/jobs/JobWorker';

import { createTestPlatform } from '../../support/createTestPlatform';

async function startQueue(handler: Partial<JobHandler> = {}, platform = createTestPlatform()) {
    platform.clock.getCurrentTime = () => Date.now();
    const runJob = jest.fn<Promise<void>, [string]>().mockResolvedValue();
    const queue = await loadJobQueue(platform);
    queue.registerHandler('upload', { listPendingIds: async () => [], runJob, reportFailure: jest.fn(), ...handler });
    const stopQueue = queue.startQueue();
    await jest.advanceTimersByTimeAsync(0);
    return { platform, queue, runJob, stopQueue };
}

/** Starts a queue whose only job has failed once. */
async function startQueueInBackoff() {
    const setup = await startQueue();
    setup.runJob.mockRejectedValueOnce(new Error('Offline'));
    setup.queue.enqueueJobs('upload', ['a']);
    await setup.queue.waitUntilIdle();
    return setup;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('calculateBackoff', () => {
    it.each([
        { failureCount: 1, jitter: 0, expectedMs: 1000 },
        { failureCount: 1, jitter: 1, expectedMs: 2000 },
        { failureCount: 4, jitter: 1, expectedMs: 16_000 },
        { failureCount: 2000, jitter: 1, expectedMs: 300_000 }
    ])('is $expectedMs ms after $failureCount failures with jitter $jitter', ({ failureCount, jitter, expectedMs }) => {
        expect(calculateBackoff(failureCount, jitter)).toBe(expectedMs);
    });
});

describe('the job queue', () => {
    it('runs the work that is flagged as pending at start-up', async () => {
        const { runJob } = await startQueue({ listPendingIds: async () => ['a', 'b'] });

        expect(runJob.mock.calls).toEqual([['a'], ['b']]);
    });

    it('runs a job once more, however often it is enqueued while running', async () => {
        const { queue, runJob } = await startQueue();

        queue.enqueueJobs('upload', ['a']);
        queue.enqueueJobs('upload', ['a']);
        queue.enqueueJobs('upload', ['a']);
        await queue.waitUntilIdle();

        expect(runJob).toHaveBeenCalledTimes(2);
    });

    it('runs a prioritized job next', async () => {
        const { queue, runJob } = await startQueue();

        queue.enqueueJobs('upload', ['a', 'b', 'c']);
        queue.prioritizeJob('upload', 'c');
        await queue.waitUntilIdle();

        expect(runJob.mock.calls).toEqual([['a'], ['c'], ['b']]);
    });

    it('retries a failed job after its backoff', async () => {
        const { runJob } = await startQueueInBackoff();

        await jest.advanceTimersByTimeAsync(2000);

        expect(runJob).toHaveBeenCalledTimes(2);
    });

    it('makes one attempt per backoff during an outage, not one per job', async () => {
        const { queue, runJob } = await startQueue();
        runJob.mockRejectedValue(new Error('Offline'));

        queue.enqueueJobs('upload', ['a', 'b', 'c']);
        await jest.advanceTimersByTimeAsync(999);

        expect(runJob).toHaveBeenCalledTimes(1);
    });

    it('ends the backoff on reconnect', async () => {
        const { platform, runJob } = await startQueueInBackoff();

        platform.network.setOnline(true);

        expect(runJob).toHaveBeenCalledTimes(2);
    });

    it('ends the backoff on entering the foreground', async () => {
        const { platform, runJob } = await startQueueInBackoff();

        platform.lifecycle.setForeground(true);

        expect(runJob).toHaveBeenCalledTimes(2);
    });

    it('still retries after the clock is set back by a year', async () => {
        const { runJob } = await startQueueInBackoff();

        jest.setSystemTime(Date.now() - 365 * 86_400_000);
        await jest.advanceTimersByTimeAsync(2000);

        expect(runJob).toHaveBeenCalledTimes(2);
    });

    it('keeps a failed job through a restart', async () => {
        const { platform, stopQueue } = await startQueueInBackoff();
        stopQueue();

        const { runJob } = await startQueue({}, platform);
        await jest.advanceTimersByTimeAsync(2000);

        expect(runJob.mock.calls).toEqual([['a']]);
    });

    it('holds jobs while their handler cannot run', async () => {
        const { runJob } = await startQueue({ listPendingIds: async () => ['a'], canRun: () => false });

        expect(runJob).not.toHaveBeenCalled();
    });
});
