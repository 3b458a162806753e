import type { Repositories, RepositorySet } from '../Repositories';

import type { PostgresDatabase, SqlRunner } from './PostgresDatabase';
import {
    createAccountRepository,
    createRateCounterRepository,
    createSignInCodeRepository
} from './accountRepositories';
import { createConnectionRepository, createShareRepository } from './sharingRepositories';
import { createMediaRepository, createRecordRepository } from './syncRepositories';

function createRepositorySet(runner: SqlRunner): RepositorySet {
    return {
        accounts: createAccountRepository(runner),
        signInCodes: createSignInCodeRepository(runner),
        rateCounters: createRateCounterRepository(runner),
        records: createRecordRepository(runner),
        media: createMediaRepository(runner),
        connections: createConnectionRepository(runner),
        shares: createShareRepository(runner)
    };
}

export function createPostgresRepositories(database: PostgresDatabase): Repositories {
    return {
        ...createRepositorySet(database),
        runTransaction: (operation) => database.runTransaction((runner) => operation(createRepositorySet(runner))),
        checkHealth: () => database.executeStatement('SELECT 1')
    };
}
