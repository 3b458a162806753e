import { test } from '@playwright/test';

import { getButton, openApp, selectSettingsSection } from '../browser/openApp';

import { captureScreen } from './captureScreen';

test('reminders', async ({ page }) => {
    await openApp(page, '/reminders', ['sample']);
    await page.getByText('Due today').waitFor();
    await captureScreen(page, 'reminders');
    await getButton(page, /^Put the bins out/).click();
    await captureScreen(page, 'reminder-editor');
    await page.getByLabel('Due date').fill('2027-01-10');
    await captureScreen(page, 'reminder-editor-error');
});

test('denied permissions', async ({ page }) => {
    await openApp(page, '/reminders', ['permission-denied']);
    await page.getByText('Allow access in Settings').waitFor();
    await captureScreen(page, 'reminders-denied');
    await openApp(page, '/settings', ['permission-denied']);
    await selectSettingsSection(page, 'Notifications');
    await page.getByRole('switch', { name: 'Daily prompt to log' }).click();
    await captureScreen(page, 'settings-notifications');
});
