import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Orm } from '@/database/Database';
import { listExternalCalendars } from '@/database/externalCalendars/externalCalendarRepository';
import {
    listCachedEvents,
    listCachedEventsById,
    listExternalCategories
} from '@/database/externalCalendars/externalEventRepository';
import { type ExternalCalendar, externalTables } from '@/database/externalCalendars/externalTables';
import { listExternalWrites } from '@/database/externalCalendars/externalWriteRepository';
import { addDays, type DayRange, doRangesOverlap } from '@/domain/dates/days';
import { getEventPosition } from '@/domain/events/getEventPosition';
import { buildDetailsAt } from '@/domain/events/recurrence/occurrences';
import { getEventKey } from '@/domain/externalCalendars/ExternalEvent';
import { applyPendingWrite, type CachedEvent } from '@/domain/externalCalendars/applyPendingWrite';
import { removeDuplicateEvents } from '@/domain/externalCalendars/removeDuplicateEvents';
import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { EventDraft } from '@/schemas/events/event';
import { daySchema } from '@/schemas/fields';
import type { CalendarItemProvider } from '@/services/calendar/CalendarItemProvider';

/** A cached event with its pending writes applied. */
export interface DisplayedEvent extends CachedEvent {
    calendar: ExternalCalendar;
    categoryId: string | null;
}

export type ExternalEventReference = Pick<CachedEvent, 'calendarId' | 'externalId' | 'originalStart'>;

export function getExternalEventPath({ calendarId, externalId, originalStart }: ExternalEventReference): string {
    return `/external-event?calendarId=${encodeURIComponent(calendarId)}&externalId=${encodeURIComponent(externalId)}&originalStart=${originalStart}`;
}

export function isEventEditable(event: DisplayedEvent): boolean {
    return event.calendar.isWritable && !event.isLocked;
}

export function buildExternalDraft(event: DisplayedEvent, timeZone: string): EventDraft {
    return {
        ...buildDetailsAt(event, event.start),
        timeZone,
        categoryId: event.categoryId,
        repeatRule: null,
        alerts: []
    };
}

async function applyPendingWrites(
    orm: Orm,
    cachedEvents: CachedEvent[],
    range: DayRange,
    timeZone: string
): Promise<CachedEvent[]> {
    const writes = await listExternalWrites(orm, ['queued', 'attempted', 'applied']);
    // An update can move its event into `range` from outside it.
    const updatedEvents = await Promise.all(
        writes.map(async ({ calendarId, operation }) =>
            operation.kind === 'update' ? listCachedEventsById(orm, calendarId, operation.event.externalId) : []
        )
    );
    const events = uniqBy(
        [cachedEvents, ...updatedEvents].flat(),
        ({ calendarId, externalId, start }) => `${calendarId} ${externalId} ${start}`
    );
    return writes.reduce((result, write) => applyPendingWrite(result, write, range, timeZone), events);
}

async function buildDisplayedEvents(
    orm: Orm,
    events: CachedEvent[],
    calendars: ExternalCalendar[]
): Promise<DisplayedEvent[]> {
    const categoryRows = keyBy(
        await listExternalCategories(orm, uniq(events.map(getEventKey))),
        (row) => `${row.calendarId} ${row.eventKey}`
    );
    return events.flatMap((event) => {
        const calendar = calendars.find(({ id }) => id === event.calendarId);
        const categoryId = categoryRows[`${event.calendarId} ${getEventKey(event)}`]?.categoryId ?? null;
        return calendar ? [{ ...event, calendar, categoryId }] : [];
    });
}

export async function findDisplayedEvent(
    orm: Orm,
    { calendarId = '', externalId = '', originalStart = '' }: Partial<ExternalEventReference>,
    timeZone: string
): Promise<DisplayedEvent | null> {
    const day = daySchema.safeParse(originalStart.slice(0, 10)).data;
    if (!day) {
        return null;
    }
    const range = { firstDay: addDays(day, -1), lastDay: addDays(day, 1) };
    const events = await applyPendingWrites(
        orm,
        await listCachedEventsById(orm, calendarId, externalId),
        range,
        timeZone
    );
    const matches = events.filter(
        (event) =>
            event.calendarId === calendarId &&
            event.externalId === externalId &&
            (!event.seriesId || event.originalStart === originalStart)
    );
    const [displayedEvent] = await buildDisplayedEvents(orm, matches, await listExternalCalendars(orm));
    return displayedEvent ?? null;
}

export const externalEventProvider: CalendarItemProvider = {
    tables: externalTables,
    async listItems(orm, { range, timeZone, categoriesById, hiddenCalendarIds = [] }) {
        // Hidden calendars go first, so that a hidden copy does not displace a visible one.
        const calendars = (await listExternalCalendars(orm)).filter(({ id }) => !hiddenCalendarIds.includes(id));
        if (calendars.length === 0) {
            return [];
        }
        const events = await applyPendingWrites(orm, await listCachedEvents(orm, range), range, timeZone);
        const items = removeDuplicateEvents(await buildDisplayedEvents(orm, events, calendars)).map((event) => {
            const { calendar } = event;
            const category = categoriesById.get(event.categoryId);
            const path = getExternalEventPath(event);
            const origin = calendar.source === 'google' ? i18n.t('externalCalendars.google.title') : calendar.title;
            return {
                ...getEventPosition(event, timeZone),
                key: path,
                path,
                title: event.title,
                subtitle: joinDetails(event.location, origin),
                color: category?.color ?? calendar.color,
                tag: category?.name ?? null,
                categoryName: category?.name ?? null,
                calendarId: calendar.id
            };
        });
        return items.filter((item) => doRangesOverlap(item, range));
    }
};
