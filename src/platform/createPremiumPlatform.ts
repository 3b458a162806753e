import type { PremiumPlatform } from './PremiumPlatform';

export function createPremiumPlatform(): PremiumPlatform {
    return {};
}
