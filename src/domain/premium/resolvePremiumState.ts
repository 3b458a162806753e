import { DEFAULT_COLOR_THEME } from '@/constants/theme';
import type { Entitlement } from '@/schemas/premium/entitlement';
import { DEFAULT_WIDGET_DESIGN, type PremiumSettings } from '@/schemas/premium/premiumSettings';

export type PremiumStatus = 'none' | 'active' | 'lapsed';

/** The settings that are in effect. */
export type PremiumState = PremiumSettings & { status: PremiumStatus };

export function getPremiumStatus({ premium, premiumExpires }: Entitlement, currentTime: number): PremiumStatus {
    if (premium === 'none') {
        return 'none';
    }
    return premiumExpires === null || currentTime < Date.parse(premiumExpires) ? 'active' : 'lapsed';
}

/** Replaces the chosen theme and widget design with the defaults unless the entitlement is active. */
export function resolvePremiumState(settings: PremiumSettings, currentTime: number): PremiumState {
    const status = getPremiumStatus(settings.entitlement, currentTime);
    if (status === 'active') {
        return { ...settings, status };
    }
    return { ...settings, status, colorTheme: DEFAULT_COLOR_THEME, widgetDesign: DEFAULT_WIDGET_DESIGN };
}
