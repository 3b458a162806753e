import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { getSourceName } from './ExternalEvent';
import type { CachedEvent } from './applyPendingWrite';

function getContentKey({ title, start, end }: CachedEvent): string {
    return `${start} ${end} ${title}`;
}

/** Keeps one row per source, id and start, and drops a device event that mirrors a Google event. */
export function removeDuplicateEvents<Event extends CachedEvent>(events: Event[]): Event[] {
    const distinctEvents = uniqBy(
        events,
        ({ calendarId, externalId, start }) => `${getSourceName(calendarId)} ${externalId} ${start}`
    );
    const [googleEvents, deviceEvents] = partition(
        distinctEvents,
        ({ calendarId }) => getSourceName(calendarId) === 'google'
    );
    const googleKeys = new Set(googleEvents.map(getContentKey));
    return [...googleEvents, ...deviceEvents.filter((event) => !googleKeys.has(getContentKey(event)))];
}
