import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import type { Database } from '@/database/Database';
import { listAllEvents } from '@/database/events/eventRepository';
import { findRecords } from '@/database/records/recordReads';
import { saveRecords } from '@/database/records/recordWrites';
import { formatIcsFile } from '@/domain/events/ics/formatIcsFile';
import { IcsFileError } from '@/domain/events/ics/icsComponents';
import type { PickedDocument } from '@/platform/documents/DocumentExchange';
import type { LocalEvent } from '@/schemas/events/event';
import type { CoreServices } from '@/services/CoreServices';

import { parseIcsFile, type SkippedEntry } from './parseIcsFile';

export const MAX_ICS_MEGABYTES = 50;
const EVENTS_PER_STEP = 500;

type ProgressListener = (progress: number) => void;

/** What importing a file would change. */
export interface ImportPreview {
    newEvents: LocalEvent[];
    /** The file's versions of stored events that differ from it. They keep their stored category. */
    changedEvents: LocalEvent[];
    unchangedCount: number;
    skippedEntries: SkippedEntry[];
}

export interface ImportChoices {
    /** The category of the new events. */
    categoryId: string | null;
    replacesChangedEvents: boolean;
}

/** Reads `document` without changing anything. Throws `IcsFileError` if it cannot be imported. */
export async function previewIcsImport(
    database: Database,
    document: PickedDocument,
    timeZone: string,
    onProgress?: ProgressListener
): Promise<ImportPreview> {
    if (document.byteCount > MAX_ICS_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new IcsFileError('tooLarge');
    }
    const text = new TextDecoder().decode(await document.readBytes(0, document.byteCount));
    const { events, skippedEntries } = await parseIcsFile(text, timeZone, onProgress);
    const storedEvents = await database.runQuery((orm) =>
        findRecords(
            orm,
            'event',
            events.map(({ id }) => id)
        )
    );

    const newEvents = events.filter(({ id }) => !storedEvents.has(id));
    const changedEvents = events.flatMap((event) => {
        const storedEvent = storedEvents.get(event.id);
        const replacement = storedEvent && { ...event, categoryId: storedEvent.categoryId };
        return replacement && !isEqual(replacement, storedEvent) ? [replacement] : [];
    });
    return { newEvents, changedEvents, unchangedCount: storedEvents.size - changedEvents.length, skippedEntries };
}

/** Stores the events of `preview` in one transaction and returns how many it stored. */
export async function importIcsEvents(
    database: Database,
    preview: ImportPreview,
    { categoryId, replacesChangedEvents }: ImportChoices,
    onProgress?: ProgressListener
): Promise<number> {
    const events = [
        ...preview.newEvents.map((event) => ({ ...event, categoryId })),
        ...(replacesChangedEvents ? preview.changedEvents : [])
    ];
    const steps = chunk(events, EVENTS_PER_STEP);
    await database.runTransaction(async (transaction) => {
        for (const [stepIndex, stepEvents] of steps.entries()) {
            await saveRecords(transaction, 'event', stepEvents);
            onProgress?.((stepIndex + 1) / steps.length);
        }
    });
    return events.length;
}

/** Exports the app's own events and returns how many there are. Without any, it exports nothing. */
export async function exportIcsFile({ database, platform, clockStore }: CoreServices): Promise<number> {
    const events = await database.runQuery(listAllEvents);
    if (events.length > 0) {
        await platform.documentExchange.exportDocument({
            name: `Fernday ${clockStore.getState().today}.ics`,
            mimeType: 'text/calendar',
            writeContent: async (writeChunk) =>
                writeChunk(new TextEncoder().encode(formatIcsFile(events, platform.clock.getCurrentTime())))
        });
    }
    return events.length;
}
