import type { PlatformServices } from '@/platform/PlatformServices';

import type { Scenario } from '../scenarios/scenarios';

export function createReminderStandIns(platform: PlatformServices, scenarios: Scenario[]): Partial<PlatformServices> {
    return {};
}
