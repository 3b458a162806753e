import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { Period } from '@/schemas/school/period';
import type { ClockFormat } from '@/schemas/settings/settings';

import { formatWeekday } from '../dates/dateLabels';
import { formatTimeSpan } from '../dates/formatTimeSpan';

/** "Thu 13:00 – 13:50". */
export function formatPeriodTime({ weekday, startTime, endTime }: Period, clockFormat: ClockFormat): string {
    return `${formatWeekday(weekday, 'short')} ${formatTimeSpan(startTime, endTime, clockFormat)}`;
}

/** "Thu 13:00 – 13:50 · Week A · B204 · 4 credits". */
export function describePeriod(period: Period, clockFormat: ClockFormat): string {
    const { weekPattern, room, teacher, credits } = period;
    return joinDetails(
        formatPeriodTime(period, clockFormat),
        weekPattern !== 'every' && i18n.t(`school.period.weekPatterns.${weekPattern}`),
        room,
        teacher,
        credits !== null && i18n.t('school.credits', { count: credits })
    );
}
