import { defineConfig } from '@playwright/test';

import { getLaunchOptions, phoneContextOptions, SERVE_COMMAND, WEB_URL } from './dev/browser/browserSettings';

export default defineConfig({
    testDir: 'test/e2e',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    workers: 1,
    reporter: 'list',
    use: { ...phoneContextOptions, actionTimeout: 30_000, launchOptions: getLaunchOptions() },
    webServer: { command: SERVE_COMMAND, cwd: __dirname, url: WEB_URL }
});
