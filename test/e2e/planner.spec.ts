import { expect, type Locator, type Page, test } from '@playwright/test';

import { getButton, openApp } from '../../dev/browser/openApp';

const TOUCH_STEP_COUNT = 12;

/** Drags a finger from the centre of `target` by `offset`. */
async function dragFinger(page: Page, target: Locator, offset: { x: number; y: number }): Promise<void> {
    await target.tap({ trial: true });
    const box = await target.evaluate((element) => element.getBoundingClientRect());
    const devTools = await page.context().newCDPSession(page);
    for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
        const progress = step / TOUCH_STEP_COUNT;
        const point = {
            x: box.x + box.width / 2 + offset.x * progress,
            y: box.y + box.height / 2 + offset.y * progress
        };
        await devTools.send('Input.dispatchTouchEvent', {
            type: step === 0 ? 'touchStart' : 'touchMove',
            touchPoints: [point]
        });
        await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function addTasks(page: Page, titles: string[]): Promise<void> {
    for (const title of titles) {
        await page.getByRole('textbox', { name: 'Add a task' }).fill(title);
        await page.keyboard.press('Enter');
        await page.getByRole('checkbox', { name: title }).waitFor();
    }
}

function getTaskTitles(page: Page, group: string): Locator {
    return page.getByRole('group', { name: group }).getByRole('button').filter({ hasText: /\w/ });
}

test('an event, a task and a diary entry are there after a restart', async ({ page }) => {
    await openApp(page, '/');
    await getButton(page, 'Quick add').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Dentist 3pm');
    await getButton(page, 'Add event').click();
    await getButton(page, /^Thursday 14 January/).click();
    await addTasks(page, ['Pay rent']);
    await page.getByRole('textbox', { name: 'Diary entry' }).pressSequentially('Cold, bright morning.');
    await page.getByText('Saved', { exact: true }).waitFor();

    await openApp(page, '/');

    await expect(getButton(page, /^Thursday 14 January/)).toHaveAccessibleName(
        'Thursday 14 January, Today, 1 event, 1 task to do, Diary'
    );
});

test('a swipe changes the month', async ({ page }) => {
    await openApp(page, '/');

    await dragFinger(page, getButton(page, 'Saturday 16 January'), { x: -260, y: 0 });

    await expect(getButton(page, 'February 2027')).toBeVisible();
});

test('a drag on the handle reorders tasks', async ({ page }) => {
    await openApp(page, '/tasks');
    await addTasks(page, ['First', 'Second', 'Third']);

    await dragFinger(page, getButton(page, 'Reorder First'), { x: 0, y: 120 });

    // The Day page reads the stored order.
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await getButton(page, /^Thursday 14 January/).click();
    await expect(getButton(page, /^(First|Second|Third)$/)).toHaveText(['Second', 'Third', 'First']);
});

test('an arrow key on the handle reorders tasks', async ({ page }) => {
    await openApp(page, '/tasks');
    await addTasks(page, ['First', 'Second', 'Third']);

    await getButton(page, 'Reorder First').press('ArrowDown');

    await page.getByRole('tab', { name: 'Calendar' }).click();
    await getButton(page, /^Thursday 14 January/).click();
    await expect(getButton(page, /^(First|Second|Third)$/)).toHaveText(['Second', 'First', 'Third']);
});

test('a swipe moves a task to tomorrow', async ({ page }) => {
    await openApp(page, '/tasks');
    await addTasks(page, ['Pay rent']);

    await dragFinger(page, getButton(page, 'Pay rent'), { x: -160, y: 0 });

    await expect(getTaskTitles(page, 'Tomorrow')).toHaveText(['Pay rent']);
});

test('a second window says that the app is open elsewhere', async ({ page, context }) => {
    await openApp(page, '/');
    const secondPage = await context.newPage();

    await openApp(secondPage, '/');

    await expect(secondPage.getByText('Fernday is open in another window')).toBeVisible();
});

test('going back from a link in the drawer shows the tabs', async ({ page }) => {
    await openApp(page, '/');
    await getButton(page, 'Open menu').click();
    await getButton(page, 'Reminders').click();

    await getButton(page, 'Back').click();

    await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});
