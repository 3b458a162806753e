import { type Page, test } from '@playwright/test';

import type { ServerContext } from '../../server/ServerContext';
import { buildServer } from '../../server/buildServer';
import { getApiPort } from '../api/apiAddress';
import { createMailbox, type Mailbox } from '../api/createMailbox';
import { createStandInContext } from '../api/createStandInContext';
import { createTemporaryStorage } from '../api/createTemporaryStorage';
import { openPostgresStorage } from '../api/openPostgresStorage';
import { seedTestAccounts } from '../api/seedTestAccounts';
import { startGoogleStandIn } from '../api/startGoogleStandIn';

import { START_TIME, WEB_PORT } from './browserSettings';
import { getButton } from './openApp';

const HOST = '127.0.0.1';

export interface ApiFixture {
    context: ServerContext;
    mailbox: Mailbox;
    /** Completes the open sign-in screen. A new account needs `displayName`. */
    signIn: (page: Page, email: string, displayName?: string) => Promise<void>;
}

async function completeSignIn(page: Page, mailbox: Mailbox, email: string, displayName?: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await getButton(page, 'Send code').click();
    await page.getByLabel('Sign-in code').waitFor();
    await page.getByLabel('Sign-in code').fill(mailbox.readSignInCode(email));
    if (displayName) {
        await page.getByLabel('Display name').fill(displayName);
        await getButton(page, 'Finish').click();
    }
    await page.getByRole('heading', { name: 'Sign in', exact: true }).waitFor({ state: 'hidden' });
}

/**
 * Adds the `api` fixture: the real routes on a temporary PostgreSQL database, with the test logins and the Google
 * stand-in, at the address that the dev app derives.
 */
export const testWithApi = test.extend<{ api: ApiFixture }>({
    api: async ({ baseURL }, runTest) => {
        const apiPort = getApiPort(WEB_PORT);
        const { databaseUrl, mediaDirectory, removeStorage } = await createTemporaryStorage();
        const { closePool, ...storage } = await openPostgresStorage(databaseUrl, mediaDirectory);
        const { google, stopStandIn } = await startGoogleStandIn(HOST, apiPort, START_TIME.slice(0, 10));
        const mailbox = createMailbox();
        const context: ServerContext = {
            ...createStandInContext(mailbox),
            ...storage,
            google,
            clock: { getCurrentTime: () => Date.parse(START_TIME) },
            isOriginAllowed: (origin) => origin === baseURL
        };
        await seedTestAccounts(context);
        const server = await buildServer(context);
        await server.listen({ host: HOST, port: apiPort });

        await runTest({ context, mailbox, signIn: (page, ...account) => completeSignIn(page, mailbox, ...account) });

        server.server.closeAllConnections();
        await Promise.all([server.close(), stopStandIn()]);
        await closePool();
        await removeStorage();
    }
});
