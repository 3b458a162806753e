import { test } from '@playwright/test';

import { getButton, openApp } from '../browser/openApp';

import { captureScreen } from './captureScreen';

const icsLines = [
    ['UID:1', 'SUMMARY:Choir practice', 'DTSTART:20270119T190000Z', 'DURATION:PT2H', 'RRULE:FREQ=WEEKLY'],
    ['UID:2', 'SUMMARY:Half term', 'DTSTART;VALUE=DATE:20270215', 'DTEND;VALUE=DATE:20270220'],
    ['UID:3', 'SUMMARY:Heartbeat check', 'DTSTART:20270119T190000Z', 'RRULE:FREQ=SECONDLY']
].flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);

test('calendar views', async ({ page }) => {
    await openApp(page, '/', ['sample']);
    await page.keyboard.press('ArrowRight');
    await captureScreen(page, 'calendar-next-month');
    await page.keyboard.press('t');
    for (const mode of ['Day', 'Year', 'Agenda', 'Week']) {
        await getButton(page, /^View:/).click();
        await page.getByRole('dialog').getByRole('radio', { name: mode }).click();
        await captureScreen(page, `calendar-${mode.toLowerCase()}`);
    }
    await page.keyboard.press('ArrowRight');
    await captureScreen(page, 'calendar-week-overlaps');
});

test('repeating event', async ({ page }) => {
    await openApp(page, '/day/2027-01-19', ['sample']);
    await getButton(page, /Gym/).click();
    await getButton(page, 'Delete event').click();
    await captureScreen(page, 'event-scope');
    await page.keyboard.press('Escape');
    await getButton(page, 'Edit event').click();
    await getButton(page, /^Alert/).click();
    await captureScreen(page, 'event-alerts');
    await page.keyboard.press('Escape');
    await getButton(page, /^Repeat/).click();
    await captureScreen(page, 'event-repeat');
    await page.getByRole('radio', { name: 'Custom…' }).click();
    await page.getByRole('radio', { name: 'Until a date' }).click();
    await captureScreen(page, 'event-repeat-custom');
});

test('event import', async ({ page }) => {
    async function chooseFile(text: string) {
        const fileChooser = page.waitForEvent('filechooser');
        await getButton(page, 'Choose a file').click();
        await (
            await fileChooser
        ).setFiles({ name: 'family.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
    }

    await openApp(page, '/settings/import-events');
    await chooseFile('Shopping list');
    await captureScreen(page, 'import-error');
    await chooseFile(['BEGIN:VCALENDAR', ...icsLines, 'END:VCALENDAR'].join('\n'));
    await captureScreen(page, 'import-preview');
    await getButton(page, 'Import 2 events').click();
    await captureScreen(page, 'import-finished');
});
