import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const FRAME_INTERVAL_MS = 300;
/** One project for each theme and each layout is enough for the accessibility audit. */
const auditedProjects = ['phone', 'phone-dark', 'desktop'];

async function writeStableFrame(page: Page, path: string): Promise<void> {
    let previousImage: Buffer | undefined;
    await expect(async () => {
        const image = await page.screenshot({ path, animations: 'disabled' });
        const isStable = previousImage?.equals(image);
        previousImage = image;
        expect(isStable).toBe(true);
    }).toPass({ intervals: [FRAME_INTERVAL_MS] });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

/** A failed request is the offline state that most screenshots are taken in, so it is not a problem. */
async function listConsoleProblems(page: Page): Promise<string[]> {
    const messages = await page.consoleMessages();
    const texts = messages
        .filter((message) => ['warning', 'error'].includes(message.type()))
        .map((message) => message.text());
    const errors = await page.pageErrors();
    return [...texts, ...errors.map(String)].filter((text) => !/^Failed to load resource|WebGL/.test(text));
}

/** Writes `screenshots/<project>/<name>.png`, and fails on a console problem or a serious axe-core violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
    const projectName = test.info().project.name;
    await page.mouse.move(0, 0);
    await writeStableFrame(page, `screenshots/${projectName}/${name}.png`);
    const violations = auditedProjects.includes(projectName) ? await listSeriousViolations(page) : [];
    expect.soft([...violations, ...(await listConsoleProblems(page))], name).toEqual([]);
}
