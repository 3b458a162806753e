import type { Database } from '@/database/Database';
import { openDatabase } from '@/database/openDatabase';
import type { PlatformServices } from '@/platform/PlatformServices';
import { type ClockStore, createClockStore } from '@/stores/clockStore';
import { loadSettingsStore, type SettingsStore } from '@/stores/settingsStore';

/** What the services of every area are built from. */
export interface CoreServices {
    platform: PlatformServices;
    database: Database;
    clockStore: ClockStore;
    settingsStore: SettingsStore;
}

export interface AreaServices {
    /** Starts the area's subscriptions and timers. Returns a function that stops them. */
    startBackgroundWork: () => () => void;
}

export async function createCoreServices(platform: PlatformServices): Promise<CoreServices> {
    const [database, settingsStore] = await Promise.all([openDatabase(platform), loadSettingsStore(platform)]);
    return { platform, database, settingsStore, clockStore: createClockStore(platform.clock) };
}
