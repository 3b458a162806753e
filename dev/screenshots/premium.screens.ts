import { test } from '@playwright/test';

import { getButton, openApp } from '../browser/openApp';

import { captureScreen } from './captureScreen';

test('previews and purchase', async ({ page }) => {
    await openApp(page, '/', ['sample']);
    await captureScreen(page, 'premium-banner');
    await getButton(page, /Ad · Fernday Premium/).click();
    await captureScreen(page, 'premium');
    await getButton(page, 'Widget designs').click();
    for (const design of ['Classic', 'Tinted', 'Bold', 'Paper']) {
        await page.getByRole('radio', { name: design }).click();
        await captureScreen(page, `widgets-${design.toLowerCase()}`);
    }
    await getButton(page, 'Back').click();
    await getButton(page, 'Colour themes').click();
    await page.getByRole('radio', { name: 'Lavender' }).click();
    await captureScreen(page, 'premium-theme-locked');
    await getButton(page, 'Unlock with Premium').click();
    await getButton(page, 'Continue').click();
    await captureScreen(page, 'premium-active');
    await getButton(page, 'Colour themes').click();
    await page.getByRole('radio', { name: 'Rose' }).click();
    await openApp(page, '/tasks');
    await captureScreen(page, 'premium-theme-applied');
});

test('failed purchase', async ({ page }) => {
    await openApp(page, '/premium', ['billing-fails']);
    await getButton(page, 'Continue').click();
    await page.getByRole('alert').waitFor();
    // The app logs the failures that this scenario causes.
    await page.clearConsoleMessages();
    await captureScreen(page, 'premium-failed');
    await getButton(page, 'Widget designs').click();
    await captureScreen(page, 'widgets-empty');
});
