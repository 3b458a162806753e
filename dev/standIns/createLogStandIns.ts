import { SECOND_MS } from '@/constants/time';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { Health } from '@/platform/health/Health';

import { createRandom } from '../data/createRandom';
import type { Scenario } from '../scenarios/scenarios';

/** A step counter whose total depends only on the start of the range, so that repeated imports agree. */
function createFakeHealth(isGranted: boolean): Health {
    return {
        checkAvailability: async () => true,
        checkPermission: async () => isGranted,
        requestPermission: async () => isGranted,
        getStepCount: async (start) => createRandom(Date.parse(start) / SECOND_MS).pickInteger(4000, 13_000)
    };
}

export function createLogStandIns(scenarios: Scenario[]): Partial<PlatformServices> {
    return { health: createFakeHealth(!scenarios.includes('permission-denied')) };
}
