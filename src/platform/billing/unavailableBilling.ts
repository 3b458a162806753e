import { NO_ENTITLEMENT } from '@/schemas/premium/entitlement';

import type { Billing } from './Billing';

/** The `Billing` of a build that is connected to no store. It never grants a plan. */
export const unavailableBilling: Billing = {
    listProducts: async () => [],
    purchasePlan: (plan) => Promise.reject(new Error(`Plan "${plan}" is not for sale: this build has no store`)),
    restorePurchases: async () => NO_ENTITLEMENT,
    getEntitlement: async () => NO_ENTITLEMENT
};
