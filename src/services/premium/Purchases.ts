import type { StoreApi } from 'zustand';

import { SECOND_MS } from '@/constants/time';
import { getPremiumStatus } from '@/domain/premium/resolvePremiumState';
import { logError } from '@/lib/logError';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { Product } from '@/platform/billing/Billing';
import type { Entitlement, Plan } from '@/schemas/premium/entitlement';
import type { PremiumSettings } from '@/schemas/premium/premiumSettings';

const STORE_TIMEOUT_MS = 30 * SECOND_MS;

export type StoreFailure = 'failed' | 'timedOut';
export type PurchaseOutcome = StoreFailure | 'granted' | 'cancelled' | 'nothingToRestore';

/** No function rejects; a failure is logged and returned. */
export interface Purchases {
    listProducts: () => Promise<Product[] | StoreFailure>;
    purchasePlan: (plan: Plan) => Promise<PurchaseOutcome>;
    restorePurchases: () => Promise<PurchaseOutcome>;
    /** Picks up renewals and refunds. A failure leaves the cached entitlement unchanged. */
    refreshEntitlement: () => Promise<void>;
}

/** `request` continues after the timeout, so a purchase that completes late is still granted. */
async function callStore<Result>(operation: string, request: Promise<Result>): Promise<Result | StoreFailure> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<StoreFailure>((resolve) => {
        timer = setTimeout(() => resolve('timedOut'), STORE_TIMEOUT_MS);
    });
    const response = request.catch((error): StoreFailure => {
        logError(operation, error);
        return 'failed';
    });
    return Promise.race([response, timeout]).finally(() => clearTimeout(timer));
}

export function createPurchases(
    { billing, clock }: PlatformServices,
    settingsStore: StoreApi<PremiumSettings>
): Purchases {
    const getStatus = (entitlement: Entitlement) => getPremiumStatus(entitlement, clock.getCurrentTime());

    async function purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
        const result = await billing.purchasePlan(plan);
        if (result === 'cancelled') {
            return result;
        }
        settingsStore.setState({ entitlement: result });
        return 'granted';
    }

    async function restorePurchases(): Promise<PurchaseOutcome> {
        const entitlement = await billing.restorePurchases();
        if (getStatus(entitlement) !== 'active') {
            return 'nothingToRestore';
        }
        settingsStore.setState({ entitlement });
        return 'granted';
    }

    async function refreshEntitlement(): Promise<void> {
        const cachedEntitlement = settingsStore.getState().entitlement;
        const entitlement = await billing.getEntitlement();
        // A purchase that completed during the check is newer than the check's result.
        const isOutdated = settingsStore.getState().entitlement !== cachedEntitlement;
        // An expired plan stays cached so that the Premium screen can say when it ended.
        const confirmsLapse = entitlement.premium === 'none' && getStatus(cachedEntitlement) === 'lapsed';
        if (!isOutdated && !confirmsLapse) {
            settingsStore.setState({ entitlement });
        }
    }

    return {
        listProducts: () => callStore('Listing products', billing.listProducts()),
        purchasePlan: (plan) => callStore(`Purchasing plan "${plan}"`, purchasePlan(plan)),
        restorePurchases: () => callStore('Restoring purchases', restorePurchases()),
        refreshEntitlement: () => refreshEntitlement().catch((error) => logError('Checking the entitlement', error))
    };
}
