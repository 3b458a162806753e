import groupBy from 'lodash/groupBy';

import type { Orm } from '@/database/Database';
import {
    listAllDayPages,
    listAllDiaryEntries,
    listAllFolders,
    listAllLogEntries,
    listAllTasks,
    listNotesAfter
} from '@/database/backup/exportRepository';
import { listAllEvents } from '@/database/events/eventRepository';
import type { ZipWriter } from '@/domain/backup/ZipWriter';
import {
    type DayText,
    formatCsv,
    formatDayTextsMarkdown,
    formatNoteMarkdown,
    formatPathSegment
} from '@/domain/backup/readableFormats';
import { formatIcsFile } from '@/domain/events/ics/formatIcsFile';
import { i18n } from '@/lib/i18n';
import { backupPaths } from '@/schemas/backup/backupFile';
import { loadCategoriesById } from '@/services/calendar/calendarItems';

import type { ProgressTracker } from './ProgressTracker';

type AddText = (path: string, text: string) => Promise<void>;

const measurementFields = ['valueNum', 'unit', 'systolic', 'diastolic', 'pulse', 'durationMin'] as const;
const logDetailFields = ['sleepStart', 'sleepEnd', 'workoutKind', 'photoKey', 'source', 'note'] as const;

async function formatTasksCsv(orm: Orm): Promise<string> {
    const categoriesById = await loadCategoriesById(orm);
    const rows = (await listAllTasks(orm)).map((task) => ({
        ...task,
        category: categoriesById.get(task.categoryId)?.name
    }));
    return formatCsv(['day', 'title', 'done', 'doneAt', 'category', 'note'], rows);
}

async function formatLogCsv(orm: Orm): Promise<string> {
    return formatCsv(['day', 'time', 'type', ...measurementFields, ...logDetailFields], await listAllLogEntries(orm));
}

async function writeDayTexts(addText: AddText, directory: string, dayTexts: DayText[]): Promise<void> {
    const filledTexts = dayTexts.filter(({ text, mood }) => text !== '' || mood);
    for (const [year, texts] of Object.entries(groupBy(filledTexts, ({ day }) => day.slice(0, 4)))) {
        await addText(`${directory}/${year}.md`, formatDayTextsMarkdown(texts));
    }
}

async function writeNotes(addText: AddText, orm: Orm): Promise<void> {
    const folderNames = new Map<string | null, string>((await listAllFolders(orm)).map(({ id, name }) => [id, name]));
    let notes = await listNotesAfter(orm);
    while (notes.length > 0) {
        for (const note of notes) {
            const folderName = note.trashedAt ? i18n.t('backup.readable.trash') : folderNames.get(note.folderId);
            const directory = folderName ? `notes/${formatPathSegment(folderName)}` : 'notes';
            // The end of the id keeps notes with one title apart.
            await addText(
                `${directory}/${formatPathSegment(note.title)} ${note.id.slice(-12)}.md`,
                formatNoteMarkdown(note)
            );
        }
        notes = await listNotesAfter(orm, notes.at(-1)?.id);
    }
}

/** Adds the copies that open without this app. A restore ignores them. */
export async function writeReadableCopies(
    orm: Orm,
    zip: ZipWriter,
    exportTime: number,
    trackProgress: ProgressTracker
): Promise<void> {
    const addText: AddText = (path, text) => {
        zip.addText(backupPaths.readable + path, text);
        return trackProgress(0);
    };
    await addText('events.ics', formatIcsFile(await listAllEvents(orm), exportTime));
    await addText('tasks.csv', await formatTasksCsv(orm));
    await addText('log.csv', await formatLogCsv(orm));
    await writeDayTexts(addText, 'diary', await listAllDiaryEntries(orm));
    await writeDayTexts(addText, 'day-pages', await listAllDayPages(orm));
    await writeNotes(addText, orm);
}
