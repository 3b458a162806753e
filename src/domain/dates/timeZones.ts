// The only module that converts between time zones.
// A "wall time" is a local date and time, encoded as the epoch milliseconds at which UTC shows the same fields.
import memoize from 'lodash/memoize';

import { DAY_MS, SECOND_MS } from '@/constants/time';
import type { Day, Instant, Time } from '@/schemas/fields';

export interface LocalDateTime {
    day: Day;
    time: Time;
}

/** Offsets are cached at this interval, within which no zone changes its offset and changes it back. */
const OFFSET_SAMPLE_INTERVAL_MS = 7 * DAY_MS;

const getZoneFormatter = memoize(
    (timeZone: string) =>
        new Intl.DateTimeFormat('en-US', {
            timeZone,
            hour12: false,
            year: 'numeric',
            month: '2-digit',
            day: '2-digit',
            hour: '2-digit',
            minute: '2-digit',
            second: '2-digit'
        })
);

function readOffset(epochMs: number, timeZone: string): number {
    // `format` gives the same fields on every engine; Hermes implements `formatToParts` separately per platform.
    const fields = getZoneFormatter(timeZone).format(epochMs).split(/\D+/).map(Number);
    const [month = 1, day = 1, year = 1970, hour = 0, minute = 0, second = 0] = fields;
    // With `hour12: false`, some engines format midnight as hour 24.
    const wallTime = Date.UTC(year, month - 1, day, hour % 24, minute, second);
    return wallTime - Math.floor(epochMs / SECOND_MS) * SECOND_MS;
}

const getOffsetSampler = memoize((timeZone: string) =>
    memoize((sampleIndex: number) => readOffset(sampleIndex * OFFSET_SAMPLE_INTERVAL_MS, timeZone))
);

function getOffset(epochMs: number, timeZone: string): number {
    const sampleOffset = getOffsetSampler(timeZone);
    const sampleIndex = Math.floor(epochMs / OFFSET_SAMPLE_INTERVAL_MS);
    const offset = sampleOffset(sampleIndex);
    return offset === sampleOffset(sampleIndex + 1) ? offset : readOffset(epochMs, timeZone);
}

export function isValidTimeZone(timeZone: string): boolean {
    try {
        getZoneFormatter(timeZone);
        return true;
    } catch {
        return false;
    }
}

export function convertEpochToWallTime(epochMs: number, timeZone: string): number {
    return epochMs + getOffset(epochMs, timeZone);
}

/** As in RFC 5545, a repeated or skipped `wallTime` takes the offset from before the transition. */
export function convertWallTimeToEpoch(wallTime: number, timeZone: string): number {
    const offsetBefore = getOffset(wallTime - DAY_MS, timeZone);
    if (getOffset(wallTime - offsetBefore, timeZone) === offsetBefore) {
        return wallTime - offsetBefore;
    }
    const offsetAfter = getOffset(wallTime + DAY_MS, timeZone);
    const isSkipped = getOffset(wallTime - offsetAfter, timeZone) !== offsetAfter;
    return wallTime - (isSkipped ? offsetBefore : offsetAfter);
}

export function encodeWallTime(day: Day, time: Time = '00:00'): number {
    return Date.parse(`${day}T${time}:00.000Z`);
}

export function decodeWallTime(wallTime: number): LocalDateTime {
    const text = new Date(wallTime).toISOString();
    return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

export function convertEpochToInstant(epochMs: number): Instant {
    return new Date(epochMs).toISOString();
}

export function convertEpochToLocal(epochMs: number, timeZone: string): LocalDateTime {
    return decodeWallTime(convertEpochToWallTime(epochMs, timeZone));
}

export function convertInstantToLocal(instant: Instant, timeZone: string): LocalDateTime {
    return convertEpochToLocal(Date.parse(instant), timeZone);
}

export function convertLocalToInstant({ day, time }: LocalDateTime, timeZone: string): Instant {
    return convertEpochToInstant(convertWallTimeToEpoch(encodeWallTime(day, time), timeZone));
}
