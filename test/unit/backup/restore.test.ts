import { createBackupDevice } from '../../support/backupSupport';
import { buildNote } from '../../support/noteBuilders';

const note = buildNote({ body: 'milk' });

/** Returns two devices that hold the same note, and the export that carried it. */
async function createDevicePair() {
    const [phone, tablet] = [await createBackupDevice({ note: [note] }), await createBackupDevice()];
    const { zip } = await phone.exportZip();
    await tablet.restoreZip(zip);
    return { phone, tablet, zip };
}

describe('restoring on a used install', () => {
    it('changes nothing during the preview', async () => {
        const { zip } = await createDevicePair();
        const laptop = await createBackupDevice();

        expect(await laptop.previewZip(zip)).toMatchObject({ added: 1 });
        expect(await laptop.listNoteBodies()).toEqual([]);
    });

    it('duplicates nothing that is already there', async () => {
        const { phone, zip } = await createDevicePair();

        expect(await phone.restoreZip(zip)).toMatchObject({ added: 0, updated: 0, conflictCopy: 0 });
        expect(await phone.listNoteBodies()).toEqual(['milk']);
    });

    it('keeps writing that is newer than the export', async () => {
        const { phone, zip } = await createDevicePair();
        await phone.saveRecords('note', [{ ...note, body: 'tea' }]);

        await phone.restoreZip(zip);

        expect(await phone.listNoteBodies()).toEqual(['tea']);
    });

    it('takes writing that is newer in the export', async () => {
        const { phone, tablet } = await createDevicePair();
        await phone.saveRecords('note', [{ ...note, body: 'tea' }]);

        await tablet.restoreZip((await phone.exportZip()).zip);

        expect(await tablet.listNoteBodies()).toEqual(['tea']);
    });

    it('keeps both texts when each side has changed, however often it is restored', async () => {
        const { phone, tablet } = await createDevicePair();
        await phone.saveRecords('note', [{ ...note, body: 'eggs' }]);
        await tablet.saveRecords('note', [{ ...note, body: 'tea' }]);
        const { zip } = await phone.exportZip();

        const counts = [await tablet.restoreZip(zip), await tablet.restoreZip(zip)];

        expect(counts).toMatchObject([{ conflictCopy: 1 }, { conflictCopy: 0 }]);
        expect(await tablet.listNoteBodies()).toEqual(['eggs', 'tea']);
    });

    it('makes no copy of text that has grown over more saves than the ancestry holds', async () => {
        const { phone, zip } = await createDevicePair();
        for (let saveCount = 1; saveCount <= 120; saveCount++) {
            await phone.saveRecords('note', [{ ...note, body: `milk x ${saveCount}` }]);
        }

        await phone.restoreZip(zip);

        expect(await phone.listNoteBodies()).toEqual(['milk x 120']);
    });

    it.each([
        { revivesDeleted: false, expectedBodies: [] },
        { revivesDeleted: true, expectedBodies: ['milk'] }
    ])('leaves $expectedBodies of a note deleted since when revivesDeleted is $revivesDeleted', async (testCase) => {
        const { phone, zip } = await createDevicePair();
        await phone.deleteRecord('note', note.id);

        expect(await phone.restoreZip(zip, testCase.revivesDeleted)).toMatchObject({ deletedSince: 1 });
        expect(await phone.listNoteBodies()).toEqual(testCase.expectedBodies);
    });

    it('keeps text that the deletion in the export had not seen', async () => {
        const { phone, tablet } = await createDevicePair();
        await tablet.saveRecords('note', [{ ...note, body: 'tea' }]);
        phone.platform.clock.setClock({ currentTime: '12:00' });
        await phone.deleteRecord('note', note.id);

        await tablet.restoreZip((await phone.exportZip()).zip);

        expect(await tablet.listNoteBodies()).toEqual(['tea']);
    });

    it('changes nothing when it is cancelled', async () => {
        const { zip } = await createDevicePair();
        const laptop = await createBackupDevice();
        const controller = new AbortController();

        const restore = laptop.restoreZip(zip, false, {
            signal: controller.signal,
            onProgress: () => controller.abort()
        });

        await expect(restore).rejects.toThrow('Cancelled');
        expect(await laptop.listNoteBodies()).toEqual([]);
    });
});
