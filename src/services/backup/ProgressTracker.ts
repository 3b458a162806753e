import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

const MAX_BLOCKING_MS = 50;

/** How the user follows and stops a long operation. */
export interface TaskControl {
    signal: AbortSignal;
    /** `fraction` is from 0 to 1. */
    onProgress: (fraction: number) => void;
}

/** Counts finished steps, lets the UI run, and throws once the operation is cancelled. */
export type ProgressTracker = (stepCount: number) => Promise<void>;

export function createProgressTracker({ signal, onProgress }: TaskControl, totalStepCount: number): ProgressTracker {
    let finishedCount = 0;
    let lastYieldTime = -Infinity;
    return async (stepCount) => {
        finishedCount += stepCount;
        if (performance.now() - lastYieldTime > MAX_BLOCKING_MS) {
            onProgress(finishedCount / Math.max(finishedCount, totalStepCount, 1));
            await yieldToEventLoop();
            lastYieldTime = performance.now();
        }
        if (signal.aborted) {
            throw new Error(`Cancelled after ${finishedCount} of ${totalStepCount} steps`);
        }
    };
}

/** A record is one step; a media file takes about as long as this many records. */
export const STEPS_PER_FILE = 20;
