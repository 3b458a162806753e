import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/Database';
import { findRecord } from '@/database/records/recordReads';
import { saveEditedRecord } from '@/database/records/saveEditedRecord';
import { type RecordOf, type RecordType, syncedTables } from '@/database/records/syncedTables';
import { pickChangedFields } from '@/domain/records/pickChangedFields';
import { logError } from '@/lib/logError';

const SAVE_DELAY_MS = 400;
const MAX_SAVE_DELAY_MS = 3000;

export type SaveStatus = 'unedited' | 'pending' | 'saved' | 'failed';

export interface RecordEditorState<Data> {
    draft: Data;
    /** False until the stored record has been read; `draft` is the empty record until then. */
    isLoaded: boolean;
    /** False while no such record is stored. */
    isStored: boolean;
    saveStatus: SaveStatus;
    /** Why the last `updateDraft` call was refused, in the user's words. */
    validationMessage: string | null;
}

export interface RecordEditor<Data> {
    store: StoreApi<RecordEditorState<Data>>;
    /** Applies `fields` and schedules a save. Fields that violate the schema are refused whole. */
    updateDraft: (fields: Partial<Data>) => void;
    /** Saves now. Failures go to `onSaveFailed` and `saveStatus`; the draft is kept. */
    saveDraft: () => Promise<void>;
    /** Loads the record and follows its changes. Returns a function that stops and saves. */
    startEditing: () => () => void;
}

interface RecordEditorOptions<Type extends RecordType> {
    database: Database;
    type: Type;
    /** Supplies the id, and the draft when no record is stored. */
    emptyRecord: RecordOf<Type>;
    onSaveFailed: (retry: () => void) => void;
}

/** Creates an editor that saves by itself and shows other writers' changes whenever it has none of its own. */
export function createRecordEditor<Type extends RecordType>({
    database,
    type,
    emptyRecord,
    onSaveFailed
}: RecordEditorOptions<Type>): RecordEditor<RecordOf<Type>> {
    const { schema, table } = syncedTables[type];
    const store = createStore<RecordEditorState<RecordOf<Type>>>(() => ({
        draft: emptyRecord,
        isLoaded: false,
        isStored: false,
        saveStatus: 'unedited',
        validationMessage: null
    }));
    /** The copy from which the draft descends. */
    let baseRecord = emptyRecord;
    let lastSave = Promise.resolve();

    const hasChanges = () => !isEqual(store.getState().draft, baseRecord);

    async function loadRecord() {
        const storedRecord = await database.runQuery((orm) => findRecord(orm, type, emptyRecord.id));
        if (!hasChanges()) {
            baseRecord = storedRecord ?? emptyRecord;
            store.setState({ draft: baseRecord, isLoaded: true, isStored: storedRecord !== null });
        }
    }

    async function writeDraft() {
        if (!hasChanges()) {
            return;
        }
        const sentDraft = store.getState().draft;
        const storedRecord = await database.runTransaction((transaction) =>
            saveEditedRecord(transaction, type, baseRecord, sentDraft)
        );
        // A field edited during the save descends from `sentDraft`, not from what the merge stored.
        const currentDraft = store.getState().draft;
        baseRecord = { ...storedRecord, ...pickChangedFields(sentDraft, currentDraft) };
        store.setState({ draft: { ...storedRecord, ...pickChangedFields(currentDraft, sentDraft) }, isStored: true });
        store.setState({ saveStatus: hasChanges() ? 'pending' : 'saved' });
    }

    function saveDraft(): Promise<void> {
        scheduleSave.cancel();
        lastSave = lastSave.then(writeDraft).catch((error) => {
            logError(`Saving ${type} ${emptyRecord.id}`, error);
            store.setState({ saveStatus: 'failed' });
            onSaveFailed(() => void saveDraft());
        });
        return lastSave;
    }

    const scheduleSave = debounce(() => void saveDraft(), SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });

    function updateDraft(fields: Partial<RecordOf<Type>>) {
        const draft = { ...store.getState().draft, ...fields };
        const validationMessage = schema.safeParse(draft).error?.issues[0]?.message;
        if (validationMessage) {
            store.setState({ validationMessage });
            return;
        }
        store.setState({ draft, saveStatus: 'pending', validationMessage: null });
        scheduleSave();
    }

    function startEditing() {
        const reloadRecord = () =>
            void loadRecord().catch((error) => logError(`Loading ${type} ${emptyRecord.id}`, error));
        reloadRecord();
        const unsubscribe = database.subscribeToChanges(({ changedTables }) => {
            if (changedTables.has(table)) {
                reloadRecord();
            }
        });
        return () => {
            unsubscribe();
            void saveDraft();
        };
    }

    return { store, updateDraft, saveDraft, startEditing };
}
