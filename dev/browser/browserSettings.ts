import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const environment = z
    .object({
        PATH: z.string(),
        CHROMIUM_PATH: z.string().optional(),
        /** The port on which tests, screenshots and benchmarks serve the web export of the dev entry point. */
        WEB_PORT: z.coerce.number().default(4173)
    })
    .parse(process.env);

export const { WEB_PORT } = environment;
export const WEB_URL = `http://localhost:${WEB_PORT}`;
export const SERVE_COMMAND = `npx sirv dev/dist --single --quiet --port ${WEB_PORT}`;

/** The time at which every browser session starts, so that results do not depend on the day they are made. */
export const START_TIME = '2027-01-14T09:41:00Z';

export const phoneContextOptions = {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London'
};

function findChromium(): string {
    const directories = environment.PATH.split(path.delimiter);
    const candidates = directories.flatMap((directory) =>
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name))
    );
    const executablePath = environment.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    }
    return executablePath;
}

export function getLaunchOptions() {
    return { executablePath: findChromium() };
}
