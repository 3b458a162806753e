import { randomUUID } from 'node:crypto';

import { listInkConflicts } from '@/database/ink/inkConflictRepository';
import { findRecord } from '@/database/records/recordReads';
import { saveRecords } from '@/database/records/recordWrites';
import { encodeInkFile } from '@/domain/ink/inkFile';
import { buildEmptyDayPage, type DayPage } from '@/schemas/calendar/dayPage';
import { createInkEditor, type InkEditor, type InkEditorState } from '@/services/ink/InkEditor';
import { createMediaLibrary } from '@/services/sync/media/MediaLibrary';

import { createTestPlatform } from '../../support/createTestPlatform';
import { buildStroke, storeInkFile } from '../../support/noteBuilders';
import { openTestDatabase } from '../../support/openTestDatabase';

const day = '2027-01-14';
const emptyPage = buildEmptyDayPage(day);
const inkFileKey = `${randomUUID()}.json`;

let stopEditing: () => void;

afterEach(() => {
    stopEditing();
    jest.restoreAllMocks();
});

function waitForState({ store }: InkEditor, isExpected: (state: InkEditorState) => boolean): Promise<InkEditorState> {
    return new Promise((resolve) => {
        const checkState = (state: InkEditorState) => isExpected(state) && resolve(state);
        store.subscribe(checkState);
        checkState(store.getState());
    });
}

async function openEditor(fields: Partial<DayPage> = {}, platform = createTestPlatform()) {
    const database = await openTestDatabase({ dayPage: [{ ...emptyPage, ...fields }] }, platform);
    const media = createMediaLibrary(platform, jest.fn());
    const editor = createInkEditor({
        database,
        media,
        day,
        defaultPaper: 'ruled',
        renderThumbnail: () => new Uint8Array([1]),
        onSaveFailed: jest.fn()
    });
    stopEditing = editor.startEditing();
    await waitForState(editor, ({ status }) => status !== 'loading');
    return {
        editor,
        database,
        media,
        fileStore: platform.fileStore,
        readPage: () => database.runQuery((orm) => findRecord(orm, 'dayPage', emptyPage.id)),
        writePage: (changes: Partial<DayPage>) =>
            database.runTransaction((transaction) =>
                saveRecords(transaction, 'dayPage', [{ ...emptyPage, ...changes }])
            )
    };
}

describe('saving', () => {
    it('points the page at a stored ink file and thumbnail', async () => {
        const { editor, fileStore, readPage } = await openEditor();
        editor.editDocument({ strokes: [buildStroke()] });

        await editor.saveDocument();

        const page = await readPage();
        expect(await fileStore.listKeys()).toEqual([page?.inkFileKey, page?.thumbKey]);
    });

    it('clears both keys of a wiped page', async () => {
        const { editor, readPage } = await openEditor();
        editor.editDocument({ strokes: [buildStroke()] });
        await editor.saveDocument();

        editor.editDocument({ strokes: [] });
        await editor.saveDocument();

        expect(await readPage()).toEqual(emptyPage);
    });

    it('keeps the strokes, and leaves the record alone, when a file cannot be written', async () => {
        const { editor, fileStore, readPage } = await openEditor();
        jest.spyOn(console, 'error').mockImplementation();
        jest.spyOn(fileStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
        editor.editDocument({ strokes: [buildStroke()] });

        await editor.saveDocument();

        expect(editor.store.getState()).toMatchObject({ saveStatus: 'failed', document: { strokes: [buildStroke()] } });
        expect(await readPage()).toEqual(emptyPage);
    });

    it('keeps text that was typed while the strokes were unsaved', async () => {
        const { editor, readPage, writePage } = await openEditor();
        editor.editDocument({ strokes: [buildStroke()] });
        await writePage({ text: 'Typed' });

        await editor.saveDocument();

        expect((await readPage())?.text).toBe('Typed');
    });
});

describe('history', () => {
    it('redoes an undone edit', async () => {
        const { editor } = await openEditor();
        editor.editDocument({ strokes: [buildStroke()] });
        editor.undoEdit();

        editor.redoEdit();

        expect(editor.store.getState().document.strokes).toEqual([buildStroke()]);
    });

    it('has nothing to redo after a new edit', async () => {
        const { editor } = await openEditor();
        editor.editDocument({ strokes: [buildStroke(1)] });
        editor.undoEdit();

        editor.editDocument({ strokes: [buildStroke(2)] });

        expect(editor.store.getState().redoStack).toEqual([]);
    });

    it('survives a save', async () => {
        const { editor } = await openEditor();
        editor.editDocument({ strokes: [buildStroke()] });
        await editor.saveDocument();

        editor.undoEdit();

        expect(editor.store.getState().document.strokes).toEqual([]);
    });
});

describe('another writer', () => {
    it('replaces the strokes of an editor without changes', async () => {
        const { editor, fileStore, writePage } = await openEditor();

        await writePage({ inkFileKey: await storeInkFile(fileStore, [buildStroke(7)]) });

        const { document } = await waitForState(editor, (state) => state.document.strokes.length > 0);
        expect(document.strokes).toEqual([buildStroke(7)]);
    });

    it('has its ink kept as a conflict when the editor has unsaved strokes', async () => {
        const { editor, database, fileStore, writePage } = await openEditor();
        const otherKey = await storeInkFile(fileStore, [buildStroke(7)]);
        editor.editDocument({ strokes: [buildStroke()] });
        await writePage({ inkFileKey: otherKey });

        await editor.saveDocument();

        expect(await database.runQuery((orm) => listInkConflicts(orm, day))).toMatchObject([{ inkFileKey: otherKey }]);
    });
});

describe('a file that cannot be shown', () => {
    it.each([
        ['{"version":2}', 'newer'],
        ['{"version":1,', 'corrupt']
    ])('reports %s as %s', async (content, expectedStatus) => {
        const platform = createTestPlatform();
        jest.spyOn(console, 'error').mockImplementation();
        await platform.fileStore.writeFile(inkFileKey, new TextEncoder().encode(content));

        const { editor } = await openEditor({ inkFileKey }, platform);

        expect(editor.store.getState().status).toBe(expectedStatus);
    });

    it('is not overwritten by an edit', async () => {
        const { editor, readPage } = await openEditor({ inkFileKey });

        editor.editDocument({ strokes: [buildStroke()] });
        await editor.saveDocument();

        expect((await readPage())?.inkFileKey).toBe(inkFileKey);
    });

    it('is shown when it arrives', async () => {
        const { editor, media } = await openEditor({ inkFileKey });

        await media.importFile(inkFileKey, encodeInkFile({ paper: 'plain', strokes: [buildStroke()] }));

        const { document } = await waitForState(editor, ({ status }) => status === 'ready');
        expect(document).toEqual({ paper: 'plain', strokes: [buildStroke()] });
    });
});
