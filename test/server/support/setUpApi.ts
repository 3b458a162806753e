import { randomUUID } from 'node:crypto';

import type { InjectOptions } from 'fastify';

import type { PullReply, PushedRecord, PushReply } from '@protocol/sync';

import { createMailbox } from '../../../dev/api/createMailbox';
import { createStandInContext } from '../../../dev/api/createStandInContext';
import { createTemporaryStorage, type TemporaryStorage } from '../../../dev/api/createTemporaryStorage';
import type { ServerContext } from '../../../server/ServerContext';
import { buildServer } from '../../../server/buildServer';
import { createDiskMediaStore } from '../../../server/media/createDiskMediaStore';
import { openPostgresDatabase, type PostgresDatabase } from '../../../server/postgres/PostgresDatabase';
import { createPostgresRepositories } from '../../../server/postgres/createPostgresRepositories';
import { runMigrations } from '../../../server/postgres/runMigrations';
import { createSession } from '../../../server/services/accountService';

export const backends = ['PostgreSQL', 'the in-memory stand-in'] as const;

type Method = InjectOptions['method'];

export function buildPushedRecord(fields: Partial<PushedRecord> = {}): PushedRecord {
    const record = { type: 'note', id: randomUUID(), data: { body: 'milk' }, deleted: false };
    return { ...record, updatedAt: 1, writeIds: [randomUUID()], baseVersion: 0, ...fields };
}

export async function buildApi(overrides: Partial<ServerContext> = {}) {
    const mailbox = createMailbox();
    const logLines: string[] = [];
    let currentTime = Date.parse('2027-01-14T09:00:00Z');
    const context = { ...createStandInContext(mailbox), clock: { getCurrentTime: () => currentTime }, ...overrides };
    const server = await buildServer(context, { logStream: { write: (line) => logLines.push(line) } });

    function createSender(headers: Record<string, string>) {
        return (method: Method, url: string, payload?: InjectOptions['payload'], extraHeaders = {}) =>
            server.inject({ method, url, payload, headers: { ...headers, ...extraHeaders } });
    }

    /** Returns a client with a new session of the account named `displayName`. */
    async function signIn(displayName = 'Owner') {
        const { accounts } = context.repositories;
        const { token, account } = await createSession(accounts, `${displayName.toLowerCase()}@example.com`);
        await accounts.setDisplayName(account.userId, displayName);
        const sendRequest = createSender({ authorization: `Bearer ${token}` });
        return {
            ...account,
            token,
            sendRequest,
            pushRecords: async (records: PushedRecord[]) =>
                (await sendRequest('POST', '/sync/push', { checkpoint: null, records })).json<PushReply>(),
            pullRecords: async (cursor = 0) =>
                (await sendRequest('GET', `/sync/pull?cursor=${cursor}`)).json<PullReply>(),
            uploadFile: (key: string, content: InjectOptions['payload'], headers = {}) =>
                sendRequest('PUT', `/media/${key}`, content, { 'content-type': 'application/octet-stream', ...headers })
        };
    }

    return {
        context,
        server,
        mailbox,
        logLines,
        signIn,
        sendRequest: createSender({}),
        advanceClock: (minutes: number) => void (currentTime += minutes * 60_000)
    };
}

export type Api = Awaited<ReturnType<typeof buildApi>>;
export type ApiUser = Awaited<ReturnType<Api['signIn']>>;

/** Gives the enclosing suite a migrated temporary database, which is emptied before each test. */
export function setUpPostgres() {
    let postgres: { storage: TemporaryStorage; database: PostgresDatabase } | undefined;

    beforeAll(async () => {
        const storage = await createTemporaryStorage();
        postgres = { storage, database: openPostgresDatabase(storage.databaseUrl, jest.fn()) };
        await runMigrations(storage.databaseUrl, jest.fn());
    });
    beforeEach(() => postgres?.database.executeStatement('TRUNCATE accounts, sign_in_codes, rate_counters CASCADE'));
    afterAll(async () => {
        await postgres?.database.closePool();
        await postgres?.storage.removeStorage();
    });

    function getPostgres() {
        if (!postgres) {
            throw new Error('The temporary database was not created');
        }
        return postgres;
    }

    function buildPostgresApi(overrides: Partial<ServerContext> = {}): Promise<Api> {
        const { storage, database } = getPostgres();
        const mediaStore = createDiskMediaStore(storage.mediaDirectory);
        return buildApi({ repositories: createPostgresRepositories(database), mediaStore, ...overrides });
    }

    return { getPostgres, buildPostgresApi };
}

/** Returns a function that builds the API on `backend`. Running a suite on both keeps the stand-in faithful. */
export function setUpApi(backend: (typeof backends)[number]): typeof buildApi {
    return backend === 'PostgreSQL' ? setUpPostgres().buildPostgresApi : buildApi;
}
