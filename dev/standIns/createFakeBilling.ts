import { dayjs } from '@/lib/dayjs';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { Billing, Product } from '@/platform/billing/Billing';
import { type Entitlement, entitlementSchema, NO_ENTITLEMENT, type Plan } from '@/schemas/premium/entitlement';

const STORAGE_KEY = 'dev.billing.entitlement';

const products: Product[] = [
    { plan: 'monthly', price: '$1.99' },
    { plan: 'annual', price: '$14.99' },
    { plan: 'lifetime', price: '$39.99' }
];

function buildEntitlement(plan: Plan, currentTime: number): Entitlement {
    if (plan === 'lifetime') {
        return { premium: plan, premiumExpires: null };
    }
    const expiry = dayjs(currentTime).add(1, plan === 'monthly' ? 'month' : 'year');
    return { premium: plan, premiumExpires: expiry.toISOString() };
}

/** A store that grants every plan at once, for free, and never renews it. */
export function createFakeBilling({
    keyValueStore,
    clock
}: Pick<PlatformServices, 'keyValueStore' | 'clock'>): Billing {
    async function getEntitlement(): Promise<Entitlement> {
        const json = await keyValueStore.getItem(STORAGE_KEY);
        return json ? entitlementSchema.parse(JSON.parse(json)) : NO_ENTITLEMENT;
    }

    return {
        getEntitlement,
        restorePurchases: getEntitlement,
        listProducts: async () => products,
        async purchasePlan(plan) {
            const entitlement = buildEntitlement(plan, clock.getCurrentTime());
            await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(entitlement));
            return entitlement;
        }
    };
}
