import type { Entitlement, Plan } from '@/schemas/premium/entitlement';

export interface Product {
    plan: Plan;
    /** Formatted by the store, with its currency. */
    price: string;
}

/** A store that sells Premium. Every function rejects when the store refuses or cannot be reached. */
export interface Billing {
    /** Returns an empty list where purchases are unavailable. */
    listProducts: () => Promise<Product[]>;
    purchasePlan: (plan: Plan) => Promise<Entitlement | 'cancelled'>;
    /** Can ask the user to sign in to the store. */
    restorePurchases: () => Promise<Entitlement>;
    /** Never prompts. */
    getEntitlement: () => Promise<Entitlement>;
}
