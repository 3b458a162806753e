import { expect, test } from '@playwright/test';

import { getButton, openApp } from '../../dev/browser/openApp';

test('a student enters a term and finds its class and assignment on their Day pages', async ({ page }) => {
    await test.step('enter a term with one class', async () => {
        await openApp(page, '/school');
        await getButton(page, 'New timetable').click();
        await page.getByRole('textbox', { name: 'Name' }).fill('Spring term');
        await getButton(page, 'Save').click();
        await getButton(page, 'Add a class on Wednesday, period 2').click();
        await page.getByRole('textbox', { name: 'Subject' }).fill('Calculus');
        await page.getByRole('textbox', { name: 'Credits' }).fill('4');
        await getButton(page, 'Save').click();
    });

    await test.step('mark attendance and add an assignment', async () => {
        await getButton(page, /^Calculus · Wed/).click();
        await page.getByRole('radio', { name: 'Present' }).click();
        await getButton(page, 'Add an assignment').click();
        await page.getByRole('textbox', { name: 'Title' }).fill('Problem set 3');
        await page.getByLabel('Due date').fill('2027-01-18');
        await getButton(page, 'Save').click();
        await expect(page.getByRole('checkbox', { name: 'Problem set 3' })).toBeVisible();
        await expect(page.getByText('4 credits · 100% attended')).toBeVisible();
    });

    await test.step('find both on their Day pages', async () => {
        await openApp(page, '/day/2027-01-18');
        await expect(page.getByRole('checkbox', { name: 'Problem set 3' })).toBeVisible();
        await openApp(page, '/day/2027-01-13');
        await getButton(page, /10:00.*Calculus/).click();
        await expect(page.getByRole('radio', { name: 'Present' })).toBeChecked();
    });
});
