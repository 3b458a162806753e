import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';

import { findRecord } from '@/database/records/recordReads';
import { decodeInkFile } from '@/domain/ink/inkFile';
import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import type { Stroke } from '@/schemas/ink/inkDocument';

import { createTestPlatform, type TestPlatform } from '../support/createTestPlatform';
import { createTestServer } from '../support/createTestServer';
import { drawLine, layOutInkPage, sendTouch, TABLET_SIZE } from '../support/inkInteractions';
import { pressButton, pressControl, setSwitch } from '../support/interactions';
import { buildStroke, storeInkFile } from '../support/noteBuilders';
import { openTestDatabase } from '../support/openTestDatabase';
import { renderApp, restartApp } from '../support/renderApp';

const path = '/day/2027-01-14?segment=page';
const emptyPage = buildEmptyDayPage('2027-01-14');

async function renderCanvas() {
    const { platform } = await renderApp({ path, windowSize: TABLET_SIZE });
    await layOutInkPage();
    return platform;
}

async function renderStoredInk(options: { conflictStrokes?: Stroke[]; windowSize?: typeof TABLET_SIZE } = {}) {
    const { conflictStrokes, windowSize } = options;
    const platform = createTestPlatform();
    const storePage = async (strokes: Stroke[]) => ({
        ...emptyPage,
        inkFileKey: await storeInkFile(platform.fileStore, strokes)
    });
    const inkConflict = conflictStrokes ? [await storePage(conflictStrokes)] : [];
    await renderApp({
        path,
        platform,
        windowSize,
        records: { dayPage: [await storePage([buildStroke()])], inkConflict }
    });
}

async function readSavedDocument(platform: TestPlatform) {
    await act(async () => platform.lifecycle.setForeground(false));
    await screen.findByText('Saved');
    const database = await openTestDatabase({}, platform);
    const page = await database.runQuery((orm) => findRecord(orm, 'dayPage', emptyPage.id));
    const bytes = await platform.fileStore.readFile(page?.inkFileKey ?? '');
    return bytes && decodeInkFile(bytes);
}

async function expectPageLabel(name: string) {
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
}

describe('a stylus and a hand', () => {
    it('leaves no mark for a resting hand in stylus-only mode', async () => {
        const platform = createTestPlatform();
        await platform.keyValueStore.setItem('inkPreferences', JSON.stringify({ canFingerDraw: false }));
        await renderApp({ path, platform, windowSize: TABLET_SIZE });
        await layOutInkPage();

        await sendTouch('onTouchesDown', PointerType.TOUCH, { id: 0, x: 400, y: 600 });
        await sendTouch('onTouchesDown', PointerType.STYLUS, { id: 1, x: 10, y: 10 });
        await sendTouch('onTouchesMove', PointerType.STYLUS, { id: 0, x: 404, y: 602 });
        await sendTouch('onTouchesMove', PointerType.STYLUS, { id: 1, x: 50, y: 10 });
        await sendTouch('onTouchesUp', PointerType.STYLUS, { id: 1, x: 50, y: 10 });

        expect((await readSavedDocument(platform))?.strokes).toEqual([
            { tool: 'pen', color: null, width: 44, points: [100, 100, 50, 500, 100, 50] }
        ]);
    });

    it('lets a finger draw until a stylus is seen', async () => {
        await renderCanvas();

        await drawLine(10, PointerType.TOUCH);

        await expectPageLabel('Handwriting, 1 stroke');
    });

    it('leaves a finger to the scroll view once a stylus is seen', async () => {
        await renderCanvas();
        await drawLine();

        const stateManager = await sendTouch('onTouchesDown', PointerType.TOUCH, { id: 0, x: 400, y: 600 });

        expect(stateManager.fail).toHaveBeenCalled();
    });

    it('lets a finger draw again when the toggle is on', async () => {
        await renderCanvas();
        await drawLine();
        await pressButton('Page options');
        await setSwitch('Draw with a finger', true);
        await pressButton('Close');

        await drawLine(80, PointerType.TOUCH);

        await expectPageLabel('Handwriting, 2 strokes');
    });
});

