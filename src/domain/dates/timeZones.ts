// The only module that converts between time zones.
// A "wall time" is a local date and time, encoded as the epoch milliseconds at which UTC shows the same fields.
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { DAY_MS, SECOND_MS } from '@/constants/time';
import type { Day, Instant, Time } from '@/schemas/fields';

export interface LocalDateTime {
    day: Day;
    time: Time;
}

export interface OffsetChange {
    epochMs: number;
    offsetBefore: number;
    offsetAfter: number;
}

/** Intl is slow on phones, so offsets are cached per interval. No zone changes its offset twice within one. */
const OFFSET_INTERVAL_MS = 7 * DAY_MS;
/** No offset changed before this time, and `Date.UTC` would read a year below 100 as 19xx. */
const EARLIEST_OFFSET_EPOCH_MS = Date.UTC(1800, 0);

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

function readOffset(requestedEpochMs: number, timeZone: string): number {
    const epochMs = Math.max(requestedEpochMs, EARLIEST_OFFSET_EPOCH_MS);
    // `format` gives the same fields on every engine; Hermes implements `formatToParts` separately per platform.
    const fields = getZoneFormatter(timeZone).format(epochMs).split(/\D+/).map(Number);
    const [month = 1, day = 1, year = 1970, hour = 0, minute = 0, second = 0] = fields;
    // With `hour12: false`, some engines format midnight as hour 24.
    const wallTime = Date.UTC(year, month - 1, day, hour % 24, minute, second);
    return wallTime - Math.floor(epochMs / SECOND_MS) * SECOND_MS;
}

/** By zone and interval index: the offset throughout that interval, or NaN if it changes within it. */
const intervalOffsets = new Map<string, Map<number, number>>();

function getIntervalOffset(intervalIndex: number, timeZone: string): number {
    const cachedOffset = intervalOffsets.get(timeZone)?.get(intervalIndex);
    if (cachedOffset !== undefined) {
        return cachedOffset;
    }
    const startOffset = readOffset(intervalIndex * OFFSET_INTERVAL_MS, timeZone);
    const offset = startOffset === readOffset((intervalIndex + 1) * OFFSET_INTERVAL_MS, timeZone) ? startOffset : NaN;
    intervalOffsets.set(
        timeZone,
        (intervalOffsets.get(timeZone) ?? new Map<number, number>()).set(intervalIndex, offset)
    );
    return offset;
}

/** Finds, to the second, the offset change within an interval that has one. */
const findOffsetChange = memoize(
    (intervalIndex: number, timeZone: string): OffsetChange => {
        let earlier = intervalIndex * OFFSET_INTERVAL_MS;
        let later = earlier + OFFSET_INTERVAL_MS;
        const offsetBefore = readOffset(earlier, timeZone);
        while (later - earlier > SECOND_MS) {
            const middle = Math.floor((earlier + later) / 2 / SECOND_MS) * SECOND_MS;
            [earlier, later] = readOffset(middle, timeZone) === offsetBefore ? [middle, later] : [earlier, middle];
        }
        return { epochMs: later, offsetBefore, offsetAfter: readOffset(later, timeZone) };
    },
    (intervalIndex, timeZone) => `${timeZone} ${intervalIndex}`
);

function getOffset(epochMs: number, timeZone: string): number {
    const intervalIndex = Math.floor(epochMs / OFFSET_INTERVAL_MS);
    const offset = getIntervalOffset(intervalIndex, timeZone);
    if (!Number.isNaN(offset)) {
        return offset;
    }
    const change = findOffsetChange(intervalIndex, timeZone);
    return epochMs < change.epochMs ? change.offsetBefore : change.offsetAfter;
}

/** Returns the offset at `fromMs`, as a change to itself, and then each change up to about `toMs`. */
export function listOffsetChanges(timeZone: string, fromMs: number, toMs: number): OffsetChange[] {
    const initialOffset = getOffset(fromMs, timeZone);
    const changes = range(Math.floor(fromMs / OFFSET_INTERVAL_MS), Math.ceil(toMs / OFFSET_INTERVAL_MS), 1)
        .filter((intervalIndex) => Number.isNaN(getIntervalOffset(intervalIndex, timeZone)))
        .map((intervalIndex) => findOffsetChange(intervalIndex, timeZone))
        .filter(({ epochMs }) => epochMs > fromMs);
    return [{ epochMs: fromMs, offsetBefore: initialOffset, offsetAfter: initialOffset }, ...changes];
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
