import type { AreaServices, CoreServices } from '@/services/CoreServices';

export interface PremiumServices extends AreaServices {}

export async function createPremiumServices(core: CoreServices): Promise<PremiumServices> {
    return { startBackgroundWork: () => () => undefined };
}
