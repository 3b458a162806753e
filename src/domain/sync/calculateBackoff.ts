import { MINUTE_MS, SECOND_MS } from '@/constants/time';

export const MAX_BACKOFF_MS = 5 * MINUTE_MS;

/** Returns the delay after `failureCount` failures in a row. `jitter`, from 0 to 1, picks 50% to 100% of it. */
export function calculateBackoff(failureCount: number, jitter: number): number {
    const fullDelay = Math.min(SECOND_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    return Math.round((fullDelay * (1 + jitter)) / 2);
}
