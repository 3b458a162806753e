import type { PlatformServices } from '@/platform/PlatformServices';
import type { Billing } from '@/platform/billing/Billing';

import type { Scenario } from '../scenarios/scenarios';

import { createFakeBilling } from './createFakeBilling';

/** Replaces every call but `listProducts`, so that a purchase can still be attempted. */
function replaceResponses(billing: Billing, respond: () => Promise<never>): Billing {
    return { ...billing, purchasePlan: respond, restorePurchases: respond, getEntitlement: respond };
}

export function createPremiumStandIns(platform: PlatformServices, scenarios: Scenario[]): Partial<PlatformServices> {
    const billing = createFakeBilling(platform);
    if (scenarios.includes('billing-fails')) {
        return {
            billing: replaceResponses(billing, () => Promise.reject(new Error('Scenario "billing-fails" is active')))
        };
    }
    if (scenarios.includes('billing-times-out')) {
        return { billing: replaceResponses(billing, () => new Promise(() => undefined)) };
    }
    return { billing };
}
