import type { Database, Transaction } from '@/database/Database';
import { findRecord, findSyncStates } from '@/database/records/recordReads';
import { deleteRecords, saveFormValues, saveRecords, updateRecord } from '@/database/records/recordWrites';
import { revertChanges } from '@/database/records/revertChanges';
import { listCategories } from '@/database/settings/categoryRepository';
import { taskTable } from '@/database/tasks/taskTable';
import { buildDefaultCategories, getDefaultCategoryId } from '@/domain/settings/defaultCategories';

import { buildTask } from '../../support/builders';
import { createTestPlatform } from '../../support/createTestPlatform';
import { openTestDatabase } from '../../support/openTestDatabase';

const task = buildTask({ title: 'Pay rent' });
const FIRST_WRITE_TIME = Date.parse('2027-01-14T09:41:00Z');

const renameTask = (transaction: Transaction) => updateRecord(transaction, 'task', task.id, { title: 'Pay deposit' });
const deleteTask = (transaction: Transaction) => deleteRecords(transaction, 'task', [task.id]);
const readTask = (database: Database) => database.runQuery((orm) => findRecord(orm, 'task', task.id));
const readSyncState = async (database: Database) =>
    (await database.runQuery((orm) => findSyncStates(orm, 'task', [task.id]))).get(task.id);

describe('a local write', () => {
    it('marks the record dirty with the current time', async () => {
        const database = await openTestDatabase({ task: [task] });

        expect(await readSyncState(database)).toMatchObject({
            dirty: true,
            deleted: false,
            baseVersion: 0,
            updatedAt: FIRST_WRITE_TIME
        });
    });

    it('outranks the previous write when the clock has gone back', async () => {
        const platform = createTestPlatform();
        const database = await openTestDatabase({ task: [task] }, platform);
        platform.clock.setClock({ currentDate: '2027-01-01' });

        await database.runTransaction(renameTask);

        expect((await readSyncState(database))?.updatedAt).toBe(FIRST_WRITE_TIME + 1);
    });

    it('is skipped when nothing changes', async () => {
        const database = await openTestDatabase({ task: [task] });

        await database.runTransaction((transaction) => saveRecords(transaction, 'task', [task]));

        expect((await readSyncState(database))?.writeIds).toHaveLength(1);
    });

    it('leaves a tombstone for a deletion', async () => {
        const database = await openTestDatabase({ task: [task] });

        await database.runTransaction(deleteTask);

        expect(await readSyncState(database)).toMatchObject({ deleted: true, dirty: true });
    });

    it('announces the changed table', async () => {
        const database = await openTestDatabase({ task: [task] });
        const announcements: boolean[] = [];
        database.subscribeToChanges(({ changedTables }) => announcements.push(changedTables.has(taskTable)));

        await database.runTransaction(renameTask);

        expect(announcements).toEqual([true]);
    });

    it('is rolled back with its transaction', async () => {
        const database = await openTestDatabase({ task: [task] });

        const write = database.runTransaction(async (transaction) => {
            await renameTask(transaction);
            await saveRecords(transaction, 'task', [buildTask({ title: '' })]);
        });

        await expect(write).rejects.toThrow('Enter a title.');
        expect(await readTask(database)).toEqual(task);
    });

    it('stores SQL syntax as plain text', async () => {
        const title = `'); DROP TABLE tasks; -- "100%"`;

        const database = await openTestDatabase({ task: [{ ...task, title }] });

        expect((await readTask(database))?.title).toBe(title);
    });
});

describe('revertChanges', () => {
    function recordChanges(database: Database, write: (transaction: Transaction) => Promise<void>) {
        return database.runTransaction((transaction) => write(transaction).then(() => transaction.recordChanges));
    }

    it('restores a deleted record', async () => {
        const database = await openTestDatabase({ task: [task] });
        const changes = await recordChanges(database, deleteTask);

        await database.runTransaction((transaction) => revertChanges(transaction, changes));

        expect(await readTask(database)).toEqual(task);
    });

    it('keeps a field that was edited after the change', async () => {
        const database = await openTestDatabase({ task: [task] });
        const changes = await recordChanges(database, renameTask);
        await database.runTransaction((transaction) =>
            updateRecord(transaction, 'task', task.id, { note: 'By transfer' })
        );

        await database.runTransaction((transaction) => revertChanges(transaction, changes));

        expect(await readTask(database)).toMatchObject({ title: 'Pay rent', note: 'By transfer' });
    });
});

it('does not bring a deleted default category back on the next start', async () => {
    const platform = createTestPlatform();
    const categoryId = getDefaultCategoryId('event', 'school');
    await (
        await openTestDatabase({}, platform)
    ).runTransaction((transaction) => deleteRecords(transaction, 'category', [categoryId]));

    const database = await openTestDatabase({}, platform);

    expect(await database.runQuery((orm) => findRecord(orm, 'category', categoryId))).toBeNull();
});

it('does not bring the default categories back when all of them were deleted', async () => {
    const platform = createTestPlatform();
    const firstDatabase = await openTestDatabase({}, platform);
    const categoryIds = buildDefaultCategories().map(({ id }) => id);
    await firstDatabase.runTransaction((transaction) => deleteRecords(transaction, 'category', categoryIds));

    const database = await openTestDatabase({}, platform);

    expect(await database.runQuery(listCategories)).toEqual([]);
});

describe('saving a form', () => {
    const saveNote = (transaction: Transaction) =>
        saveFormValues(transaction, 'task', { ...task, note: 'By card' }, task);

    it('keeps a field that changed elsewhere while the form was open', async () => {
        const database = await openTestDatabase({ task: [task] });
        await database.runTransaction(renameTask);

        await database.runTransaction(saveNote);

        expect(await readTask(database)).toMatchObject({ title: 'Pay deposit', note: 'By card' });
    });

    it('stores the whole record if none exists', async () => {
        const database = await openTestDatabase();

        await database.runTransaction(saveNote);

        expect(await readTask(database)).toMatchObject({ title: 'Pay rent', note: 'By card' });
    });
});
