import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import { formatDuration, formatTime } from '@/domain/dates/dateLabels';
import { convertMinutesToTime } from '@/domain/dates/times';
import { i18n } from '@/lib/i18n';
import type { ClockFormat } from '@/schemas/settings/settings';

const ALL_DAY_ALERT_MINUTE = 9 * MINUTES_PER_HOUR;

/** Returns the alerts that the editor offers, in minutes before the start. */
export function listAlertPresets(allDay: boolean): number[] {
    if (allDay) {
        return [0, 1, 2, 7].map((dayCount) => dayCount * MINUTES_PER_DAY - ALL_DAY_ALERT_MINUTE);
    }
    return [0, 5, 10, 30, MINUTES_PER_HOUR, 2 * MINUTES_PER_HOUR, MINUTES_PER_DAY];
}

/** "10 min before", or "1 day before at 09:00" for an all-day event. */
export function describeAlert(minutesBefore: number, allDay: boolean, clockFormat: ClockFormat): string {
    if (allDay && minutesBefore > -MINUTES_PER_DAY) {
        const count = Math.ceil(minutesBefore / MINUTES_PER_DAY);
        const time = formatTime(convertMinutesToTime(count * MINUTES_PER_DAY - minutesBefore), clockFormat);
        return count === 0
            ? i18n.t('events.alerts.onTheDay', { time })
            : i18n.t('events.alerts.daysBefore', { count, time });
    }
    if (minutesBefore === 0) {
        return i18n.t('events.alerts.atStart');
    }
    const minutes = Math.abs(minutesBefore);
    const duration =
        minutes % MINUTES_PER_DAY === 0
            ? i18n.t('dates.dayCount', { count: minutes / MINUTES_PER_DAY })
            : formatDuration(minutes);
    return i18n.t(minutesBefore > 0 ? 'events.alerts.before' : 'events.alerts.after', { duration });
}

export function describeAlerts(
    { alerts, allDay }: { alerts: number[]; allDay: boolean },
    clockFormat: ClockFormat
): string {
    return alerts.map((alert) => describeAlert(alert, allDay, clockFormat)).join(', ') || i18n.t('common.none');
}
