import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';

import { hashSecret } from './hashSecret';

const MINUTE_MS = 60_000;

const rateLimits = {
    codesPerEmail: { maxCount: 5, windowMinutes: 15 },
    codesPerAddress: { maxCount: 30, windowMinutes: 15 },
    guessesPerAddress: { maxCount: 60, windowMinutes: 15 },
    googleRequestsPerAddress: { maxCount: 60, windowMinutes: 1 },
    invitationsPerAccount: { maxCount: 20, windowMinutes: 60 }
};

/** Counts a request by `subject` in the database, so that the limit holds across server instances. */
export async function enforceRateLimit(
    { repositories, clock }: ServerContext,
    limitName: keyof typeof rateLimits,
    subject: string
): Promise<void> {
    const { maxCount, windowMinutes } = rateLimits[limitName];
    const currentTime = clock.getCurrentTime();
    const key = hashSecret(`${limitName}:${subject}`);
    const counter = await repositories.rateCounters.incrementCounter(key, currentTime, windowMinutes * MINUTE_MS);
    if (counter.requestCount > maxCount) {
        throw new RequestError('rate_limited', `${limitName} is limited to ${maxCount} in ${windowMinutes} minutes`, {
            retryAfterSeconds: Math.ceil((counter.expiresAt - currentTime) / 1000)
        });
    }
}
