import { expect, test } from '@playwright/test';

import { getButton, openApp } from '../../dev/browser/openApp';

test('the cursor follows the toolbar and list continuation while a note is typed', async ({ page }) => {
    await openApp(page, '/notes');
    await getButton(page, 'New note').click();
    await page.getByRole('textbox', { name: 'Title' }).pressSequentially('Shopping');
    await page.keyboard.press('Enter');

    await getButton(page, 'Checklist').click();
    await page.keyboard.type('Milk\nEggs\n\nPay ', { delay: 30 });
    await getButton(page, 'Bold').click();
    await page.keyboard.type('cash');

    await expect(page.getByRole('textbox', { name: 'Note text' })).toHaveValue(
        '- [ ] Milk\n- [ ] Eggs\n\nPay **cash**'
    );
});

test('a new note is still open after a reload', async ({ page }) => {
    await openApp(page, '/notes');
    await getButton(page, 'New note').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Shopping');
    await page.getByText('Saved').waitFor();

    await page.reload();

    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Shopping');
});
