import { MINUTE_MS, MINUTES_PER_HOUR } from '@/constants/time';
import { i18n } from '@/lib/i18n';
import type { Day } from '@/schemas/fields';
import type { LogEntryOf } from '@/schemas/log/logEntry';

import { addDays } from '../../dates/days';
import { formatTimeSpan } from '../../dates/formatTimeSpan';
import { convertInstantToLocal, convertLocalToInstant } from '../../dates/timeZones';
import type { LogFormValues, LogTypeRule } from '../LogTypeRule';
import { formatDurationParts } from '../Metric';

const NIGHT_TIMES = { bedTime: '23:00', time: '07:00' };
const NAP_TIMES = { bedTime: '14:00', time: '14:30' };
const MAX_NAP_MINUTES = 3 * MINUTES_PER_HOUR;

/** The sleep ends at `time` on `day`. A `bedTime` later than `time` is on the previous day. */
export function calculateSleepSpan({
    day,
    time,
    bedTime,
    timeZone
}: Pick<LogFormValues, 'day' | 'time' | 'bedTime' | 'timeZone'>) {
    const sleepStart = convertLocalToInstant({ day: bedTime > time ? addDays(day, -1) : day, time: bedTime }, timeZone);
    const sleepEnd = convertLocalToInstant({ day, time }, timeZone);
    return { sleepStart, sleepEnd, timeZone, durationMin: (Date.parse(sleepEnd) - Date.parse(sleepStart)) / MINUTE_MS };
}

function readSleepTimes({ sleepStart, time, timeZone }: LogEntryOf<'sleep'>) {
    return { bedTime: convertInstantToLocal(sleepStart, timeZone).time, time };
}

/** Suggests the previous night's times, or a nap when `day` already has a night. */
function suggestSleepTimes(previousEntry: LogEntryOf<'sleep'> | null, day: Day) {
    if (previousEntry?.day === day) {
        return NAP_TIMES;
    }
    return previousEntry && previousEntry.durationMin > MAX_NAP_MINUTES ? readSleepTimes(previousEntry) : NIGHT_TIMES;
}

export const sleepRule: LogTypeRule<'sleep'> = {
    aggregation: 'dailyTotal',
    precision: 0,
    axisScale: { unitSize: MINUTES_PER_HOUR },
    getAxisLabel: () => i18n.t('log.statistics.axes.sleep'),
    formatValues: formatDurationParts,
    valueFields: ['durationMin'],
    describeEntry: (entry, { clockFormat }) => formatTimeSpan(readSleepTimes(entry).bedTime, entry.time, clockFormat),
    readFormValues: (entry) => ({ ...readSleepTimes(entry), timeZone: entry.timeZone }),
    suggestFormValues: suggestSleepTimes,
    buildEntry: (commonFields, values) => ({ ...commonFields, type: 'sleep', ...calculateSleepSpan(values) })
};
