import { expect, test } from '@playwright/test';

import { downloadExport, pickRestoreFile } from '../../dev/browser/backupActions';
import { getButton, openApp } from '../../dev/browser/openApp';

test('an export brings the planner back after the device is erased', async ({ page }) => {
    await openApp(page, '/settings', ['sample']);
    await getButton(page, 'Export data').click();
    const exportPath = await downloadExport(page);
    await getButton(page, 'Done').click();
    await getButton(page, 'Erase data on this device').click();
    await getButton(page, 'Erase').click();
    await page.getByRole('status').getByText('This device has been erased').waitFor();
    await openApp(page, '/tasks');
    await expect(page.getByText('No tasks for this day')).toBeVisible();

    await openApp(page, '/settings');
    await pickRestoreFile(page, exportPath);
    await getButton(page, 'Restore').click();
    await getButton(page, 'Done').click();
    await openApp(page, '/tasks');

    await expect(page.getByText('Pick up parcel')).toBeVisible();
});
