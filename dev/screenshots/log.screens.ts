import { test } from '@playwright/test';

import { getButton, openApp } from '../browser/openApp';

import { captureScreen } from './captureScreen';

test('empty log', async ({ page }) => {
    await openApp(page, '/log', ['permission-denied']);
    await captureScreen(page, 'log-empty');
    await getButton(page, /^Steps/)
        .first()
        .click();
    await page.getByRole('switch', { name: 'Import steps' }).click();
    await captureScreen(page, 'log-steps-denied');
    await page.keyboard.press('Escape');
    await getButton(page, /^Statistics/).click();
    await captureScreen(page, 'statistics-empty');
    await getButton(page, 'Add an entry').click();
    await page.getByRole('textbox', { name: 'Weight in kg' }).fill('68,4');
    await getButton(page, 'Save').click();
    await page.locator('canvas:visible').waitFor();
    await captureScreen(page, 'statistics-one-point');
});

test('log forms', async ({ page }) => {
    await openApp(page, '/log', ['sample']);
    await captureScreen(page, 'log');
    for (const name of ['Sleep', 'Workouts', 'Photos', 'Customise']) {
        await getButton(page, new RegExp(`^${name}`)).click();
        await captureScreen(page, `log-${name.toLowerCase()}`);
        await page.keyboard.press('Escape');
    }
    await getButton(page, /^Blood pressure/).click();
    await page.getByRole('textbox', { name: 'Systolic' }).fill('80');
    await page.getByRole('textbox', { name: 'Diastolic' }).fill('120');
    await getButton(page, 'Save').click();
    await captureScreen(page, 'log-pressure-error');
});

test('statistics and report', async ({ page }) => {
    await openApp(page, '/log/statistics?metric=bloodPressure', ['sample']);
    await page.locator('canvas:visible').waitFor();
    await captureScreen(page, 'statistics');
    await page.getByRole('checkbox', { name: 'Sleep' }).click();
    await page.getByRole('radio', { name: '7 days' }).click();
    await page.getByRole('img', { name: /^Sleep over 7 days/ }).click();
    await captureScreen(page, 'statistics-selection');
    await getButton(page, 'Health report').click();
    await captureScreen(page, 'health-report');
});

test('photos and anniversaries', async ({ page }) => {
    await openApp(page, '/log', ['sample']);
    await getButton(page, 'All photos').click();
    await captureScreen(page, 'photos');
    await getButton(page, /^Sunset/).click();
    await captureScreen(page, 'photo-viewer');
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
    await getButton(page, /^Wedding anniversary/).click();
    await captureScreen(page, 'anniversaries');
    await getButton(page, /^Wedding anniversary/).click();
    await captureScreen(page, 'anniversary-editor');
});

test('diary', async ({ page }) => {
    await openApp(page, '/diary', ['sample']);
    await captureScreen(page, 'diary-timeline');
    await page.getByRole('radio', { name: 'Year in moods' }).click();
    await getButton(page, 'Previous year').click();
    await captureScreen(page, 'diary-moods');
    await getButton(page, /^December 2026/).click();
    await captureScreen(page, 'diary-mood-month');
    await page.keyboard.press('Escape');
    await getButton(page, 'Write about today').click();
    await captureScreen(page, 'diary-editor');
});
