// The dev API: the production routes with a mailer that prints each code, on PostgreSQL if DATABASE_URL is set.
import type { ServerContext } from '../server/ServerContext';
import { buildServer } from '../server/buildServer';
import type { Mailer } from '../server/mail/Mailer';
import { createDiskMediaStore } from '../server/media/createDiskMediaStore';
import { openPostgresDatabase } from '../server/postgres/PostgresDatabase';
import { createPostgresRepositories } from '../server/postgres/createPostgresRepositories';
import { runMigrations } from '../server/postgres/runMigrations';

import { getApiPort } from './api/apiAddress';
import { createStandInContext } from './api/createStandInContext';
import { devSettings } from './api/devSettings';
import { seedTestAccounts } from './api/seedTestAccounts';

const printingMailer: Mailer = { sendMail: async ({ to, subject }) => console.log(`\nMail to ${to}: ${subject}\n`) };

async function openPersistentStorage(databaseUrl: string): Promise<Partial<ServerContext>> {
    await runMigrations(databaseUrl, console.log);
    return {
        repositories: createPostgresRepositories(openPostgresDatabase(databaseUrl, console.error)),
        mediaStore: createDiskMediaStore(devSettings.MEDIA_DIRECTORY)
    };
}

async function startDevServer(): Promise<void> {
    const { APP_PORT, DATABASE_URL } = devSettings;
    const context = {
        ...createStandInContext(printingMailer),
        ...(DATABASE_URL ? await openPersistentStorage(DATABASE_URL) : {})
    };
    await seedTestAccounts(context);
    const server = await buildServer(context);
    server.addHook('onError', async ({ method, url }, _reply, error) =>
        console.warn(`API ${method} ${url}: ${error.message}`)
    );
    // Every interface, so that a phone on the same network can connect.
    await server.listen({ host: '0.0.0.0', port: getApiPort(APP_PORT) });
}

void startDevServer();
