import { HOUR_MS, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import { addDays } from '@/domain/dates/days';
import {
    convertInstantToLocal,
    convertLocalToInstant,
    decodeWallTime,
    encodeWallTime,
    type LocalDateTime
} from '@/domain/dates/timeZones';
import { convertMinutesToTime, convertTimeToMinutes } from '@/domain/dates/times';
import type { EventDraft } from '@/schemas/events/event';
import type { EventFields, EventPrefill, LocalTiming } from '@/schemas/events/eventFields';
import type { Day, Time } from '@/schemas/fields';

import { listAlertPresets } from './alerts';
import { reanchorRule } from './recurrence/repeatPattern';

/** The times that an all-day event takes when it becomes a timed one. */
const defaultTimes = { startTime: '09:00', endTime: '10:00' };

/** Returns the next full hour when `day` is today, and the morning otherwise. */
export function suggestStartTime(day: Day, now: { today: Day; time: Time }): Time {
    if (day !== now.today) {
        return defaultTimes.startTime;
    }
    const nextHour = Math.floor(convertTimeToMinutes(now.time) / MINUTES_PER_HOUR) + 1;
    return convertMinutesToTime(Math.min(nextHour * MINUTES_PER_HOUR, MINUTES_PER_DAY - MINUTES_PER_HOUR));
}

/** Completes a partial timing: without `startTime` it is all-day, and without `endTime` it lasts one hour. */
export function completeTiming({
    startDay,
    startTime,
    endDay = startDay,
    endTime
}: EventPrefill & { startDay: Day }): LocalTiming {
    if (!startTime) {
        return { allDay: true, startDay, endDay, ...defaultTimes };
    }
    const end = endTime ? { day: endDay, time: endTime } : decodeWallTime(encodeWallTime(endDay, startTime) + HOUR_MS);
    return { allDay: false, startDay, startTime, endDay: end.day, endTime: end.time };
}

export function buildNewEventDraft(
    prefill: EventPrefill,
    now: { today: Day; time: Time; timeZone: string }
): EventDraft {
    const {
        title = '',
        categoryId = null,
        location = '',
        notes = '',
        repeatRule = null,
        alerts = [],
        startDay
    } = prefill;
    const start = startDay ? { startDay } : { startDay: now.today, startTime: suggestStartTime(now.today, now) };
    const timing = completeTiming({ ...prefill, ...start });
    return convertFieldsToDraft({
        title,
        ...timing,
        timeZone: now.timeZone,
        categoryId,
        location,
        notes,
        repeatRule,
        alerts
    });
}

/** Applies `changes` with their consequences: the rule follows the start, and alerts follow the all-day switch. */
export function applyFieldChanges<Fields extends EventFields>(fields: Fields, changes: Partial<Fields>): Fields {
    const changedFields = { ...fields, ...changes };
    const { allDay, alerts } = changedFields;
    return {
        ...changedFields,
        repeatRule: fields.repeatRule && reanchorRule(fields.repeatRule, fields, changedFields),
        alerts: allDay !== fields.allDay && alerts.length > 0 ? listAlertPresets(allDay).slice(0, 1) : alerts,
        ...changes
    };
}

/** Returns `timing` moved to `start`, with the same duration. */
export function moveTiming(timing: LocalTiming, start: LocalDateTime): LocalTiming {
    const duration = encodeWallTime(timing.endDay, timing.endTime) - encodeWallTime(timing.startDay, timing.startTime);
    const end = decodeWallTime(encodeWallTime(start.day, start.time) + (duration < 0 ? HOUR_MS : duration));
    return { allDay: timing.allDay, startDay: start.day, startTime: start.time, endDay: end.day, endTime: end.time };
}

export function convertDraftToFields({ start, end, ...fields }: EventDraft): EventFields {
    if (fields.allDay) {
        return { ...fields, startDay: start, endDay: addDays(end, -1), ...defaultTimes };
    }
    const { day: startDay, time: startTime } = convertInstantToLocal(start, fields.timeZone);
    const { day: endDay, time: endTime } = convertInstantToLocal(end, fields.timeZone);
    return { ...fields, startDay, startTime, endDay, endTime };
}

export function convertFieldsToDraft({ startDay, startTime, endDay, endTime, ...draft }: EventFields): EventDraft {
    if (draft.allDay) {
        return { ...draft, start: startDay, end: addDays(endDay, 1) };
    }
    const start = convertLocalToInstant({ day: startDay, time: startTime }, draft.timeZone);
    const end = convertLocalToInstant({ day: endDay, time: endTime }, draft.timeZone);
    // A start inside a daylight saving gap moves forward, possibly past the end.
    return { ...draft, start, end: end < start ? start : end };
}
