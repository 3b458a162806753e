import ICAL from 'ical.js';

import { DAY_MS, DAYS_PER_WEEK, SECOND_MS } from '@/constants/time';
import { getYear } from '@/domain/dates/months';
import { convertEpochToInstant, convertWallTimeToEpoch } from '@/domain/dates/timeZones';
import { daySchema } from '@/schemas/fields';

import type { TimeBasis } from '../recurrence/ruleParts';

import type { ZoneResolver } from './createZoneResolver';
import { IcsComponentError, type IcsProperty } from './icsComponents';

/** A DATE or DATE-TIME value as it is written in the file. */
export interface IcsDate extends TimeBasis {
    wallTime: number;
}

/** Reads a jCal date or date-time `value` of `property`. Some producers write a date without VALUE=DATE. */
export function parseIcsDate(property: IcsProperty, resolveZone: ZoneResolver, value: unknown = property[3]): IcsDate {
    const [, day = '', time, utcMarker] = /^(.{10})(?:T(\d\d:\d\d:\d\d)(Z)?|T::)?$/.exec(String(value)) ?? [];
    const wallTime = Date.parse(`${day}T${time ?? '00:00:00'}Z`);
    if (!daySchema.safeParse(day).success || Number.isNaN(wallTime)) {
        throw new IcsComponentError('invalidDate');
    }
    const { tzid } = property[1];
    const timeZone = utcMarker ? 'UTC' : resolveZone(time && typeof tzid === 'string' ? tzid : undefined, getYear(day));
    return { wallTime, allDay: !time, timeZone };
}

export function parseIcsDuration(value: string): ICAL.Duration {
    try {
        return ICAL.Duration.fromString(value.trim());
    } catch (error) {
        throw new IcsComponentError('invalidDate', { cause: error });
    }
}

/** Returns the end of a period. Days and weeks keep the wall time; hours, minutes and seconds are exact. */
export function addIcsDuration(start: IcsDate, value: string): string {
    const duration = parseIcsDuration(value);
    const nominalMs = (duration.weeks * DAYS_PER_WEEK + duration.days) * DAY_MS * (duration.isNegative ? -1 : 1);
    const exactMs = duration.toSeconds() * SECOND_MS - nominalMs;
    const end = convertEpochToInstant(
        convertWallTimeToEpoch(start.wallTime + nominalMs, start.allDay ? 'UTC' : start.timeZone) + exactMs
    );
    return start.allDay ? end.slice(0, 10) : end;
}
