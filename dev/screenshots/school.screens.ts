import { test } from '@playwright/test';

import { getButton, openApp } from '../browser/openApp';

import { captureScreen } from './captureScreen';

test('a new term', async ({ page }) => {
    await openApp(page, '/school?segment=exams');
    await captureScreen(page, 'exams-empty');
    await page.getByRole('radio', { name: 'Timetable' }).click();
    await captureScreen(page, 'timetable-empty');
    await getButton(page, 'New timetable').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Summer school');
    await page.getByRole('switch', { name: 'A and B weeks' }).click();
    await page.getByRole('checkbox', { name: 'Saturday' }).click();
    await captureScreen(page, 'timetable-editor');
    await page.getByRole('checkbox', { name: 'Sunday' }).click();
    await getButton(page, 'Increase Periods per day').click({ clickCount: 6, delay: 50 });
    await getButton(page, 'Add a holiday or reading week').click();
    await getButton(page, 'Add a holiday or reading week').scrollIntoViewIfNeeded();
    await captureScreen(page, 'timetable-editor-breaks');
    await getButton(page, 'Save').click();
    for (const [cell, subject] of [
        ['Thursday, period 1', 'Calculus'],
        ['Monday, period 2', 'Organic chemistry'],
        ['Tuesday, period 3', 'Mathematics']
    ] as const) {
        await getButton(page, `Add a class on ${cell}`).click();
        await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
        await page.getByRole('textbox', { name: 'Room' }).fill('B204');
        await getButton(page, 'Save').click();
    }
    await captureScreen(page, 'timetable-7-by-12');
});

test('timetable', async ({ page }) => {
    await openApp(page, '/school', ['sample']);
    await captureScreen(page, 'timetable');
    await getButton(page, /^Calculus · Wed/).click();
    await captureScreen(page, 'period');
    await getButton(page, 'History').click();
    await captureScreen(page, 'period-history');
    await page.keyboard.press('Escape');
    await getButton(page, 'Add an assignment').click();
    await captureScreen(page, 'period-assignment');
    await page.keyboard.press('Escape');
    await getButton(page, 'Edit class').click();
    await getButton(page, 'Increase Length').click();
    await captureScreen(page, 'period-editor-overlap');
});

test('exams', async ({ page }) => {
    await openApp(page, '/school?segment=exams', ['sample']);
    await captureScreen(page, 'exams');
    await getButton(page, /Winter finals/).click();
    await captureScreen(page, 'exam');
    await getButton(page, 'Edit exam').click();
    await captureScreen(page, 'exam-editor');
});
