import type { PlatformServices } from '@/platform/PlatformServices';

import type { Scenario } from '../scenarios/scenarios';

export function createPremiumStandIns(platform: PlatformServices, scenarios: Scenario[]): Partial<PlatformServices> {
    return {};
}
