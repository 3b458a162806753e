import { test } from '@playwright/test';

import { getButton, openApp } from '../browser/openApp';

import { captureScreen } from './captureScreen';

test('first note', async ({ page }) => {
    await openApp(page, '/notes');
    await captureScreen(page, 'notes-empty');
    await getButton(page, 'New note').last().click();
    await captureScreen(page, 'note-new');
});

test('notes', async ({ page }) => {
    await openApp(page, '/notes', ['sample']);
    await captureScreen(page, 'notes');
    await getButton(page, 'Show as list').click();
    await page.getByRole('searchbox').fill('the');
    await captureScreen(page, 'notes-search');
    await getButton(page, /^Ski weekend/).click();
    await captureScreen(page, 'note-reading');
    await getButton(page, 'Edit text').click();
    await captureScreen(page, 'note-editing');
    await getButton(page, /^Tags/).click();
    await captureScreen(page, 'note-tags');
});

test('folder, conflict copy and trash', async ({ page }) => {
    await openApp(page, '/notes', ['sample']);
    await getButton(page, /^Home/).click();
    await captureScreen(page, 'notes-folder');
    await getButton(page, /^Shopping \(conflict/).click();
    await getButton(page, 'Compare').click();
    await captureScreen(page, 'note-conflict');
    await getButton(page, 'Keep the original').click();
    await getButton(page, /^Trash/).click();
    await captureScreen(page, 'notes-trash');
});

test('search', async ({ page }) => {
    await openApp(page, '/search', ['sample']);
    await captureScreen(page, 'search-empty');
    await page.getByRole('searchbox').fill('review');
    await page.getByRole('heading', { name: 'Diary' }).waitFor();
    await captureScreen(page, 'search');
});

test('handwriting', async ({ page }) => {
    await openApp(page, '/day/2027-01-03?segment=page', ['sample']);
    await getButton(page, 'Merge').waitFor();
    await captureScreen(page, 'ink-conflict');
    await openApp(page, '/day/2027-01-14?segment=page');
    await page.getByRole('img', { name: /^Handwriting/ }).waitFor();
    await captureScreen(page, 'ink');
    if (await getButton(page, 'Full screen').isVisible()) {
        await getButton(page, 'Full screen').click();
        await captureScreen(page, 'ink-full-screen');
        await getButton(page, 'Page options').click();
        await captureScreen(page, 'ink-options');
    }
});
