import { expect, test } from '@playwright/test';

import { getButton, openApp } from '../../dev/browser/openApp';

test('a large photo is resized and survives a reload', async ({ page }) => {
    await openApp(page, '/photos');
    const base64Png = await page.evaluate(() => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 4096, height: 1024 });
        return canvas.toDataURL('image/png').replace(/^.*,/, '');
    });

    await getButton(page, 'Add photos').click();
    const pendingChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Choose photos').click();
    const chooser = await pendingChooser;
    await chooser.setFiles({ name: 'wide.png', mimeType: 'image/png', buffer: Buffer.from(base64Png, 'base64') });
    await expect(page.getByText('Photo added')).toBeVisible();
    await page.reload();

    await expect(getButton(page, 'Photo, Thu 14 Jan').locator('img')).toHaveJSProperty('naturalWidth', 2048);
});

test('touching the chart reads the nearest point', async ({ page }) => {
    await openApp(page, '/log/statistics');
    await getButton(page, 'Add an entry').click();
    await page.getByRole('textbox', { name: 'Weight in kg' }).fill('68,4');
    await getButton(page, 'Save').click();

    await page.locator('canvas:visible').tap();

    await expect(page.getByText('68.4 kg · Today')).toBeVisible();
});

test('dragging a card in the settings sheet reorders the Log', async ({ page }) => {
    await openApp(page, '/log');
    await getButton(page, 'Customise cards').click();
    const handle = getButton(page, 'Reorder Weight');
    // The last control is wholly visible only when the sheet has finished rising.
    await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
    await handle.hover();
    const { x, y } = await handle.evaluate((element) => element.getBoundingClientRect());

    await page.mouse.down();
    await page.mouse.move(x + 20, y + 130, { steps: 30 });
    await expect
        .poll(async () => (await getButton(page, 'Reorder Blood pressure').boundingBox())?.y)
        .toBeLessThan(y + 5);
    await page.mouse.up();
    await getButton(page, 'Done').click();

    await expect(getButton(page, /^(Weight|Blood pressure)/).first()).toContainText('Blood pressure');
});

test('a blood pressure reading is typed without touching the fields', async ({ page }) => {
    await openApp(page, '/log');
    await getButton(page, /^Blood pressure/).click();
    await expect(page.getByRole('textbox', { name: 'Systolic' })).toBeFocused();

    await page.keyboard.type('1288466\n');

    await expect(getButton(page, /^Blood pressure/)).toContainText(/128\/84.*pulse 66/);
});
