import ICAL from 'ical.js';
import groupBy from 'lodash/groupBy';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { convertEpochToInstant, listOffsetChanges, type OffsetChange } from '@/domain/dates/timeZones';
import { convertMinutesToTime } from '@/domain/dates/times';
import type { EventDetails, LocalEvent } from '@/schemas/events/event';

import { isSeries } from '../recurrence/occurrences';
import { convertBoundaryToWallTime, convertWallTimeToBoundary } from '../recurrence/ruleParts';

import { getEventUid } from './assembleEvents';

const YEAR_MS = 366 * DAY_MS;
/** How far beyond the export a VTIMEZONE lists offset changes, for readers that do not know the zone's name. */
const ZONE_HORIZON_MS = 20 * YEAR_MS;

function formatDateTime(epochMs: number): string {
    return convertEpochToInstant(epochMs).slice(0, 19).replace(/[-:]/g, '');
}

function formatTextLine(name: string, text: string): string[] {
    return text
        ? [
              ICAL.stringify.property(
                  [name.toLowerCase(), {}, 'text', text.replace(/\r\n?/g, '\n')],
                  ICAL.design.icalendar,
                  false
              )
          ]
        : [];
}

/** A series is written in its own zone, so that readers keep its wall time; anything else is written in UTC. */
function formatBoundaryLine(name: string, boundary: string, event: LocalEvent): string {
    if (!boundary.includes('T')) {
        return `${name};VALUE=DATE:${boundary.replaceAll('-', '')}`;
    }
    const basis = { allDay: false, timeZone: event.timeZone };
    const wallTime = convertBoundaryToWallTime(boundary, basis);
    // A wall time cannot name the second pass through an hour that repeats.
    const usesZone = hasZonedTimes(event) && convertWallTimeToBoundary(wallTime, basis) === boundary;
    return usesZone
        ? `${name};TZID=${event.timeZone}:${formatDateTime(wallTime)}`
        : `${name}:${formatDateTime(Date.parse(boundary))}Z`;
}

function hasZonedTimes(event: LocalEvent): boolean {
    return isSeries(event) && !event.allDay && event.timeZone !== 'UTC';
}

function wrapComponent(name: string, lines: string[]): string[] {
    return [`BEGIN:${name}`, ...lines, `END:${name}`];
}

function formatAlarm(minutesBefore: number, title: string): string[] {
    const trigger = ICAL.Duration.fromSeconds((-minutesBefore * MINUTE_MS) / SECOND_MS).toString();
    return wrapComponent('VALARM', ['ACTION:DISPLAY', ...formatTextLine('DESCRIPTION', title), `TRIGGER:${trigger}`]);
}

function formatEvent(event: LocalEvent, exportTime: number): string[] {
    function formatComponent(details: EventDetails, recurrenceLines: string[]): string[] {
        return wrapComponent('VEVENT', [
            ...formatTextLine('UID', getEventUid(event)),
            `DTSTAMP:${formatDateTime(exportTime)}Z`,
            formatBoundaryLine('DTSTART', details.start, event),
            ...(details.end === details.start ? [] : [formatBoundaryLine('DTEND', details.end, event)]),
            ...recurrenceLines,
            ...formatTextLine('SUMMARY', details.title),
            ...formatTextLine('LOCATION', details.location),
            ...formatTextLine('DESCRIPTION', details.notes),
            ...event.alerts.flatMap((alert) => formatAlarm(alert, details.title))
        ]);
    }

    const deletions = event.exceptions.filter(({ override }) => !override);
    return [
        ...formatComponent(event, [
            ...(event.repeatRule ? [ICAL.helpers.foldline(`RRULE:${event.repeatRule}`)] : []),
            ...event.extraStarts.map((start) => formatBoundaryLine('RDATE', start, event)),
            ...deletions.map(({ originalStart }) => formatBoundaryLine('EXDATE', originalStart, event))
        ]),
        ...event.exceptions.flatMap(({ originalStart, override }) =>
            override ? formatComponent(override, [formatBoundaryLine('RECURRENCE-ID', originalStart, event)]) : []
        )
    ];
}

function formatOffset(offsetMs: number): string {
    return (
        (offsetMs < 0 ? '-' : '+') + convertMinutesToTime(Math.round(Math.abs(offsetMs) / MINUTE_MS)).replace(':', '')
    );
}

function formatObservance({ epochMs, offsetBefore, offsetAfter }: OffsetChange): string[] {
    return wrapComponent(offsetAfter > offsetBefore ? 'DAYLIGHT' : 'STANDARD', [
        `DTSTART:${formatDateTime(epochMs + offsetBefore)}`,
        `TZOFFSETFROM:${formatOffset(offsetBefore)}`,
        `TZOFFSETTO:${formatOffset(offsetAfter)}`
    ]);
}

function formatTimeZones(events: LocalEvent[], exportTime: number): string[] {
    return Object.entries(groupBy(events.filter(hasZonedTimes), 'timeZone')).flatMap(([timeZone, zoneEvents]) => {
        const from = Math.min(...zoneEvents.map(({ start }) => Date.parse(start))) - YEAR_MS;
        return wrapComponent('VTIMEZONE', [
            `TZID:${timeZone}`,
            ...listOffsetChanges(timeZone, from, exportTime + ZONE_HORIZON_MS).flatMap(formatObservance)
        ]);
    });
}

/** Returns `events` as an RFC 5545 file. `exportTime` is in epoch milliseconds. */
export function formatIcsFile(events: LocalEvent[], exportTime: number): string {
    const lines = wrapComponent('VCALENDAR', [
        'VERSION:2.0',
        'PRODID:-//Fernday//Fernday//EN',
        ...formatTimeZones(events, exportTime),
        ...events.flatMap((event) => formatEvent(event, exportTime))
    ]);
    return `${lines.join('\r\n')}\r\n`;
}
