// The dev API: the production routes with a mailer that prints each code, on PostgreSQL if DATABASE_URL is set.
import { buildServer } from '../server/buildServer';
import type { Mailer } from '../server/mail/Mailer';

import { getApiPort } from './api/apiAddress';
import { createStandInContext } from './api/createStandInContext';
import { devSettings } from './api/devSettings';
import { openPostgresStorage } from './api/openPostgresStorage';
import { seedTestAccounts } from './api/seedTestAccounts';
import { startGoogleStandIn } from './api/startGoogleStandIn';

/** Every interface, so that a phone on the same network can connect. */
const HOST = '0.0.0.0';

const printingMailer: Mailer = { sendMail: async ({ to, subject }) => console.log(`\nMail to ${to}: ${subject}\n`) };

async function startDevServer(): Promise<void> {
    const { APP_PORT, DATABASE_URL, MEDIA_DIRECTORY } = devSettings;
    const apiPort = getApiPort(APP_PORT);
    const { google } = await startGoogleStandIn(HOST, apiPort, new Date().toISOString().slice(0, 10));
    const context = {
        ...createStandInContext(printingMailer),
        google,
        ...(DATABASE_URL ? await openPostgresStorage(DATABASE_URL, MEDIA_DIRECTORY) : {})
    };
    await seedTestAccounts(context);
    const server = await buildServer(context);
    server.addHook('onError', async ({ method, url }, _reply, error) =>
        console.warn(`API ${method} ${url}: ${error.message}`)
    );
    await server.listen({ host: HOST, port: apiPort });
}

void startDevServer();
