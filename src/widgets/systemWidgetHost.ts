import type { WidgetHost } from './WidgetHost';

/** The desktop has no widgets. */
export const systemWidgetHost: WidgetHost | null = null;
