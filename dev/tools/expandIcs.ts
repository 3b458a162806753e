// Imports an .ics file into an empty database and prints its occurrences, for a viewer in UTC, as JSON.
// Usage: npm run ics:expand -- FILE FROM TO   (TO is exclusive)
import { readFileSync } from 'node:fs';

import sortBy from 'lodash/sortBy';

import { listEventOccurrences } from '@/services/events/eventOccurrences';
import { importIcsEvents, previewIcsImport } from '@/services/events/icsTransfer';

import { createMemoryDocument } from '../node/createMemoryDocument';
import { openNodeDatabase } from '../node/openNodeDatabase';

async function main([filePath, from = '', to = '']: string[]): Promise<void> {
    const [fromMs, toMs] = [Date.parse(from), Date.parse(to)];
    if (!filePath || !(fromMs < toMs)) {
        throw new Error(`Expected FILE FROM TO with ascending ISO dates, got FROM="${from}" TO="${to}"`);
    }
    const database = await openNodeDatabase();
    const preview = await previewIcsImport(database, createMemoryDocument(filePath, readFileSync(filePath)), 'UTC');
    await importIcsEvents(database, preview, { categoryId: null, replacesChangedEvents: false });
    preview.skippedEntries.forEach(({ title, reason }) => console.error(`Skipped "${title}": ${reason}`));

    const range = { firstDay: from.slice(0, 10), lastDay: new Date(toMs - 1).toISOString().slice(0, 10) };
    const occurrences = await database.runQuery((orm) => listEventOccurrences(orm, range, 'UTC'));
    const rows = occurrences.map(({ details: { title, start, end, allDay } }) => ({ title, start, end, allDay }));
    console.log(JSON.stringify(sortBy(rows, 'start', 'title'), null, 4));
}

main(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
