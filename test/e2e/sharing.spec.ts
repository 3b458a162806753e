import { type Browser, expect, type Page } from '@playwright/test';

import { phoneContextOptions } from '../../dev/browser/browserSettings';
import { getButton, openApp } from '../../dev/browser/openApp';
import { testWithApi as test } from '../../dev/browser/testWithApi';

async function openSecondBrowser(browser: Browser): Promise<Page> {
    return (await browser.newContext(phoneContextOptions)).newPage();
}

test('a shared timetable leaves the peer when the owner deletes the account', async ({ page, browser, api }) => {
    const peerPage = await openSecondBrowser(browser);
    await openApp(peerPage, '/connections');
    await getButton(peerPage, 'Sign in').click();
    await api.signIn(peerPage, 'd@example.com', 'Test account D');
    const inviteCode = await peerPage
        .getByText(/^[A-Z0-9]{8}$/)
        .filter({ visible: true })
        .innerText();

    await openApp(page, '/connections', ['sample']);
    await getButton(page, 'Sign in').click();
    await api.signIn(page, 'c@example.com', 'Test account C');
    await getButton(page, 'Invite by code').click();
    await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
    await getButton(page, 'Send invitation').click();
    await getButton(peerPage, 'Accept Test account C').click();
    await getButton(page, 'Remove Test account D').waitFor();

    await openApp(page, '/school');
    await getButton(page, 'Share timetable').click();
    await page.getByRole('checkbox', { name: 'Test account D' }).click();
    await getButton(page, 'Done').click();
    await getButton(peerPage, /Shared by Test account C/).click();
    await expect(peerPage.getByText('Only Test account C can change this.')).toBeVisible();

    await openApp(page, '/settings');
    await getButton(page, 'Delete sharing account').click();
    await getButton(page, 'Delete account').click();
    await getButton(page, /^Sign in to sync and share/).waitFor();
    await peerPage.reload();

    await expect(getButton(peerPage, 'New timetable')).toBeVisible();
    await expect(peerPage.getByText('Test account C')).toHaveCount(0);
});

test('a second device receives every record and file, and exports them', async ({ page, browser, api }) => {
    await openApp(page, '/settings', ['sample']);
    await getButton(page, /^Sign in to sync and share/).click();
    await api.signIn(page, 'owner@example.com');
    await page.getByText('Everything is synced').waitFor();
    const secondPage = await openSecondBrowser(browser);

    await openApp(secondPage, '/settings');
    await getButton(secondPage, /^Sign in to sync and share/).click();
    await api.signIn(secondPage, 'owner@example.com');
    await secondPage.getByText('Everything is synced').waitFor();

    const exportSummaries: string[] = [];
    for (const devicePage of [page, secondPage]) {
        await getButton(devicePage, 'Export data').click();
        await getButton(devicePage, 'Export').click();
        exportSummaries.push(await devicePage.getByRole('dialog', { name: 'Your export is ready' }).innerText());
    }
    expect(exportSummaries[1]).toMatch(/Photo and handwriting files\s+[1-9]/);
    expect(exportSummaries[1]).toBe(exportSummaries[0]);
});
