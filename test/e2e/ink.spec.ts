import { expect, type Page, test } from '@playwright/test';

import { getButton, openApp } from '../../dev/browser/openApp';

const PAGE_PATH = '/day/2027-01-14?segment=page';

test.use({ viewport: { width: 820, height: 1180 } });

async function getPaperBounds(page: Page) {
    const bounds = await page.getByRole('img', { name: /^Handwriting/ }).boundingBox();
    if (!bounds) {
        throw new Error('The handwriting page is not visible');
    }
    return bounds;
}

/** Draws a horizontal line with a pen. `top` is a fraction of the paper's width. */
async function drawWithPen(page: Page, top: number, force = 0.5) {
    const { x, y, width } = await getPaperBounds(page);
    const session = await page.context().newCDPSession(page);
    const sendPenEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', left: number) =>
        session.send('Input.dispatchMouseEvent', {
            type,
            pointerType: 'pen',
            button: 'left',
            buttons: type === 'mouseReleased' ? 0 : 1,
            clickCount: 1,
            force,
            x: x + left * width,
            y: y + top * width
        });
    await sendPenEvent('mousePressed', 0.2);
    for (const left of [0.4, 0.6, 0.8]) {
        await sendPenEvent('mouseMoved', left);
    }
    return { liftPen: () => sendPenEvent('mouseReleased', 0.8) };
}

/** Counts the dark pixels of a screenshot in a short column through the middle of the line at `top`. */
async function measureInkThickness(page: Page, top: number): Promise<number> {
    const { x, y, width } = await getPaperBounds(page);
    const png = await page.screenshot({ clip: { x: x + width / 2, y: y + top * width - 10, width: 1, height: 20 } });
    return page.evaluate(
        async (bytes) => {
            const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
            const context = new OffscreenCanvas(1, bitmap.height).getContext('2d');
            context?.drawImage(bitmap, 0, 0);
            const channels = [...(context?.getImageData(0, 0, 1, bitmap.height).data ?? [])];
            return channels.filter((value, index) => index % 4 === 0 && value < 128).length;
        },
        [...png]
    );
}

test.beforeEach(async ({ page }) => {
    await openApp(page, PAGE_PATH);
    await page
        .getByRole('img', { name: /^Handwriting/ })
        .locator('canvas')
        .last()
        .waitFor();
});

test('a stroke is on screen before the pen lifts', async ({ page }) => {
    await drawWithPen(page, 0.1);

    await expect.poll(() => measureInkThickness(page, 0.1)).toBeGreaterThan(0);
});

test('a saved stroke reappears at the same position at another window size', async ({ page }) => {
    await (await drawWithPen(page, 0.1)).liftPen();
    await page.getByText('Saved').waitFor();

    await page.setViewportSize({ width: 620, height: 900 });
    await page.reload();

    await expect.poll(() => measureInkThickness(page, 0.1)).toBeGreaterThan(0);
});

test('a saved stroke marks its day in the month', async ({ page }) => {
    await (await drawWithPen(page, 0.1)).liftPen();
    await page.getByText('Saved').waitFor();

    await getButton(page, 'Back').click();

    await expect(getButton(page, /^Thursday 14 January.*handwriting/i)).toBeVisible();
});

test('more pressure draws a thicker line', async ({ page }) => {
    await (await drawWithPen(page, 0.1, 0.1)).liftPen();
    await (await drawWithPen(page, 0.3, 1)).liftPen();
    await page.getByText('Saved').waitFor();

    expect(await measureInkThickness(page, 0.3)).toBeGreaterThan(await measureInkThickness(page, 0.1));
});

test('the eraser removes the pixels of a stroke', async ({ page }) => {
    await (await drawWithPen(page, 0.1)).liftPen();
    await expect.poll(() => measureInkThickness(page, 0.1)).toBeGreaterThan(0);
    await getButton(page, 'Eraser').click();

    await (await drawWithPen(page, 0.1)).liftPen();

    await expect.poll(() => measureInkThickness(page, 0.1)).toBe(0);
});

test('a finger scrolls and does not draw once a pen was used', async ({ page }) => {
    await (await drawWithPen(page, 0.1)).liftPen();
    const { y: initialTop } = await getPaperBounds(page);
    const session = await page.context().newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 400, y: 900 }] });
    for (const y of [860, 820, 780]) {
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 400, y }] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await getPaperBounds(page)).y).toBeLessThan(initialTop);
    await expect(page.getByRole('img', { name: 'Handwriting, 1 stroke' })).toBeVisible();
});
