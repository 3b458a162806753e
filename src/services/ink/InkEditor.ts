import { Mutex } from 'async-mutex';
import debounce from 'lodash/debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/Database';
import { dayPageTable } from '@/database/calendar/dayPageTable';
import { findRecord } from '@/database/records/recordReads';
import { saveEditedRecord } from '@/database/records/saveEditedRecord';
import { logError } from '@/lib/logError';
import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import type { Day } from '@/schemas/fields';
import type { InkDocument, Paper } from '@/schemas/ink/inkDocument';
import type { SaveStatus } from '@/services/records/RecordEditor';
import type { MediaLibrary } from '@/services/sync/media/MediaLibrary';

import { type InkFileProblem, readInkDocument, type RenderThumbnail, writeInkFiles } from './inkStorage';

/** Each save writes and uploads the whole page, so it waits for a pause longer than the one between words. */
const SAVE_DELAY_MS = 1200;
const MAX_SAVE_DELAY_MS = 15_000;
const MAX_UNDO_STEPS = 200;

export interface InkEditorState {
    status: 'loading' | 'ready' | InkFileProblem;
    document: InkDocument;
    undoStack: InkDocument[];
    redoStack: InkDocument[];
    saveStatus: SaveStatus;
}

export interface InkEditor {
    store: StoreApi<InkEditorState>;
    /** Applies `fields` and schedules a save. With `extendsLastEdit`, one Undo reverts this edit and the previous. */
    editDocument: (fields: Partial<InkDocument>, options?: { extendsLastEdit: boolean }) => void;
    undoEdit: () => void;
    redoEdit: () => void;
    /** Saves now. Failures go to `onSaveFailed` and `saveStatus`; the strokes are kept. */
    saveDocument: () => Promise<void>;
    /** Loads the page and follows its changes. Returns a function that stops and saves. */
    startEditing: () => () => void;
}

interface InkEditorOptions {
    database: Database;
    media: MediaLibrary;
    day: Day;
    defaultPaper: Paper;
    renderThumbnail: RenderThumbnail;
    onSaveFailed: (error: unknown, retry: () => void) => void;
}

/** Creates the editor of one day's handwriting. It shows other writers' ink whenever it has no unsaved edits. */
export function createInkEditor({
    database,
    media,
    day,
    defaultPaper,
    renderThumbnail,
    onSaveFailed
}: InkEditorOptions): InkEditor {
    const emptyPage = buildEmptyDayPage(day);
    const emptyDocument: InkDocument = { paper: defaultPaper, strokes: [] };
    const store = createStore<InkEditorState>(() => ({
        status: 'loading',
        document: emptyDocument,
        undoStack: [],
        redoStack: [],
        saveStatus: 'unedited'
    }));
    // A load during a save would mistake the editor's own write for another writer's.
    const mutex = new Mutex();
    /** The record from which the document descends. Ink that has replaced it becomes a conflict on save. */
    let basePage = emptyPage;
    let savedDocument = emptyDocument;
    let stopWatchingFile: (() => void) | undefined;

    const hasChanges = () => store.getState().document !== savedDocument;

    async function loadPage() {
        const page = (await database.runQuery((orm) => findRecord(orm, 'dayPage', emptyPage.id))) ?? emptyPage;
        const key = page.inkFileKey;
        if (store.getState().status === 'ready' && key === basePage.inkFileKey) {
            return;
        }
        stopWatchingFile?.();
        stopWatchingFile = key ? media.watchFile(key, reloadPage) : undefined;
        const content = key ? await readInkDocument(media, key) : emptyDocument;
        if (!hasChanges()) {
            const isReadable = typeof content !== 'string';
            basePage = page;
            savedDocument = isReadable ? content : emptyDocument;
            store.setState({
                status: isReadable ? 'ready' : content,
                document: savedDocument,
                undoStack: [],
                redoStack: []
            });
        }
    }

    function reloadPage() {
        mutex.runExclusive(loadPage).catch((error) => logError(`Loading the ink of ${day}`, error));
    }

    async function writeDocument() {
        const { document } = store.getState();
        if (hasChanges()) {
            const draft = { ...basePage, ...(await writeInkFiles(media, document, renderThumbnail)) };
            await database.runTransaction((transaction) => saveEditedRecord(transaction, 'dayPage', basePage, draft));
            basePage = draft;
            savedDocument = document;
        }
        if (store.getState().saveStatus !== 'unedited') {
            store.setState({ saveStatus: hasChanges() ? 'pending' : 'saved' });
        }
    }

    function saveDocument(): Promise<void> {
        scheduleSave.cancel();
        return mutex.runExclusive(writeDocument).catch((error) => {
            logError(`Saving the ink of ${day}`, error);
            store.setState({ saveStatus: 'failed' });
            onSaveFailed(error, () => void saveDocument());
        });
    }

    const scheduleSave = debounce(() => void saveDocument(), SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });

    function commitDocument(document: InkDocument | undefined, undoStack: InkDocument[], redoStack: InkDocument[]) {
        if (document && store.getState().status === 'ready') {
            store.setState({ document, undoStack: undoStack.slice(-MAX_UNDO_STEPS), redoStack, saveStatus: 'pending' });
            scheduleSave();
        }
    }

    return {
        store,
        saveDocument,
        editDocument(fields, options) {
            const { document, undoStack } = store.getState();
            commitDocument(
                { ...document, ...fields },
                options?.extendsLastEdit ? undoStack : [...undoStack, document],
                []
            );
        },
        undoEdit() {
            const { document, undoStack, redoStack } = store.getState();
            commitDocument(undoStack.at(-1), undoStack.slice(0, -1), [...redoStack, document]);
        },
        redoEdit() {
            const { document, undoStack, redoStack } = store.getState();
            commitDocument(redoStack.at(-1), [...undoStack, document], redoStack.slice(0, -1));
        },
        startEditing() {
            reloadPage();
            const unsubscribe = database.subscribeToChanges(({ changedTables }) => {
                if (changedTables.has(dayPageTable)) {
                    reloadPage();
                }
            });
            return () => {
                unsubscribe();
                void saveDocument().then(() => stopWatchingFile?.());
            };
        }
    };
}
