import { formatLongDay, formatShortDay, formatTime } from '@/domain/dates/dateLabels';
import { convertInstantToLocal } from '@/domain/dates/timeZones';
import { i18n } from '@/lib/i18n';
import type { EventTiming } from '@/schemas/events/event';
import type { Day } from '@/schemas/fields';
import type { ClockFormat } from '@/schemas/settings/settings';

import { getEventPosition } from './getEventPosition';

export interface Viewer {
    today: Day;
    timeZone: string;
    clockFormat: ClockFormat;
}

/** Returns a headline and a detail line, such as "Thursday 14 January" and "10:00 – 11:00". */
export function formatEventTiming(timing: EventTiming, { today, timeZone, clockFormat }: Viewer): [string, string] {
    const { firstDay, lastDay } = getEventPosition(timing, timeZone);
    const days =
        firstDay === lastDay
            ? formatLongDay(firstDay, today)
            : i18n.t('dates.range', { start: formatShortDay(firstDay, today), end: formatShortDay(lastDay, today) });
    if (timing.allDay) {
        return [days, i18n.t('calendar.allDay')];
    }
    const formatInstant = (instant: string) => formatTime(convertInstantToLocal(instant, timeZone).time, clockFormat);
    return [days, i18n.t('dates.range', { start: formatInstant(timing.start), end: formatInstant(timing.end) })];
}
