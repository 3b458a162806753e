import { createSession } from '../../server/services/accountService';
import { invitePeer } from '../../server/services/connectionService';
import { testAccounts } from '../api/testAccounts';
import { downloadExport, pickRestoreFile } from '../browser/backupActions';
import { getButton, openApp, selectSettingsSection } from '../browser/openApp';
import { testWithApi as test } from '../browser/testWithApi';

import { captureScreen } from './captureScreen';

const [owner] = testAccounts;

test('signing in', async ({ page, api }) => {
    await openApp(page, '/connections');
    await captureScreen(page, 'connections-signed-out');
    await getButton(page, 'Sign in').click();
    await page.getByRole('textbox', { name: 'Email' }).fill('new@example.com');
    await captureScreen(page, 'sign-in-email');
    await getButton(page, 'Send code').click();
    await page.getByLabel('Sign-in code').fill('40718');
    await captureScreen(page, 'sign-in-code');
    await page.getByLabel('Sign-in code').fill('40718000');
    await captureScreen(page, 'sign-in-code-wrong');
    await page.getByLabel('Sign-in code').fill(api.mailbox.readSignInCode('new@example.com'));
    await page.getByLabel('Display name').fill('Test account C');
    await captureScreen(page, 'sign-in-name');
    await getButton(page, 'Finish').click();
    await page.getByText('Nobody yet').waitFor();
    await captureScreen(page, 'connections-empty');
    await openApp(page, '/settings/account');
    await getButton(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await getButton(page, 'Sign in').click();
    await page.getByRole('textbox', { name: 'Email' }).fill(owner.email);
    await getButton(page, 'Send code').click();
    await page.getByLabel('Sign-in code').waitFor();
    await page.getByLabel('Sign-in code').fill(api.mailbox.readSignInCode(owner.email));
    await captureScreen(page, 'sign-in-other-account');
});

test('sync status', async ({ page, context, api }) => {
    await openApp(page, '/sign-in');
    await api.signIn(page, owner.email);
    await openApp(page, '/settings');
    await page.getByText('Everything is synced').waitFor();
    await captureScreen(page, 'settings-synced');
    await context.setOffline(true);
    await getButton(page, 'Sync now').click();
    await getButton(page, /^You are offline/).click();
    await captureScreen(page, 'account-offline');
    await getButton(page, 'Delete sharing account').click();
    await captureScreen(page, 'account-delete');
    await context.setOffline(false);
    api.context.storageLimitBytes = 0;
    await openApp(page, '/settings/account', ['sample']);
    await page.getByText('Some items did not sync').waitFor();
    await captureScreen(page, 'account-rejected');
});

test('sharing', async ({ page, api }) => {
    const { accounts } = api.context.repositories;
    const { account: inviter } = await createSession(accounts, 'new@example.com');
    await accounts.setDisplayName(inviter.userId, 'A test account with a very long display name');
    await invitePeer(api.context, inviter.userId, owner.inviteCode);
    await openApp(page, '/sign-in', ['sample']);
    await api.signIn(page, owner.email);
    await getButton(page, 'Open menu').click();
    await page.getByText('Shared with me').waitFor();
    await captureScreen(page, 'drawer-signed-in');
    await openApp(page, '/day/2027-01-14');
    await getButton(page, /Design review/).click();
    await getButton(page, /^Share with/).click();
    await page.getByRole('checkbox', { name: 'Test account B' }).click();
    await captureScreen(page, 'share-sheet');
    await getButton(page, 'Done').click();
    await captureScreen(page, 'share-done');
    await openApp(page, '/connections');
    await captureScreen(page, 'connections');
    await getButton(page, 'Invite by code').click();
    await page.getByRole('textbox', { name: 'Invite code' }).fill('ABCD2345');
    await getButton(page, 'Send invitation').click();
    await captureScreen(page, 'connections-invite');
    await page.keyboard.press('Escape');
    await getButton(page, /^Climbing/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'connections-items');
    await getButton(page, /^Climbing/).click();
    await captureScreen(page, 'shared-event');
    await getButton(page, 'Back').click();
    await getButton(page, /Shared by/)
        .first()
        .click();
    await captureScreen(page, 'shared-timetable');
});

test('export and restore', async ({ page }) => {
    await openApp(page, '/settings', ['sample']);
    await selectSettingsSection(page, 'Account and data');
    await getButton(page, 'Export data').click();
    await captureScreen(page, 'export');
    const exportPath = await downloadExport(page);
    await captureScreen(page, 'export-done');
    await openApp(page, '/day/2027-01-14');
    await getButton(page, /Design review/).click();
    await getButton(page, 'Delete event').click();
    await getButton(page, 'Undo').waitFor();
    await openApp(page, '/settings');
    await selectSettingsSection(page, 'Account and data');
    await pickRestoreFile(page, exportPath);
    await page.getByRole('switch', { name: /^Bring back/ }).click();
    await captureScreen(page, 'restore-preview');
    await getButton(page, 'Restore').click();
    await getButton(page, 'Done').waitFor();
    await captureScreen(page, 'restore-done');
    await getButton(page, 'Done').click();
    await pickRestoreFile(page, __filename);
    await captureScreen(page, 'restore-error');
    await page.keyboard.press('Escape');
    await getButton(page, 'Erase data on this device').click();
    await captureScreen(page, 'erase');
});
