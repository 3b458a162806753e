import { openDatabase } from '@/database/openDatabase';
import type { PlatformServices } from '@/platform/PlatformServices';
import { createPlatform } from '@/platform/createPlatform';
import type { SqlConnection } from '@/platform/sql/SqlConnection';

import { dataSets, seedDatabase } from './data/seedDatabase';
import { loadScenarios } from './scenarios/loadScenarios';
import type { Scenario } from './scenarios/scenarios';
import { createGoogleStandIns } from './standIns/createGoogleStandIns';
import { createLogStandIns } from './standIns/createLogStandIns';
import { createPremiumStandIns } from './standIns/createPremiumStandIns';
import { createReminderStandIns } from './standIns/createReminderStandIns';
import { createSyncStandIns } from './standIns/createSyncStandIns';

/** Opens the database and adds each data set among `scenarios` that it does not hold yet. */
async function openSeededConnection(platform: PlatformServices, scenarios: Scenario[]): Promise<SqlConnection> {
    const connection = await platform.openSqlConnection();
    for (const dataSet of dataSets.filter((name) => scenarios.includes(name))) {
        const markerKey = `dev.seeded.${dataSet}`;
        if (!(await platform.keyValueStore.getItem(markerKey))) {
            const database = await openDatabase({ ...platform, openSqlConnection: async () => connection });
            await seedDatabase(database, dataSet, platform.clock, platform);
            await platform.keyValueStore.setItem(markerKey, 'true');
        }
    }
    return connection;
}

/** Starts from the real platform services and replaces some of them with stand-ins. */
export async function createDevPlatform(): Promise<PlatformServices> {
    const platform = createPlatform();
    const scenarios = await loadScenarios();
    const devPlatform = {
        ...platform,
        ...createSyncStandIns(platform),
        ...createLogStandIns(scenarios),
        ...createReminderStandIns(platform, scenarios),
        ...createPremiumStandIns(platform, scenarios),
        openSqlConnection: () => openSeededConnection(platform, scenarios)
    };
    return { ...devPlatform, ...createGoogleStandIns(devPlatform) };
}
