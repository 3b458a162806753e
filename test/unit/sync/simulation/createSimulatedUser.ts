import { findRecord } from '@/database/records/recordReads';
import { saveEditedRecord } from '@/database/records/saveEditedRecord';
import type { RecordOf } from '@/database/records/syncedTables';
import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import { buildEmptyDiaryEntry, moods } from '@/schemas/diary/diaryEntry';

import type { Random } from '../../../../dev/data/createRandom';
import { buildTask } from '../../../support/builders';
import { buildNote } from '../../../support/noteBuilders';
import type { TestDevice } from '../../../support/startTestDevice';

/** Every device edits the same day, so that conflicts are frequent. */
const DAY = '2027-01-14';

type SaveEditor = () => Promise<unknown>;

/** Edits records at random. `expectedContent` holds each text and ink key that no user has seen and then removed. */
export function createSimulatedUser(random: Random) {
    const expectedContent = new Set<string>();
    let textCount = 0;

    function replaceText(seenText: string): string {
        expectedContent.delete(seenText);
        if (random.pickBoolean(0.1)) {
            return '';
        }
        textCount += 1;
        expectedContent.add(`text ${textCount}`);
        return `text ${textCount}`;
    }

    async function replaceInk({ sync }: TestDevice, seenKey: string | null): Promise<string> {
        const key = await sync.media.saveFile(new Uint8Array([1]), 'json');
        expectedContent.delete(seenKey ?? '');
        expectedContent.add(key);
        return key;
    }

    /** Loads the record now. The returned function edits that copy, whatever has been pulled since. */
    async function openEditor<Type extends 'note' | 'diaryEntry' | 'dayPage'>(
        { database }: TestDevice,
        type: Type,
        emptyRecord: RecordOf<Type>,
        editFields: (base: RecordOf<Type>) => Partial<RecordOf<Type>> | Promise<Partial<RecordOf<Type>>>
    ): Promise<SaveEditor> {
        const base = (await database.runQuery((orm) => findRecord(orm, type, emptyRecord.id))) ?? emptyRecord;
        return async () => {
            const draft = { ...base, ...(await editFields(base)) };
            return database.runTransaction((transaction) => saveEditedRecord(transaction, type, base, draft));
        };
    }

    async function pickNote(device: TestDevice) {
        const notes = await device.listRecords('note');
        const isNew = notes.length === 0 || random.pickBoolean(0.1);
        return isNew ? buildNote({ id: device.platform.generateId(), body: '' }) : random.pickItem(notes);
    }

    async function openRandomEditor(device: TestDevice): Promise<SaveEditor> {
        const note = await pickNote(device);
        const entry = buildEmptyDiaryEntry(DAY);
        const page = buildEmptyDayPage(DAY);
        return random.pickItem([
            () => openEditor(device, 'note', note, ({ body }) => ({ body: replaceText(body), trashedAt: null })),
            () => openEditor(device, 'note', note, ({ pinned }) => ({ pinned: !pinned })),
            () => openEditor(device, 'diaryEntry', entry, ({ text }) => ({ text: replaceText(text) })),
            () => openEditor(device, 'diaryEntry', entry, () => ({ mood: random.pickItem(moods) })),
            () => openEditor(device, 'dayPage', page, ({ text }) => ({ text: replaceText(text) })),
            () =>
                openEditor(device, 'dayPage', page, async (base) => ({
                    inkFileKey: await replaceInk(device, base.inkFileKey)
                }))
        ])();
    }

    async function removeNote(device: TestDevice) {
        const note = await pickNote(device);
        expectedContent.delete(note.body);
        await (random.pickBoolean(0.5)
            ? device.deleteRecord('note', note.id)
            : device.saveRecords('note', [{ ...note, trashedAt: '2027-01-14T09:00:00.000Z' }]));
    }

    async function editTask(device: TestDevice) {
        const [task = buildTask({ id: device.platform.generateId() })] = await device.listRecords('task');
        const fields = random.pickItem([{ done: !task.done }, { order: random.pickInteger(0, 99) }, null]);
        await (fields ? device.saveRecords('task', [{ ...task, ...fields }]) : device.deleteRecord('task', task.id));
    }

    async function editContent(device: TestDevice) {
        const saveEditor = await openRandomEditor(device);
        await saveEditor();
    }

    return { expectedContent, openRandomEditor, editContent, removeNote, editTask };
}
