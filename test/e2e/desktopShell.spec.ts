// Runs the production export as the Electron shell does: under its content security policy.
import { expect, type Page, test } from '@playwright/test';

import { COMMAND_EVENT_TYPE } from '@protocol/commands';

import { CONTENT_SECURITY_POLICY } from '../../desktop/src/contentSecurityPolicy';
import { getButton } from '../../dev/browser/openApp';
import { PRODUCTION_URL, serveProductionExport } from '../support/serveProductionExport';

test.use({ baseURL: PRODUCTION_URL, viewport: { width: 1280, height: 860 }, hasTouch: false, serviceWorkers: 'block' });

let stopServer: () => void;

test.beforeAll(async () => {
    stopServer = await serveProductionExport({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY });
});

test.afterAll(() => stopServer());

function collectPolicyViolations(page: Page): string[] {
    const violations: string[] = [];
    page.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) {
            violations.push(message.text());
        }
    });
    return violations;
}

test('the database, Skia and media files work under the policy', async ({ page }) => {
    const violations = collectPolicyViolations(page);
    await page.goto('/day/2027-01-14?segment=page');
    const paper = page.getByRole('img', { name: /^Handwriting/ });
    await paper.locator('canvas').last().waitFor();

    await paper.click({ position: { x: 80, y: 80 } });
    await page.getByText('Saved').waitFor();
    await page.reload();

    await expect(paper).toHaveAccessibleName('Handwriting, 1 stroke');
    expect(violations).toEqual([]);
});

test('a link from the system opens its screen', async ({ page }) => {
    await page.addInitScript(() => {
        globalThis.ferndayDesktop = {
            subscribeToLinks(listener) {
                const channel = new BroadcastChannel('link');
                channel.onmessage = (event: MessageEvent<string>) => listener(event.data);
                return () => channel.close();
            }
        };
    });
    await page.goto('/');
    await page.getByRole('tab', { name: 'Notes' }).waitFor();

    await page.evaluate(() => new BroadcastChannel('link').postMessage('fernday://reminders'));

    await expect(getButton(page, 'Add a reminder')).toBeVisible();
});

test('a menu command runs in the app', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('tab', { name: 'Notes' }).waitFor();

    await page.evaluate((type) => dispatchEvent(new CustomEvent(type, { detail: 'search' })), COMMAND_EVENT_TYPE);

    await expect(page.getByRole('searchbox')).toBeFocused();
});
