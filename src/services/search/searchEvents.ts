import minBy from 'lodash/minBy';

import type { Orm } from '@/database/Database';
import type { SearchQuery } from '@/database/search/SearchQuery';
import { listMatchingEvents } from '@/database/search/searchRepository';
import { addDays } from '@/domain/dates/days';
import { getEventPosition } from '@/domain/events/getEventPosition';
import { expandEvent } from '@/domain/events/recurrence/occurrences';
import type { SearchResult } from '@/domain/search/SearchResult';
import { joinDetails } from '@/lib/joinDetails';
import { getOccurrencePath } from '@/services/events/eventOccurrences';

const LOOKAHEAD_DAY_COUNT = 366;

/** A series is one result, which is its next occurrence or, if none is coming, its first. */
export async function searchEvents(orm: Orm, query: SearchQuery): Promise<SearchResult[]> {
    const { today, timeZone } = query;
    const range = { firstDay: today, lastDay: addDays(today, LOOKAHEAD_DAY_COUNT) };
    const events = await listMatchingEvents(orm, query);
    return events.map((event) => {
        const nextOccurrence = minBy(expandEvent(event, range, timeZone), ({ position }) => position.firstDay);
        return {
            id: event.id,
            title: event.title,
            text: joinDetails(event.location, event.notes),
            day: (nextOccurrence?.position ?? getEventPosition(event, timeZone)).firstDay,
            path: nextOccurrence ? getOccurrencePath(nextOccurrence) : `/events/${event.id}`
        };
    });
}
