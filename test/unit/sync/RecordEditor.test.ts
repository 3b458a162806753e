import { createRecordEditor } from '@/services/records/RecordEditor';

import { createRecordAccess } from '../../support/createRecordAccess';
import { buildNote } from '../../support/noteBuilders';
import { openTestDatabase } from '../../support/openTestDatabase';

const note = buildNote({ body: 'milk' });

async function openEditor() {
    const database = await openTestDatabase({ note: [note] });
    const editor = createRecordEditor({
        database,
        type: 'note',
        emptyRecord: { ...note, body: '' },
        onSaveFailed: jest.fn()
    });
    // A transaction waits for the queries before it, which include the editor's.
    const waitForQueries = () => database.runTransaction(async () => undefined);
    editor.startEditing();
    await waitForQueries();
    return { editor, waitForQueries, ...createRecordAccess(database) };
}

it("keeps another writer's text at the next keystroke of an unedited editor", async () => {
    const { editor, waitForQueries, saveRecords, listNoteBodies } = await openEditor();
    await saveRecords('note', [{ ...note, body: 'milk, tea' }]);
    await waitForQueries();

    editor.updateDraft({ body: `${editor.store.getState().draft.body}!` });
    await editor.saveDraft();

    expect(await listNoteBodies()).toEqual(['milk, tea!']);
});

it("keeps another writer's text as a conflict copy if the editor has unsaved text", async () => {
    const { editor, saveRecords, listNoteBodies } = await openEditor();
    editor.updateDraft({ body: 'milk, eggs' });
    await saveRecords('note', [{ ...note, body: 'milk, tea' }]);

    await editor.saveDraft();

    expect(await listNoteBodies()).toEqual(['milk, eggs', 'milk, tea']);
});
