import type { WidgetHost } from '@/widgets/WidgetHost';

import type { Billing } from './billing/Billing';

export interface PremiumPlatform {
    billing: Billing;
    /** Null where the system has no widgets. */
    widgetHost: WidgetHost | null;
}
