import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/lib/apiClient';
import { postCodeRequest } from '@/services/sync/api/accountApi';
import { fetchMediaFile, fetchRecordPage, postRecords, putMediaFile } from '@/services/sync/api/syncApi';

import { createTemporaryStorage, type TemporaryStorage } from '../../dev/api/createTemporaryStorage';
import { signInOverHttp } from '../../dev/api/signInOverHttp';
import { type ProductionServer, spawnProductionServer } from '../../dev/api/spawnProductionServer';
import { parseSettings } from '../../server/parseSettings';
import { openPostgresDatabase, type PostgresDatabase } from '../../server/postgres/PostgresDatabase';

import { buildPushedRecord } from './support/setUpApi';
import { startDatabaseProxy } from './support/startDatabaseProxy';
import { waitForBlockedQuery } from './support/waitForBlockedQuery';

let storage: TemporaryStorage;
let database: PostgresDatabase;
const cleanupSteps: (() => unknown)[] = [];

async function spawnServer(settings?: Record<string, string>): Promise<ProductionServer> {
    const server = await spawnProductionServer(storage, settings);
    cleanupSteps.unshift(server.stopServer);
    return server;
}

function pushRecord(api: ApiClient) {
    return postRecords(api, { checkpoint: null, records: [buildPushedRecord()] });
}

/** Calls `interrupt` while a push is inside its transaction, and returns the push's reply or error. */
async function interruptPush(api: ApiClient, interrupt: () => void): Promise<unknown> {
    const { outcome } = await database.runTransaction(async (transaction) => {
        await transaction.executeStatement('LOCK TABLE records');
        const outcome = pushRecord(api).catch((error: unknown) => error);
        await waitForBlockedQuery(database);
        interrupt();
        return { outcome };
    });
    return outcome;
}

describe('the production server', () => {
    beforeEach(async () => {
        storage = await createTemporaryStorage();
        database = openPostgresDatabase(storage.databaseUrl, jest.fn());
        cleanupSteps.push(database.closePool, storage.removeStorage);
    });

    afterEach(async () => {
        for (const runStep of cleanupSteps.splice(0)) {
            await runStep();
        }
    });

    it('shares sessions, records and media between two instances that start together', async () => {
        const [first, second] = await Promise.all([spawnServer(), spawnServer()]);
        const { api } = await signInOverHttp(first, 'owner@example.com');
        const key = `${randomUUID()}.png`;
        await pushRecord(api);
        await putMediaFile(api, key, new Uint8Array([1, 2, 3]));

        api.defaults.baseURL = second.url;

        expect((await fetchRecordPage(api, { cursor: 0 })).records).toHaveLength(1);
        expect(await fetchMediaFile(api, key)).toEqual(new Uint8Array([1, 2, 3]));
    });

    it('applies one sign-in rate limit across two instances', async () => {
        const [first, second] = await Promise.all([spawnServer(), spawnServer()]);
        const requestCode = ({ url }: ProductionServer) =>
            postCodeRequest(createApiClient({ baseURL: url }), 'owner@example.com');
        await Promise.all([first, first, first, second, second].map(requestCode));

        await expect(requestCode(second)).rejects.toMatchObject({ code: 'rate_limited' });
    });

    it('finishes an open request and exits with 0 on SIGTERM', async () => {
        const server = await spawnServer();
        const { api } = await signInOverHttp(server, 'owner@example.com');
        let exitCode: Promise<number | null> | undefined;

        const reply = await interruptPush(api, () => {
            exitCode = server.stopServer();
        });

        expect(reply).toMatchObject({ acceptedRecords: [{ version: 1 }] });
        expect(await exitCode).toBe(0);
    });

    describe('an outage of PostgreSQL', () => {
        async function startOutageDuringPush() {
            const proxy = await startDatabaseProxy(storage.databaseUrl);
            cleanupSteps.push(proxy.stopProxy);
            const { api } = await signInOverHttp(
                await spawnServer({ DATABASE_URL: proxy.databaseUrl }),
                'owner@example.com'
            );
            const pushResult = await interruptPush(api, () => proxy.setAvailable(false));
            return { api, proxy, pushResult };
        }

        it('is answered with 503', async () => {
            const { api, pushResult } = await startOutageDuringPush();

            expect(pushResult).toMatchObject({ code: 'database_unavailable' });
            await expect(api.get('/health')).rejects.toMatchObject({ code: 'database_unavailable' });
        });

        it('needs no restart once it ends', async () => {
            const { api, proxy } = await startOutageDuringPush();

            proxy.setAvailable(true);

            expect(await pushRecord(api)).toMatchObject({ acceptedRecords: [{ version: 1 }] });
        });
    });

    it('refuses to start without a required setting', async () => {
        await expect(spawnServer({ SMTP_URL: '' })).rejects.toThrow('SMTP_URL: is required');
    });
});

describe('parseSettings', () => {
    const requiredSettings = {
        DATABASE_URL: 'postgres://db.example.com/fernday',
        SMTP_URL: 'smtps://mail.example.com',
        MAIL_FROM: 'fernday@example.com',
        MEDIA_DIRECTORY: 'media'
    };

    it('reduces each allowed origin to its origin', () => {
        const settings = parseSettings({
            ...requiredSettings,
            ALLOWED_ORIGINS: 'https://a.example.com/, http://b.test:81'
        });

        expect(settings.ALLOWED_ORIGINS).toEqual(['https://a.example.com', 'http://b.test:81']);
    });

    it.each([
        [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL: must be a postgres:// URL'],
        [{ PORT: 'eighty' }, 'PORT: '],
        [{ ALLOWED_ORIGINS: '*' }, 'ALLOWED_ORIGINS.0: must be an http:// or https:// URL'],
        [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY.0: must be an IP address or a CIDR range'],
        [{ GOOGLE_CLIENT_ID: 'id' }, 'GOOGLE_CLIENT_SECRET: must be set together with GOOGLE_CLIENT_ID'],
        [{ GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' }, 'PUBLIC_URL: is required']
    ])('refuses %j', (settings, expectedMessage) => {
        expect(() => parseSettings({ ...requiredSettings, ...settings })).toThrow(expectedMessage);
    });
});
