import { Mutex } from 'async-mutex';

import type { Repositories, RepositorySet } from '../../../server/Repositories';

import { createMemoryState } from './MemoryState';
import {
    createAccountRepository,
    createRateCounterRepository,
    createSignInCodeRepository
} from './accountRepositories';
import { createConnectionRepository, createShareRepository } from './sharingRepositories';
import { createMediaRepository, createRecordRepository } from './syncRepositories';

/** The stand-in for PostgreSQL. Transactions run one at a time and never roll back; services throw before writing. */
export function createMemoryRepositories(state = createMemoryState()): Repositories {
    const mutex = new Mutex();
    const repositories: RepositorySet = {
        accounts: createAccountRepository(state),
        signInCodes: createSignInCodeRepository(state),
        rateCounters: createRateCounterRepository(state),
        records: createRecordRepository(state),
        media: createMediaRepository(state),
        connections: createConnectionRepository(state),
        shares: createShareRepository(state)
    };
    return {
        ...repositories,
        runTransaction: (operation) => mutex.runExclusive(() => operation(repositories)),
        checkHealth: () => Promise.resolve()
    };
}
