import { test } from '@playwright/test';

import { getButton, openApp } from '../browser/openApp';

import { captureScreen } from './captureScreen';

test('reminders', async ({ page }) => {
    await openApp(page, '/reminders', ['sample']);
    await captureScreen(page, 'reminders');
    await getButton(page, /^Put the bins out/).click();
    await captureScreen(page, 'reminder-editor');
    await page.getByLabel('Due date').fill('2027-01-10');
    await captureScreen(page, 'reminder-editor-error');
});

test('denied permissions', async ({ page }) => {
    await openApp(page, '/reminders', ['permission-denied']);
    await captureScreen(page, 'reminders-denied');
    await openApp(page, '/settings', ['permission-denied']);
    await page.getByRole('switch', { name: 'Daily prompt to log' }).click();
    await captureScreen(page, 'settings-notifications');
});
