import ICAL from 'ical.js';
import uniq from 'lodash/uniq';

import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { addDays } from '@/domain/dates/days';
import { decodeWallTime, encodeWallTime } from '@/domain/dates/timeZones';
import { i18n } from '@/lib/i18n';
import type { EventDetails, LocalEvent } from '@/schemas/events/event';

import { findRuleProblem } from '../recurrence/expandRule';
import { getDurationMs, isTooLongToRepeat } from '../recurrence/occurrences';
import {
    convertBoundaryToWallTime,
    convertWallTimeToBoundary,
    formatRuleParts,
    parseRuleParts
} from '../recurrence/ruleParts';

import type { ZoneResolver } from './createZoneResolver';
import { findProperty, getText, type IcsComponent, IcsComponentError, listProperties } from './icsComponents';
import { addIcsDuration, type IcsDate, parseIcsDate, parseIcsDuration } from './icsDates';

/** One VEVENT: a whole event, the main component of a series, or one changed occurrence. */
export interface IcsEvent {
    uid: string;
    sequence: number;
    isCancelled: boolean;
    /** Set on a changed occurrence. */
    recurrenceId: (IcsDate & { includesFollowing: boolean }) | null;
    fields: Omit<LocalEvent, 'id' | 'categoryId' | 'externalId'>;
}

type SeriesStart = Pick<LocalEvent, 'allDay' | 'start' | 'timeZone'>;

/** Converts an EXDATE, RDATE or RECURRENCE-ID to a start of `series`, also when its value type differs. */
export function convertToSeriesStart(date: IcsDate, series: SeriesStart): string {
    if (date.allDay && !series.allDay) {
        const { time } = decodeWallTime(convertBoundaryToWallTime(series.start, series));
        return convertWallTimeToBoundary(encodeWallTime(decodeWallTime(date.wallTime).day, time), series);
    }
    return convertWallTimeToBoundary(date.wallTime, { allDay: series.allDay, timeZone: date.timeZone });
}

function readEnd(component: IcsComponent, start: IcsDate, resolveZone: ZoneResolver): string {
    const endProperty = findProperty(component, 'dtend');
    if (!endProperty) {
        return addIcsDuration(start, getText(component, 'duration') || 'PT0S');
    }
    const { wallTime, timeZone } = parseIcsDate(endProperty, resolveZone);
    return convertWallTimeToBoundary(wallTime, { allDay: start.allDay, timeZone });
}

function readDetails(component: IcsComponent, startDate: IcsDate, resolveZone: ZoneResolver): EventDetails {
    const { allDay } = startDate;
    const start = convertWallTimeToBoundary(startDate.wallTime, startDate);
    const end = readEnd(component, startDate, resolveZone);
    if (end < start) {
        throw new IcsComponentError('endBeforeStart');
    }
    const title = getText(component, 'summary').trim() || i18n.t('events.untitled');
    const location = getText(component, 'location').trim();
    const notes = getText(component, 'description').trim();
    if (Math.max(title.length, location.length) > MAX_TITLE_LENGTH || notes.length > MAX_BODY_LENGTH) {
        throw new IcsComponentError('textTooLong');
    }
    return { title, allDay, start, end: allDay && end === start ? addDays(start, 1) : end, location, notes };
}

function readRule(component: IcsComponent, details: EventDetails): string | null {
    const lines = listProperties(component, 'rrule').map(([name, , type, value]) =>
        ICAL.stringify.property([name, {}, type, value], ICAL.design.icalendar, true)
    );
    const [line, ...otherLines] = uniq(lines);
    const rule = formatRuleParts(parseRuleParts(line?.toUpperCase().replace(/^RRULE:|;X-[^;]*/g, '') ?? ''));
    if (!rule) {
        return null;
    }
    const problem = otherLines.length > 0 || findProperty(component, 'exrule') ? 'invalidRule' : findRuleProblem(rule);
    if (problem) {
        throw new IcsComponentError(problem);
    }
    if (isTooLongToRepeat(details)) {
        throw new IcsComponentError('tooLongToRepeat');
    }
    return rule;
}

/** Reads the alarms that are relative to the event. An alarm at an absolute time has no equivalent. */
function readAlerts(component: IcsComponent, details: EventDetails): number[] {
    const triggers = component[2]
        .filter((alarm) => getText(alarm, 'action') !== 'NONE')
        .flatMap((alarm) => listProperties(alarm, 'trigger'));
    const relativeTriggers = triggers.filter(([, , , value]) => /^[+-]?P.*\d/.test(String(value)));
    const alerts = relativeTriggers.map(([, parameters, , value]) => {
        const offsetMs =
            parseIcsDuration(String(value)).toSeconds() * SECOND_MS +
            (parameters.related === 'END' ? getDurationMs(details) : 0);
        return 0 - Math.round(offsetMs / MINUTE_MS);
    });
    return uniq(alerts);
}

/** Reads RDATE or EXDATE values. A PERIOD value also has an end. */
function readDateList(component: IcsComponent, name: string, series: SeriesStart, resolveZone: ZoneResolver) {
    // A value without a zone of its own is in the zone of the series.
    const resolveListZone: ZoneResolver = (tzid, year) => resolveZone(tzid ?? series.timeZone, year);
    return listProperties(component, name).flatMap((property) =>
        property.slice(3).map((value) => {
            const [startValue, endValue] = [value].flat().map(String);
            const readDate = (text: string | undefined) => parseIcsDate(property, resolveListZone, text);
            const start = convertToSeriesStart(readDate(startValue), series);
            if (!endValue || series.allDay) {
                return { start, end: null };
            }
            return {
                start,
                end: endValue.includes('P')
                    ? addIcsDuration(readDate(startValue), endValue)
                    : convertToSeriesStart(readDate(endValue), series)
            };
        })
    );
}

export function parseIcsEvent(component: IcsComponent, resolveZone: ZoneResolver): IcsEvent {
    const recurrenceProperty = findProperty(component, 'recurrence-id');
    const startProperty = findProperty(component, 'dtstart') ?? recurrenceProperty;
    if (component[0] !== 'vevent' || !startProperty) {
        throw new IcsComponentError(component[0] === 'vevent' ? 'invalidDate' : 'notEvent');
    }
    const startDate = parseIcsDate(startProperty, resolveZone);
    const details = readDetails(component, startDate, resolveZone);
    const series = { ...details, timeZone: startDate.timeZone };
    const extraDates = readDateList(component, 'rdate', series, resolveZone);
    const periods = extraDates.flatMap(({ start, end }) =>
        end ? [{ originalStart: start, override: { ...details, start, end } }] : []
    );
    const deletions = readDateList(component, 'exdate', series, resolveZone).map(({ start }) => ({
        originalStart: start,
        override: null
    }));
    return {
        uid: getText(component, 'uid').trim(),
        sequence: Number(getText(component, 'sequence')),
        isCancelled: getText(component, 'status').trim().toUpperCase() === 'CANCELLED',
        recurrenceId: recurrenceProperty
            ? {
                  ...parseIcsDate(recurrenceProperty, resolveZone),
                  includesFollowing: recurrenceProperty[1].range === 'THISANDFUTURE'
              }
            : null,
        fields: {
            ...series,
            repeatRule: readRule(component, details),
            extraStarts: uniq(extraDates.map(({ start }) => start)),
            exceptions: [...periods, ...deletions],
            alerts: readAlerts(component, details)
        }
    };
}
