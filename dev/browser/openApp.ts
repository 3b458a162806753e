import type { Locator, Page } from '@playwright/test';

import type { Scenario } from '../scenarios/scenarios';

import { START_TIME, WEB_URL } from './browserSettings';

const SEEDING_TIMEOUT_MS = 600_000;

/** Opens `path` in the dev app at `START_TIME`, and waits for its first screen. */
export async function openApp(page: Page, path: string, scenarios: Scenario[] = []): Promise<void> {
    const url = new URL(path, WEB_URL);
    if (scenarios.length > 0) {
        url.searchParams.set('scenario', scenarios.join(','));
    }
    await page.clock.setSystemTime(START_TIME);
    await page.goto(url.href);
    await page
        .getByRole('button')
        .first()
        .waitFor({ timeout: scenarios.includes('ten-years') ? SEEDING_TIMEOUT_MS : undefined });
}

export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true });
}

/** Selects a section of the two-pane Settings. With one pane, `title` is a heading and the click does nothing. */
export function selectSettingsSection(page: Page, title: string): Promise<void> {
    return page.getByText(title, { exact: true }).click();
}
