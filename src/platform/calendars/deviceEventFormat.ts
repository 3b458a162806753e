import type { ExpoCalendarEvent, RecurrenceRule } from 'expo-calendar';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/constants/time';
import { addDays } from '@/domain/dates/days';
import {
    convertEpochToInstant,
    convertEpochToLocal,
    convertWallTimeToEpoch,
    encodeWallTime
} from '@/domain/dates/timeZones';
import { parseRuleParts, type TimeBasis } from '@/domain/events/recurrence/ruleParts';
import type { ExternalEvent } from '@/domain/externalCalendars/ExternalEvent';
import { i18n } from '@/lib/i18n';
import type { EventTiming } from '@/schemas/events/event';

import { convertToEventKitRule } from '../reminders/eventKitRules';

/** iOS stores an all-day event from local midnight; Android stores it from UTC midnight. */
function getAllDayZone(deviceZone: string): string {
    return Platform.OS === 'ios' ? deviceZone : 'UTC';
}

export function readDeviceEvent(event: ExpoCalendarEvent, deviceZone: string): ExternalEvent {
    const { allDay } = event;
    const readBoundary = (epochMs: number) =>
        allDay ? convertEpochToLocal(epochMs, getAllDayZone(deviceZone)).day : convertEpochToInstant(epochMs);
    const startMs = new Date(event.startDate).getTime();
    const endMs = Math.max(startMs, new Date(event.endDate).getTime());
    return {
        externalId: event.id,
        seriesId: event.recurrenceRule ? event.id : null,
        originalStart: readBoundary(new Date(event.originalStartDate ?? startMs).getTime()),
        title: event.title?.trim() || i18n.t('events.untitled'),
        allDay,
        start: readBoundary(startMs),
        // The last day ends at 23:59:59 on iOS and at the next midnight on Android; a second earlier is within it on both.
        end: allDay ? addDays(readBoundary(Math.max(startMs, endMs - SECOND_MS)), 1) : readBoundary(endMs),
        location: event.location ?? '',
        notes: event.notes ?? '',
        etag: null,
        isLocked: false
    };
}

export function formatDeviceTiming({ allDay, start, end }: EventTiming, timeZone: string) {
    if (!allDay) {
        return { allDay, startDate: start, endDate: end, timeZone };
    }
    const getMidnight = (day: string) => convertWallTimeToEpoch(encodeWallTime(day), getAllDayZone(timeZone));
    return {
        allDay,
        startDate: convertEpochToInstant(getMidnight(start)),
        endDate: convertEpochToInstant(getMidnight(end) - (Platform.OS === 'ios' ? SECOND_MS : 0)),
        timeZone: getAllDayZone(timeZone)
    };
}

/** Returns null for a rule that expo-calendar cannot store. On Android it drops every BY part. */
export function formatDeviceRule(rule: string, basis: TimeBasis): RecurrenceRule | null {
    const parts = parseRuleParts(rule);
    const { FREQ, INTERVAL, COUNT, UNTIL, BYDAY, BYMONTHDAY, WKST, ...otherParts } = parts;
    if (Object.keys(otherParts).length > 0 || (Platform.OS === 'android' && (BYDAY || BYMONTHDAY))) {
        return null;
    }
    const timeZone = basis.allDay ? getAllDayZone(basis.timeZone) : basis.timeZone;
    return convertToEventKitRule(parts, { ...basis, timeZone });
}
