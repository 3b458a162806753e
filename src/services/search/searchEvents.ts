import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { Orm } from '@/database/Database';
import type { SearchQuery } from '@/database/search/SearchQuery';
import { listMatchingCachedEvents, listMatchingEvents } from '@/database/search/searchRepository';
import { addDays, countDaysBetween } from '@/domain/dates/days';
import { getEventPosition } from '@/domain/events/getEventPosition';
import { expandEvent } from '@/domain/events/recurrence/occurrences';
import { removeDuplicateEvents } from '@/domain/externalCalendars/removeDuplicateEvents';
import type { SearchResult } from '@/domain/search/SearchResult';
import { joinDetails } from '@/lib/joinDetails';
import type { EventDetails, LocalEvent } from '@/schemas/events/event';
import { getOccurrencePath } from '@/services/events/eventOccurrences';
import { getExternalEventPath } from '@/services/externalCalendars/externalEvents';

const LOOKAHEAD_DAY_COUNT = 366;
/** The device and Google can each hold a copy of every match. */
const MAX_COPY_COUNT = 2;

function buildResult(details: EventDetails, path: string, timeZone: string) {
    const { title, location, notes } = details;
    return {
        id: path,
        path,
        title,
        text: joinDetails(location, notes),
        day: getEventPosition(details, timeZone).firstDay
    };
}

/** A series is represented by its next occurrence or, if none is coming, by its first. */
function buildLocalResult(event: LocalEvent, { today, timeZone }: SearchQuery) {
    const range = { firstDay: today, lastDay: addDays(today, LOOKAHEAD_DAY_COUNT) };
    const occurrence = minBy(expandEvent(event, range, timeZone), ({ position }) => position.firstDay);
    return occurrence
        ? buildResult(occurrence.details, getOccurrencePath(occurrence), timeZone)
        : buildResult(event, `/events/${event.id}`, timeZone);
}

/** Returns one result per event or series of the app's own, device and Google calendars, the nearest first. */
export async function searchEvents(orm: Orm, query: SearchQuery): Promise<SearchResult[]> {
    const localEvents = await listMatchingEvents(orm, query);
    const cachedEvents = await listMatchingCachedEvents(orm, { ...query, limit: query.limit * MAX_COPY_COUNT });
    const results = [
        ...localEvents.map((event) => buildLocalResult(event, query)),
        ...removeDuplicateEvents(cachedEvents).map((event) =>
            buildResult(event, getExternalEventPath(event), query.timeZone)
        )
    ];
    return sortBy(results, ({ day }) => Math.abs(countDaysBetween(query.today, day))).slice(0, query.limit);
}
