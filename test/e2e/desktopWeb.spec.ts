import { type BrowserContext, chromium, expect, test } from '@playwright/test';

import { downloadExport, pickRestoreFile } from '../../dev/browser/backupActions';
import { getLaunchOptions } from '../../dev/browser/browserSettings';
import { getButton, selectSettingsSection } from '../../dev/browser/openApp';
import { PRODUCTION_URL, serveProductionExport } from '../support/serveProductionExport';

let stopServer: () => void;
let browserContext: BrowserContext;

/** Starts Chromium on this test's profile, which keeps its storage between starts. */
async function startBrowser(path: string, options = { offline: false }) {
    browserContext = await chromium.launchPersistentContext(test.info().outputPath('profile'), {
        ...getLaunchOptions(),
        ...options,
        viewport: { width: 1440, height: 900 }
    });
    const page = await browserContext.newPage();
    await page.goto(PRODUCTION_URL + path);
    return page;
}

test.beforeEach(async () => {
    stopServer = await serveProductionExport();
});

test.afterEach(async () => {
    await browserContext.close();
    stopServer();
});

test('restarted with no network, the app opens with its data', async () => {
    const page = await startBrowser('/notes');
    await getButton(page, 'New note').last().click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Ski weekend');
    await page.getByText('Saved').waitFor();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await browserContext.close();
    stopServer();

    const offlinePage = await startBrowser('/notes', { offline: true });

    await expect(getButton(offlinePage, /^Ski weekend/)).toBeVisible();
});

test('handwriting, which loads on first use, is available offline', async () => {
    const page = await startBrowser('/tasks');
    await page.evaluate(() => navigator.serviceWorker.ready);
    await browserContext.close();
    stopServer();

    const offlinePage = await startBrowser('/day/2027-01-14?segment=page', { offline: true });

    await expect(offlinePage.getByRole('img', { name: 'Handwriting, 0 strokes' })).toBeVisible();
});

test('Chromium finds the app installable', async () => {
    const session = await startBrowser('/').then((page) => browserContext.newCDPSession(page));

    expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});

test('the app asks for persistent storage on first use', async () => {
    const page = await startBrowser('/');
    await page.evaluate(() => {
        navigator.storage.persist = async () => document.body.toggleAttribute('data-persist-requested');
    });

    await page.getByRole('tab', { name: 'Notes' }).click();

    await expect(page.locator('body')).toHaveAttribute('data-persist-requested');
});

test('the production build reads its own export', async () => {
    const page = await startBrowser('/settings');
    await selectSettingsSection(page, 'Account and data');
    await getButton(page, 'Export data').click();
    const exportPath = await downloadExport(page);
    await getButton(page, 'Done').click();

    await pickRestoreFile(page, exportPath);

    await expect(page.getByText('Already here')).toBeVisible();
});
