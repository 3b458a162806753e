import { expect, test } from '@playwright/test';

import { getButton, openApp } from '../../dev/browser/openApp';

test.use({ permissions: ['notifications'] });

test('a reminder raises a browser notification at its time, which opens it', async ({ page }) => {
    // A test cannot reach the desktop's notification centre, so each notification clicks itself.
    await page.addInitScript(() => {
        window.Notification = class extends Notification {
            constructor(title: string, options?: NotificationOptions) {
                super(title, options);
                queueMicrotask(() => this.dispatchEvent(new Event('click')));
            }
        };
    });
    await openApp(page, '/reminders/new?title=Call&time=09:50');
    await getButton(page, 'Save').click();
    await page.getByText('Reminder added').waitFor();

    await expect(async () => {
        await page.clock.fastForward('02:00');
        await expect(page.getByRole('heading', { name: 'Edit reminder' })).toBeVisible({ timeout: 500 });
    }).toPass({ timeout: 30_000 });
});
