import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
    ...baseConfig,
    testDir: '.',
    testMatch: '*.screens.ts',
    outputDir: '../../test-results',
    projects: [
        { name: 'phone', use: { deviceScaleFactor: 2 } },
        { name: 'phone-dark', use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
        { name: 'phone-small', use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } } },
        { name: 'tablet-portrait', use: { viewport: { width: 820, height: 1180 } } },
        { name: 'tablet-landscape', use: { viewport: { width: 1180, height: 820 } } },
        { name: 'desktop', use: { viewport: { width: 1440, height: 900 }, hasTouch: false } }
    ]
});
