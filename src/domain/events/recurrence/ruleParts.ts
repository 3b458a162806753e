import { DAY_MS, SECOND_MS } from '@/constants/time';
import {
    convertEpochToInstant,
    convertEpochToWallTime,
    convertWallTimeToEpoch,
    decodeWallTime,
    encodeWallTime
} from '@/domain/dates/timeZones';

/** The parts of an RRULE value by name, such as `{ FREQ: 'WEEKLY', BYDAY: 'MO,WE' }`. */
export type RuleParts = Partial<Record<string, string>>;

/** How the starts and ends of a series are written: as days, or as instants with wall times in `timeZone`. */
export interface TimeBasis {
    allDay: boolean;
    timeZone: string;
}

/** Index 0 is ISO weekday 1. */
export const weekdayCodes = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

export function parseRuleParts(rule: string): RuleParts {
    const parts: RuleParts = {};
    for (const part of rule.split(';')) {
        const [name = '', value] = part.split('=');
        parts[name] = value;
    }
    return parts;
}

export function formatRuleParts(parts: RuleParts): string {
    return Object.entries(parts)
        .flatMap(([name, value]) => (value ? [`${name}=${value}`] : []))
        .join(';');
}

/** `boundary` is the start or end of an event: a day or an instant, according to `basis`. */
export function convertBoundaryToWallTime(boundary: string, { allDay, timeZone }: TimeBasis): number {
    return allDay ? encodeWallTime(boundary) : convertEpochToWallTime(Date.parse(boundary), timeZone);
}

export function convertWallTimeToBoundary(wallTime: number, { allDay, timeZone }: TimeBasis): string {
    return allDay ? decodeWallTime(wallTime).day : convertEpochToInstant(convertWallTimeToEpoch(wallTime, timeZone));
}

/** Returns the last wall time that an UNTIL value includes, or NaN if the value is malformed. */
export function parseUntil(until: string, { allDay, timeZone }: TimeBasis): number {
    if (/^\d{8}$/.test(until)) {
        return encodeWallTime(until.replace(/(....)(..)(..)/, '$1-$2-$3')) + DAY_MS - SECOND_MS;
    }
    const value = Date.parse(until.replace(/^(....)(..)(..)T(..)(..)(..)Z?$/, '$1-$2-$3T$4:$5:$6Z'));
    return until.endsWith('Z') && !allDay ? convertEpochToWallTime(value, timeZone) : value;
}

/** RFC 5545 requires a date for an all-day series and a UTC time for a timed one. */
export function formatUntil(wallTime: number, basis: TimeBasis): string {
    return convertWallTimeToBoundary(wallTime, basis).replace(/[-:]|\.\d{3}/g, '');
}
