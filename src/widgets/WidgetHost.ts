import type { WidgetSnapshot } from '@/schemas/widgets/widgetSnapshot';

export interface WidgetHost {
    /** Stores `snapshot` where the system's widgets read it, and redraws them. */
    publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
