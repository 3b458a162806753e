import type { Orm } from '@/database/Database';
import { listEventsNearRange } from '@/database/events/eventRepository';
import type { DayRange } from '@/domain/dates/days';
import { type EventOccurrence, expandEvent } from '@/domain/events/recurrence/occurrences';

/** Returns the occurrences of the app's own events that overlap `range` for a viewer in `timeZone`. */
export async function listEventOccurrences(orm: Orm, range: DayRange, timeZone: string): Promise<EventOccurrence[]> {
    const events = await listEventsNearRange(orm, range);
    return events.flatMap((event) => expandEvent(event, range, timeZone));
}

export function getOccurrencePath({ event, originalStart }: EventOccurrence): string {
    return `/events/${event.id}?start=${originalStart}`;
}
