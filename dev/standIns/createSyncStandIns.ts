import type { PlatformServices } from '@/platform/PlatformServices';

import type { Scenario } from '../scenarios/scenarios';

export function createSyncStandIns(platform: PlatformServices, scenarios: Scenario[]): Partial<PlatformServices> {
    return {};
}
