import { i18n } from '@/lib/i18n';
import type { Time } from '@/schemas/fields';
import type { ClockFormat } from '@/schemas/settings/settings';

import { formatTime } from './dateLabels';

/** "09:00 – 09:50". */
export function formatTimeSpan(startTime: Time, endTime: Time, clockFormat: ClockFormat): string {
    return i18n.t('dates.range', { start: formatTime(startTime, clockFormat), end: formatTime(endTime, clockFormat) });
}
