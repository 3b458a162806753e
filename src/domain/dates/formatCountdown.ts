import { i18n } from '@/lib/i18n';
import type { Day } from '@/schemas/fields';

import { countDaysBetween } from './days';

/** "12 days", "1 day", "Today" or "3 days ago". */
export function formatCountdown(day: Day, today: Day): string {
    const count = countDaysBetween(today, day);
    if (count === 0) {
        return i18n.t('dates.today');
    }
    return count > 0 ? i18n.t('dates.dayCount', { count }) : i18n.t('log.daysAgo', { count: -count });
}