describe('the tools', () => {
    it('draws with the selected tool, colour and width', async () => {
        const platform = await renderCanvas();
        await pressButton('Highlighter');
        await pressControl('radio', 'Blue');
        await pressControl('radio', 'Broad');

        await drawLine();

        expect((await readSavedDocument(platform))?.strokes).toMatchObject([
            { tool: 'highlighter', color: '#3498db', width: 500 }
        ]);
    });

    it('restores everything that one eraser drag removed with one Undo', async () => {
        await renderCanvas();
        await drawLine(10);
        await drawLine(80);
        await pressButton('Eraser');
        await sendTouch('onTouchesDown', PointerType.STYLUS, { id: 1, x: 30, y: 10 });
        await sendTouch('onTouchesMove', PointerType.STYLUS, { id: 1, x: 30, y: 80 });
        await sendTouch('onTouchesUp', PointerType.STYLUS, { id: 1, x: 30, y: 80 });
        await expectPageLabel('Handwriting, 0 strokes');

        await pressButton('Undo last change');

        await expectPageLabel('Handwriting, 2 strokes');
    });

    it('keeps the strokes in full screen', async () => {
        await renderCanvas();
        await drawLine();

        await pressButton('Full screen');

        await screen.findByRole('button', { name: 'Leave full screen' });
        await expectPageLabel('Handwriting, 1 stroke');
    });

    it('removes the month marker when the page is wiped', async () => {
        await renderStoredInk({ windowSize: TABLET_SIZE });
        await pressButton('Page options');

        await pressButton('Wipe the page');
        await pressButton('Back');

        await screen.findByRole('button', { name: /^Thursday 14 January/ });
        await waitFor(() => expect(screen.queryByRole('button', { name: /handwriting/i })).toBeNull());
    });
});

describe('stored ink', () => {
    it('is read-only on a phone', async () => {
        await renderStoredInk();

        await expectPageLabel('Handwriting, 1 stroke');

        expect(screen.queryByRole('button', { name: 'Eraser' })).toBeNull();
    });

    it('cannot be drawn on until its file arrives', async () => {
        await renderApp({
            path,
            windowSize: TABLET_SIZE,
            records: { dayPage: [{ ...emptyPage, inkFileKey: `${randomUUID()}.json` }] }
        });

        await screen.findByText('Handwriting is on its way');

        expect(screen.queryByRole('button', { name: 'Eraser' })).toBeNull();
    });

    it('can be drawn on after a restart while its upload is failing', async () => {
        const platform = await (await createTestServer()).createSignedInDevice();
        platform.network.setOnline(false);
        await renderApp({ path, platform, windowSize: TABLET_SIZE });
        await layOutInkPage();
        await drawLine(10);
        await screen.findByText('Saved');
        await restartApp(platform, path);
        await layOutInkPage();

        await drawLine(80);

        await expectPageLabel('Handwriting, 2 strokes');
    });

    it('gains the strokes of a merged conflict', async () => {
        await renderStoredInk({ conflictStrokes: [buildStroke(), buildStroke(2000)] });
        await waitFor(() => expect(screen.getByRole('button', { name: 'Merge' })).toBeEnabled());

        await pressButton('Merge');

        await waitFor(() => expect(screen.queryByText('Another version of this page')).toBeNull());
        await expectPageLabel('Handwriting, 2 strokes');
    });

    it('is unchanged by a discarded conflict', async () => {
        await renderStoredInk({ conflictStrokes: [buildStroke(2000)] });

        await pressButton('Discard');

        await waitFor(() => expect(screen.queryByText('Another version of this page')).toBeNull());
        await expectPageLabel('Handwriting, 1 stroke');
    });
});
