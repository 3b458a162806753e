import { saveRecords } from '@/database/records/recordWrites';
import { addDays } from '@/domain/dates/days';
import { encodeInkFile } from '@/domain/ink/inkFile';
import { type DefaultCategoryKey, getDefaultCategoryId } from '@/domain/settings/defaultCategories';
import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import type { Day } from '@/schemas/fields';
import type { Stroke } from '@/schemas/ink/inkDocument';
import type { Note } from '@/schemas/notes/note';
import { buildEmptyNote } from '@/schemas/notes/noteParams';

import { distributeOverDays, type SeedContext, type Seeder } from './Seeder';
import { sampleSketch } from './sampleInk';

const TEN_YEAR_NOTE_COUNT = 10_000;
const GENERATED_BODY_LENGTH = 1000;

interface SampleNote {
    title: string;
    body: string;
    tags: string[];
    /** Days from today to the last edit. */
    offset: number;
    folder?: 'work' | 'home' | 'recipes';
    category?: DefaultCategoryKey;
}

const skiNote: SampleNote = {
    title: 'Ski weekend',
    body: 'Train leaves at **07:12** from platform 4.\n\n## Packing\n- [x] Goggles\n- [ ] The blue gloves\n- [ ] Cash for the hut\n\n## Saturday\n1. First lift at nine\n2. Lunch at the _middle_ station\n\n> The hut does not take cards.',
    tags: ['travel'],
    offset: 0,
    folder: 'home',
    category: 'work'
};

const thesisNote: SampleNote = {
    title: 'Thesis outline',
    body: '1. Why it matters\n2. Method and data\n3. What changed',
    tags: ['ideas'],
    offset: -2,
    category: 'personal'
};
const shoppingNote: SampleNote = {
    title: 'Shopping',
    body: 'Milk, eggs and oranges',
    tags: [],
    offset: -20,
    folder: 'home'
};
const parkingNote: SampleNote = { title: 'Parking', body: 'Level 3, bay 41', tags: [], offset: -9 };

const otherNotes: SampleNote[] = [
    {
        title: 'Lentil soup',
        body: 'Red lentils, two carrots, cumin, a whole lemon at the very end.',
        tags: ['recipes'],
        offset: -5,
        folder: 'recipes',
        category: 'health'
    },
    {
        title: 'Books for spring',
        body: 'Two novels, one history, and the garden book from the shop window.',
        tags: ['reading'],
        offset: -10
    },
    {
        title: 'Design review',
        body: '## Decisions\n- Shorter sign-up form\n- Keep the weekly report\n\nBudget review moves to the café on Friday.',
        tags: ['meetings', 'ideas'],
        offset: -12,
        folder: 'work',
        category: 'school'
    }
];

async function saveFolders({ transaction }: SeedContext) {
    const ids = { work: transaction.generateId(), home: transaction.generateId(), recipes: transaction.generateId() };
    await saveRecords(transaction, 'folder', [
        { id: ids.work, name: 'Work', parentId: null },
        { id: ids.home, name: 'Home', parentId: null },
        { id: ids.recipes, name: 'Recipes', parentId: ids.home }
    ]);
    return ids;
}

/** Saves the folders, and returns a function that builds a note in them. */
async function createNoteBuilder(context: SeedContext) {
    const folderIds = await saveFolders(context);
    return ({ offset, folder, category, ...content }: SampleNote, fields: Partial<Note> = {}): Note => ({
        ...buildEmptyNote({ id: context.transaction.generateId(), folderId: folder && folderIds[folder] }),
        ...content,
        categoryId: category ? getDefaultCategoryId('note', category) : null,
        updatedAt: `${addDays(context.today, offset)}T08:00:00.000Z`,
        ...fields
    });
}

async function seedDayPages({ transaction, platform, today }: SeedContext) {
    if (!platform) {
        return;
    }
    const saveInk = async (day: Day, strokes: Stroke[]) => {
        const inkFileKey = `${transaction.generateId()}.json`;
        await platform.fileStore.writeFile(inkFileKey, encodeInkFile({ paper: 'ruled', strokes }));
        return { ...buildEmptyDayPage(day), inkFileKey };
    };
    const conflictDay = addDays(today, -11);
    await saveRecords(transaction, 'dayPage', [
        {
            ...(await saveInk(today, sampleSketch)),
            text: 'Route for Saturday: take the first lift, then the red run down to the hut.'
        },
        await saveInk(conflictDay, sampleSketch.slice(0, 5))
    ]);
    await saveRecords(transaction, 'inkConflict', [
        { ...(await saveInk(conflictDay, sampleSketch)), id: transaction.generateId() }
    ]);
}

export const noteSeeder: Seeder = {
    async seedSample(context) {
        const buildNote = await createNoteBuilder(context);
        const origin = buildNote(shoppingNote);
        await saveRecords(context.transaction, 'note', [
            buildNote(skiNote, { pinned: true, day: addDays(context.today, 8) }),
            buildNote(thesisNote, { pinned: true }),
            ...otherNotes.map((note) => buildNote(note)),
            buildNote(parkingNote, { trashedAt: `${addDays(context.today, -8)}T08:00:00.000Z` }),
            origin,
            buildNote(shoppingNote, {
                title: 'Shopping (conflict copy)',
                body: 'Milk, tea and oranges',
                conflictOrigin: { type: 'note', id: origin.id }
            })
        ]);
        await seedDayPages(context);
    },
    async seedHistory(context, days) {
        const buildNote = await createNoteBuilder(context);
        const notes = distributeOverDays(days, TEN_YEAR_NOTE_COUNT).map((day) => {
            const note = context.random.pickItem([skiNote, thesisNote, shoppingNote, ...otherNotes]);
            return buildNote(note, {
                body: note.body.padEnd(GENERATED_BODY_LENGTH, `\n\n${note.body}`),
                updatedAt: `${day < context.today ? day : context.today}T08:00:00.000Z`,
                day: context.random.pickBoolean(0.1) ? day : null
            });
        });
        await saveRecords(context.transaction, 'note', notes);
    }
};
