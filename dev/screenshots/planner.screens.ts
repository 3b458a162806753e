import { test } from '@playwright/test';

import { getButton, openApp, selectSettingsSection } from '../browser/openApp';

import { captureScreen } from './captureScreen';

test('new install', async ({ page }) => {
    await openApp(page, '/');
    await captureScreen(page, 'calendar-empty');
    await getButton(page, /^Thursday 14 January/).click();
    await captureScreen(page, 'day-empty');
    await openApp(page, '/tasks');
    await captureScreen(page, 'tasks-empty');
});

test('calendar', async ({ page }) => {
    await openApp(page, '/', ['sample']);
    await captureScreen(page, 'calendar-month');
    await getButton(page, 'January 2027').click();
    await captureScreen(page, 'calendar-month-picker');
    await page.keyboard.press('Escape');
    await getButton(page, 'Quick add').first().click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Haircut tomorrow 3pm');
    await captureScreen(page, 'calendar-quick-add');
    await page.keyboard.press('Escape');
    await captureScreen(page, 'calendar-quick-add-discard');
    await getButton(page, 'Discard').click();
    await getButton(page, 'Open menu').click();
    await captureScreen(page, 'drawer');
});

test('day page and event', async ({ page }) => {
    await openApp(page, '/day/2027-01-14', ['sample']);
    await captureScreen(page, 'day-overview');
    await page.getByRole('radio', { name: 'Page' }).click();
    await captureScreen(page, 'day-page');
    await page.getByRole('radio', { name: 'Overview' }).click();
    await getButton(page, /Design review/).click();
    await captureScreen(page, 'event-detail');
    await getButton(page, 'Edit event').click();
    await captureScreen(page, 'event-editor');
    await page.getByLabel('End time').fill('09:00');
    await captureScreen(page, 'event-editor-error');
});

test('tasks', async ({ page }) => {
    await openApp(page, '/tasks', ['sample']);
    await captureScreen(page, 'tasks');
    await page.getByRole('checkbox', { name: 'Pick up parcel' }).click();
    await captureScreen(page, 'tasks-undo');
    await getButton(page, 'Send the budget draft').click();
    await captureScreen(page, 'task-editor');
});

test('settings', async ({ page }) => {
    await openApp(page, '/settings');
    await captureScreen(page, 'settings');
    await selectSettingsSection(page, 'Appearance');
    await getButton(page, 'Category colours').click();
    await captureScreen(page, 'settings-categories');
    await getButton(page, 'Work').click();
    await captureScreen(page, 'settings-category-editor');
});

test('failures', async ({ page, context }) => {
    await openApp(page, '/day/not-a-day');
    await captureScreen(page, 'failure-not-found');
    const secondPage = await context.newPage();
    await openApp(secondPage, '/');
    await captureScreen(secondPage, 'failure-second-window');
});
