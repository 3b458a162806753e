import { systemWidgetHost } from '@/widgets/systemWidgetHost';

import type { PremiumPlatform } from './PremiumPlatform';
import { unavailableBilling } from './billing/unavailableBilling';

export function createPremiumPlatform(): PremiumPlatform {
    return { billing: unavailableBilling, widgetHost: systemWidgetHost };
}
