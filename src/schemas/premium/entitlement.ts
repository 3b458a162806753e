import { z } from 'zod';

import { instantSchema } from '../fields';

export const plans = ['monthly', 'annual', 'lifetime'] as const;
export type Plan = (typeof plans)[number];

export const entitlementSchema = z.union([
    z.object({ premium: z.enum(['none', 'lifetime']), premiumExpires: z.null() }),
    z.object({ premium: z.enum(['monthly', 'annual']), premiumExpires: instantSchema })
]);

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { premium: 'none', premiumExpires: null };
