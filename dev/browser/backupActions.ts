import type { Page } from '@playwright/test';

import { getButton } from './openApp';

/** Starts the export in the open sheet, and returns the path of the downloaded file. */
export async function downloadExport(page: Page): Promise<string> {
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export').click()]);
    return download.path();
}

export async function pickRestoreFile(page: Page, path: string): Promise<void> {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getButton(page, 'Restore from an export').click()
    ]);
    await chooser.setFiles(path);
}
