import { access, constants, mkdir } from 'node:fs/promises';

import type { FastifyInstance } from 'fastify';

import { GOOGLE_CALLBACK_PATH } from '../protocol/google';

import type { GoogleSettings } from './ServerContext';
import { buildServer } from './buildServer';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { createDiskMediaStore } from './media/createDiskMediaStore';
import type { Settings } from './parseSettings';
import { openPostgresDatabase } from './postgres/PostgresDatabase';
import { createPostgresRepositories } from './postgres/createPostgresRepositories';
import { removeExpiredData } from './postgres/removeExpiredData';
import { runMigrations } from './postgres/runMigrations';

const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';
const CLEANUP_INTERVAL_MS = 6 * 60 * 60_000;

function getGoogleSettings({ GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET, PUBLIC_URL }: Settings): GoogleSettings | null {
    if (!GOOGLE_CLIENT_ID || !GOOGLE_CLIENT_SECRET || !PUBLIC_URL) {
        return null;
    }
    return {
        clientId: GOOGLE_CLIENT_ID,
        clientSecret: GOOGLE_CLIENT_SECRET,
        tokenUrl: GOOGLE_TOKEN_URL,
        redirectUri: PUBLIC_URL + GOOGLE_CALLBACK_PATH
    };
}

/** Migrates the database and serves the API on PostgreSQL, SMTP and the disk. */
export async function startServer(settings: Settings): Promise<FastifyInstance> {
    await mkdir(settings.MEDIA_DIRECTORY, { recursive: true });
    await access(settings.MEDIA_DIRECTORY, constants.W_OK);
    const mediaStore = createDiskMediaStore(settings.MEDIA_DIRECTORY);
    const database = openPostgresDatabase(settings.DATABASE_URL, (error) =>
        server.log.warn({ err: error }, 'Lost a PostgreSQL connection')
    );
    const server: FastifyInstance = await buildServer(
        {
            repositories: createPostgresRepositories(database),
            mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
            mediaStore,
            clock: { getCurrentTime: Date.now },
            storageLimitBytes: settings.STORAGE_LIMIT_MB * 1024 * 1024,
            isOriginAllowed: (origin) => settings.ALLOWED_ORIGINS.includes(origin),
            google: getGoogleSettings(settings)
        },
        { logStream: process.stdout, trustedProxies: settings.TRUST_PROXY }
    );
    try {
        await runMigrations(settings.DATABASE_URL, (message) => server.log.debug(message));
    } catch (cause) {
        throw new Error(`Migrating the database at DATABASE_URL failed: ${String(cause)}`, { cause });
    }

    const cleanupTimer = setInterval(() => {
        removeExpiredData(database, mediaStore, Date.now()).catch((error: unknown) =>
            server.log.error({ err: error }, 'Removing expired data failed')
        );
    }, CLEANUP_INTERVAL_MS).unref();
    server.addHook('onClose', async () => {
        clearInterval(cleanupTimer);
        await database.closePool();
    });
    await server.listen({ host: settings.HOST, port: settings.PORT });
    return server;
}
