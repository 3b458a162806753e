import { render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { App } from '@/App';
import type { Settings } from '@/schemas/settings/settings';

import { createTestPlatform, type TestClockOptions, type TestPlatform } from './createTestPlatform';
import { openTestDatabase, type TestRecords } from './openTestDatabase';

interface RenderAppOptions extends TestClockOptions {
    /** The link that opens the app, such as `/day/2027-01-14`. */
    path?: string;
    records?: TestRecords;
    settings?: Partial<Settings>;
    /** A prepared device, or that of an earlier call to restart the app. It brings its own clock. */
    platform?: TestPlatform;
    windowSize?: { width: number; height: number };
}

/** Renders the whole app on real SQLite and waits for its first screen. */
export async function renderApp({
    path,
    records,
    settings,
    windowSize,
    platform: givenPlatform,
    ...clockOptions
}: RenderAppOptions = {}) {
    const platform = givenPlatform ?? createTestPlatform(clockOptions);
    await openTestDatabase(records, platform);
    if (settings) {
        await platform.keyValueStore.setItem('settings', JSON.stringify(settings));
    }
    if (windowSize) {
        Dimensions.set({ window: { ...Dimensions.get('window'), ...windowSize } });
    }
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `fernday:/${path}` : null);

    render(<App platform={platform} />);
    await screen.findAllByRole('button');
    return { user: userEvent.setup(), platform };
}

/** Closes the app and opens it again on the same device. */
export async function restartApp(platform: TestPlatform, path?: string) {
    await screen.unmountAsync();
    return renderApp({ platform, path });
}
