import { z } from 'zod';

import { colorThemeNames } from '@/constants/theme';

import { entitlementSchema } from './entitlement';

export const widgetDesigns = ['classic', 'tinted', 'bold', 'paper', 'midnight'] as const;
export type WidgetDesign = (typeof widgetDesigns)[number];

export const DEFAULT_WIDGET_DESIGN = 'classic';

/** Per-device state, which never syncs. The theme and design are the user's choices, which outlast a lapse. */
export const premiumSettingsSchema = z.object({
    entitlement: entitlementSchema,
    colorTheme: z.enum(colorThemeNames),
    widgetDesign: z.enum(widgetDesigns),
    showsWeightOnLockScreen: z.boolean()
});

export type PremiumSettings = z.infer<typeof premiumSettingsSchema>;
