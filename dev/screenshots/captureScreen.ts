import { type Page, test } from '@playwright/test';

const SAMPLE_INTERVAL_MS = 250;
const MAX_SAMPLE_COUNT = 12;

/** Writes `screenshots/<project>/<name>.png` once two consecutive frames are equal. */
export async function captureScreen(page: Page, name: string): Promise<void> {
    const path = `screenshots/${test.info().project.name}/${name}.png`;
    await page.mouse.move(0, 0);
    let previousImage = await page.screenshot();
    for (let sampleIndex = 0; sampleIndex < MAX_SAMPLE_COUNT; sampleIndex++) {
        await page.waitForTimeout(SAMPLE_INTERVAL_MS);
        const image = await page.screenshot({ path });
        if (image.equals(previousImage)) {
            return;
        }
        previousImage = image;
    }
}
