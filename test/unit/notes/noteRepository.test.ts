import type { Database } from '@/database/Database';
import { resolveConflictCopy } from '@/database/notes/conflictCopyRepository';
import { deleteFolder, listChildFolders } from '@/database/notes/folderRepository';
import {
    emptyTrash,
    listDaysWithNotes,
    listNotes,
    listTags,
    listTrashedNotes,
    type NoteFilter,
    purgeExpiredNotes
} from '@/database/notes/noteRepository';
import { findRecord } from '@/database/records/recordReads';
import { parseTags } from '@/domain/notes/tags';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';
import type { NoteOrder } from '@/schemas/notes/notePreferences';

import { buildFolder, buildNote } from '../../support/noteBuilders';
import { openTestDatabase } from '../../support/openTestDatabase';

const trashedAt = '2027-01-13T09:00:00.000Z';

async function listTitles(database: Database, filter: NoteFilter = {}, order: NoteOrder = 'title') {
    const notes = await database.runQuery((orm) => listNotes(orm, filter, order, 10));
    return notes.map((note) => note.title);
}

async function listFolderNames(database: Database, parentId: string | null) {
    const folders = await database.runQuery((orm) => listChildFolders(orm, parentId));
    return folders.map((folder) => folder.name);
}

describe('lists', () => {
    it.each<[NoteOrder, string[]]>([
        ['newest', ['Pinned', 'Zebra', 'apple', 'Éclair']],
        ['oldest', ['Pinned', 'Éclair', 'apple', 'Zebra']],
        ['title', ['Pinned', 'apple', 'Éclair', 'Zebra']]
    ])('puts pinned notes before those sorted by %s', async (order, expected) => {
        const database = await openTestDatabase({
            note: [
                buildNote({ title: 'apple', updatedAt: '2027-01-02T00:00:00.000Z' }),
                buildNote({ title: 'Zebra', updatedAt: '2027-01-04T00:00:00.000Z' }),
                buildNote({ title: 'Pinned', updatedAt: '2027-01-03T00:00:00.000Z', pinned: true }),
                buildNote({ title: 'Éclair', updatedAt: '2027-01-01T00:00:00.000Z' })
            ]
        });

        expect(await listTitles(database, {}, order)).toEqual(expected);
    });

    it('marks a day once, and not for a note in the trash', async () => {
        const database = await openTestDatabase({
            note: [
                buildNote({ day: '2027-01-05' }),
                buildNote({ day: '2027-01-05' }),
                buildNote({ day: '2027-01-06', trashedAt })
            ]
        });

        const days = await database.runQuery((orm) =>
            listDaysWithNotes(orm, { firstDay: '2027-01-01', lastDay: '2027-01-31' })
        );

        expect(days).toEqual(['2027-01-05']);
    });
});

describe('tags', () => {
    it('matches a whole tag only', async () => {
        const database = await openTestDatabase({
            note: [buildNote({ title: 'Art', tags: ['art'] }), buildNote({ title: 'Party', tags: ['party'] })]
        });

        expect(await listTitles(database, { tag: 'art' })).toEqual(['Art']);
    });

    it('lists the most used first, without those in the trash', async () => {
        const database = await openTestDatabase({
            note: [
                buildNote({ tags: ['art', 'work'] }),
                buildNote({ tags: ['work'] }),
                buildNote({ tags: ['old'], trashedAt })
            ]
        });

        expect(await database.runQuery((orm) => listTags(orm))).toEqual(['work', 'art']);
    });

    it('splits typed tags and reuses the letter case of known ones', () => {
        expect(parseTags('#travel #C#, to do,', ['Travel'])).toEqual(['Travel', 'C#', 'to do']);
    });
});

describe('the trash', () => {
    it('purges a note after 30 days and not before', async () => {
        const database = await openTestDatabase({
            note: [
                buildNote({ title: 'Expired', trashedAt: '2026-12-15T09:41:00.000Z' }),
                buildNote({ title: 'Kept', trashedAt: '2026-12-15T09:42:00.000Z' })
            ]
        });

        await database.runTransaction(purgeExpiredNotes);

        expect(await database.runQuery((orm) => listTrashedNotes(orm, 10))).toMatchObject([{ title: 'Kept' }]);
    });

    it('keeps the other notes when it is emptied', async () => {
        const database = await openTestDatabase({ note: [buildNote({ title: 'Kept' }), buildNote({ trashedAt })] });

        await database.runTransaction(emptyTrash);

        expect(await database.runQuery((orm) => listTrashedNotes(orm, 10))).toEqual([]);
        expect(await listTitles(database)).toEqual(['Kept']);
    });
});

describe('folders', () => {
    const home = buildFolder({ name: 'Home' });
    const recipes = buildFolder({ name: 'Recipes', parentId: home.id });
    const soups = buildFolder({ name: 'Soups', parentId: recipes.id });
    const records = {
        folder: [home, recipes, soups],
        note: [buildNote({ title: 'Bread', folderId: recipes.id }), buildNote({ folderId: soups.id })]
    };

    it('counts the notes of descendants', async () => {
        const database = await openTestDatabase(records);

        expect(await database.runQuery((orm) => listChildFolders(orm, null))).toMatchObject([
            { name: 'Home', noteCount: 2 }
        ]);
    });

    it('moves the contents of a deleted folder up', async () => {
        const database = await openTestDatabase(records);

        await database.runTransaction((transaction) => deleteFolder(transaction, recipes.id));

        expect(await listFolderNames(database, home.id)).toEqual(['Soups']);
        expect(await listTitles(database, { folderId: home.id })).toEqual(['Bread']);
    });

    it('shows a folder whose parent is missing at the root', async () => {
        const database = await openTestDatabase({ folder: [recipes, soups] });

        expect(await listFolderNames(database, null)).toEqual(['Recipes']);
    });

    it('shows the folders of a cycle at the root', async () => {
        const database = await openTestDatabase({ folder: [{ ...home, parentId: recipes.id }, recipes, soups] });

        expect(await listFolderNames(database, null)).toEqual(['Home', 'Recipes']);
    });
});

describe('resolveConflictCopy', () => {
    const entry = { ...buildEmptyDiaryEntry('2027-01-14'), text: 'milk, eggs' };
    const copy = buildNote({ body: 'milk, tea', conflictOrigin: { type: 'diaryEntry', id: entry.id } });

    it.each([
        ['origin', { originText: 'milk, eggs', note: { trashedAt: '2027-01-14T09:41:00.000Z' } }],
        ['copy', { originText: 'milk, tea', note: null }],
        ['both', { originText: 'milk, eggs', note: { body: 'milk, tea', conflictOrigin: null, trashedAt: null } }]
    ] as const)('keeps %s', async (choice, expected) => {
        const database = await openTestDatabase({ diaryEntry: [entry], note: [copy] });

        await database.runTransaction((transaction) => resolveConflictCopy(transaction, copy, choice));

        const result = await database.runQuery(async (orm) => ({
            originText: (await findRecord(orm, 'diaryEntry', entry.id))?.text,
            note: await findRecord(orm, 'note', copy.id)
        }));
        expect(result).toMatchObject(expected);
    });

    it('keeps the copy as a note when its origin is deleted', async () => {
        const database = await openTestDatabase({ note: [copy] });

        await database.runTransaction((transaction) => resolveConflictCopy(transaction, copy, 'copy'));

        expect(await database.runQuery((orm) => findRecord(orm, 'note', copy.id))).toMatchObject({
            body: 'milk, tea',
            conflictOrigin: null
        });
    });
});
