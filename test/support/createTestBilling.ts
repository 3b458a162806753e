import type { Product } from '@/platform/billing/Billing';
import { type Entitlement, NO_ENTITLEMENT, type Plan } from '@/schemas/premium/entitlement';

const products: Product[] = [
    { plan: 'monthly', price: '£2.00' },
    { plan: 'annual', price: '£15.00' },
    { plan: 'lifetime', price: '£40.00' }
];

/** A store whose subscriptions all expire at noon UTC on 14 February 2027. */
export function createTestBilling() {
    let entitlement = NO_ENTITLEMENT;
    return {
        listProducts: jest.fn(async () => products),
        purchasePlan: jest.fn(async (plan: Plan): Promise<Entitlement | 'cancelled'> => {
            entitlement =
                plan === 'lifetime'
                    ? { premium: plan, premiumExpires: null }
                    : { premium: plan, premiumExpires: '2027-02-14T12:00:00.000Z' };
            return entitlement;
        }),
        restorePurchases: jest.fn(async () => entitlement),
        getEntitlement: jest.fn(async () => entitlement)
    };
}
