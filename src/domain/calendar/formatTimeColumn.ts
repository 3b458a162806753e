import { MINUTES_PER_DAY } from '@/constants/time';
import { formatTime } from '@/domain/dates/dateLabels';
import { convertMinutesToTime } from '@/domain/dates/times';
import { i18n } from '@/lib/i18n';
import type { Day } from '@/schemas/fields';
import type { ClockFormat } from '@/schemas/settings/settings';

import { type CalendarPosition, clipPositionToDay } from './CalendarItem';

/** Returns the one or two lines that state which part of `day` an item covers. */
export function formatTimeColumn(position: CalendarPosition, day: Day, clockFormat: ClockFormat): [string, string?] {
    const { startMinute, endMinute } = clipPositionToDay(position, day);
    if (endMinute - startMinute === MINUTES_PER_DAY) {
        return [i18n.t('calendar.allDay')];
    }
    const formatMinute = (minute: number) => formatTime(convertMinutesToTime(minute % MINUTES_PER_DAY), clockFormat);
    if (day !== position.firstDay) {
        return [i18n.t('calendar.until'), formatMinute(endMinute)];
    }
    if (day !== position.lastDay) {
        return [formatMinute(startMinute), i18n.t('calendar.onwards')];
    }
    return startMinute === endMinute
        ? [formatMinute(startMinute)]
        : [formatMinute(startMinute), formatMinute(endMinute)];
}
