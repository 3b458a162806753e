import memoize from 'lodash/memoize';

import { MINUTES_PER_HOUR } from '@/constants/time';
import { dayjs } from '@/lib/dayjs';
import { i18n } from '@/lib/i18n';
import type { Day, Time } from '@/schemas/fields';
import type { ClockFormat } from '@/schemas/settings/settings';

import { countDaysBetween } from './days';
import { getYear, type Month } from './months';

type DayFormat = 'short' | 'long' | 'date';

/** The same days are labelled in every view, and a lookup costs far less than i18next and dayjs together. */
const applyDayFormat = memoize(
    (day: Day, format: DayFormat | `${DayFormat}WithYear`) => dayjs(day).format(i18n.t(`dates.formats.${format}`)),
    (day, format) => day + format
);

function formatDay(day: Day, today: Day, format: DayFormat): string {
    return applyDayFormat(day, getYear(day) === getYear(today) ? format : `${format}WithYear`);
}

/** "Thu 14 Jan", with the year when it is not the year of `today`. */
export function formatShortDay(day: Day, today: Day): string {
    return formatDay(day, today, 'short');
}

/** "Thursday 14 January", with the year when it is not the year of `today`. */
export function formatLongDay(day: Day, today: Day): string {
    return formatDay(day, today, 'long');
}

/** "14 Jan", with the year when it is not the year of `today`. */
export function formatDate(day: Day, today: Day): string {
    return formatDay(day, today, 'date');
}

/** "Yesterday", "Today" or "Tomorrow", or null for any other day. */
export function findRelativeDayName(day: Day, today: Day): string | null {
    const key = (['yesterday', 'today', 'tomorrow'] as const)[countDaysBetween(today, day) + 1];
    return key ? i18n.t(`dates.${key}`) : null;
}

export function formatRelativeDay(day: Day, today: Day): string {
    return findRelativeDayName(day, today) ?? formatShortDay(day, today);
}

export function formatMonthName(month: Month, length: 'long' | 'short' = 'long'): string {
    return dayjs(month).format(length === 'long' ? 'MMMM' : 'MMM');
}

/** "January 2027". */
export function formatMonth(month: Month): string {
    return dayjs(month).format(i18n.t('dates.formats.month'));
}

const applyWeekdayFormat = memoize(
    (weekday: number, format: string) => dayjs(0).isoWeekday(weekday).format(format),
    (weekday, format) => weekday + format
);

export function formatWeekday(weekday: number, length: 'long' | 'short' | 'initial' = 'long'): string {
    const name = applyWeekdayFormat(weekday, length === 'long' ? 'dddd' : 'ddd');
    return length === 'initial' ? name.charAt(0) : name;
}

export function formatTime(time: Time, clockFormat: ClockFormat): string {
    return clockFormat === '24h' ? time : dayjs(`2000-01-01T${time}`).format(i18n.t('dates.formats.time12h'));
}

/** "14:00" or "2 pm". */
export function formatHour(hour: number, clockFormat: ClockFormat): string {
    return dayjs('2000-01-01')
        .hour(hour)
        .format(clockFormat === '24h' ? 'HH:mm' : i18n.t('dates.formats.hour12h'));
}

/** "7 h 40 min", "2 h" or "45 min". */
export function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) {
        return i18n.t('dates.duration.minutes', { minutes });
    }
    return minutes === 0
        ? i18n.t('dates.duration.hours', { hours })
        : i18n.t('dates.duration.both', { hours, minutes });
}
