import { expect, type Locator, type Page, test } from '@playwright/test';

import { getButton, openApp } from '../../dev/browser/openApp';

const MAX_TAB_PRESSES = 120;

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

async function tabTo(page: Page, target: Locator): Promise<void> {
    for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
        if (await target.evaluate((element) => element === document.activeElement)) {
            return;
        }
        await page.keyboard.press('Tab');
    }
    throw new Error(`The Tab key did not reach the target in ${MAX_TAB_PRESSES} presses`);
}

async function addByKeyboard(page: Page, line: string): Promise<void> {
    await page.keyboard.press('n');
    await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
    await page.keyboard.type(line);
    await page.keyboard.press('Enter');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('a day is planned with the keyboard alone', async ({ page }) => {
    await openApp(page, '/');

    await addByKeyboard(page, 'Dentist 3pm');
    await page.keyboard.press('2');
    await page.getByRole('tab', { name: 'Tasks', selected: true }).waitFor();
    await addByKeyboard(page, 'Pay rent');
    await addByKeyboard(page, 'Water the plants');
    await tabTo(page, page.getByRole('checkbox', { name: 'Pay rent' }));
    await page.keyboard.press('Space');
    await page.keyboard.press('1');
    await tabTo(page, page.getByRole('textbox', { name: 'Diary entry' }));
    await page.keyboard.type('Not a bad day, 2 things done.');

    await expect(getButton(page, /^Thursday 14 January/)).toHaveAccessibleName(
        'Thursday 14 January, Today, 1 event, 1 task to do, Diary'
    );
});

test('the arrow keys change the month', async ({ page }) => {
    await openApp(page, '/');

    await page.keyboard.press('ArrowRight');

    await expect(getButton(page, 'February 2027')).toBeVisible();
});

test('text that is being typed in the Day pane survives resizing', async ({ page }) => {
    await openApp(page, '/');
    await getButton(page, 'Monday 18 January').click();
    const diary = page.getByRole('region', { name: 'Monday 18 January' }).getByRole('textbox', { name: 'Diary entry' });
    await diary.fill('Half a thought');

    await page.setViewportSize({ width: 390, height: 844 });
    await diary.waitFor({ state: 'detached' });
    await page.setViewportSize({ width: 1180, height: 820 });

    await expect(diary).toHaveValue('Half a thought');
});

test('the Tab key skips the controls of an inactive tab', async ({ page }) => {
    await openApp(page, '/');
    await page.getByRole('tab', { name: 'Tasks' }).click();
    await getButton(page, 'Open menu').focus();

    await page.keyboard.press('Shift+Tab');

    await expect(getButton(page, 'Settings')).toBeFocused();
});
