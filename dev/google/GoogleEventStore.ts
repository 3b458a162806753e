import { z } from 'zod';

import { buildLocalEvent } from '@/domain/events/recurrence/editSeries';
import { expandEvent } from '@/domain/events/recurrence/occurrences';

const EXPANDED_RANGE = { firstDay: '2020-01-01', lastDay: '2035-12-31' };

const timeSchema = z.object({
    date: z.string().nullish(),
    dateTime: z.string().nullish(),
    timeZone: z.string().optional()
});

export const eventResourceSchema = z.looseObject({
    id: z.string(),
    etag: z.string().optional(),
    status: z.string().optional(),
    summary: z.string().optional(),
    start: timeSchema,
    end: timeSchema,
    recurrence: z.array(z.string()).optional()
});

export type EventResource = z.infer<typeof eventResourceSchema>;

export function readTime({ date, dateTime }: EventResource['start']): string {
    return date ?? new Date(dateTime ?? '').toISOString();
}

function expandSeries({ recurrence, ...parent }: EventResource): EventResource[] {
    const allDay = Boolean(parent.start.date);
    const timeZone = parent.start.timeZone ?? 'UTC';
    const repeatRule = recurrence?.find((line) => line.startsWith('RRULE:'))?.replace('RRULE:', '') ?? null;
    const timing = { allDay, start: readTime(parent.start), end: readTime(parent.end), timeZone, repeatRule };
    const series = buildLocalEvent(parent.id, {
        ...timing,
        title: '',
        location: '',
        notes: '',
        categoryId: null,
        alerts: []
    });
    const formatTime = (boundary: string) => (allDay ? { date: boundary } : { dateTime: boundary, timeZone });
    return expandEvent(series, EXPANDED_RANGE, 'UTC').map(({ details: { start, end } }) => ({
        ...parent,
        id: `${parent.id}_${start.replace(/[-:]|\.000/g, '')}`,
        recurringEventId: parent.id,
        originalStartTime: formatTime(start),
        start: formatTime(start),
        end: formatTime(end)
    }));
}

/** The events of one calendar. A changed instance is stored under its instance id and hides the generated one. */
export function createGoogleEventStore() {
    const resources = new Map<string, EventResource>();
    let revision = 0;

    /** What `singleEvents=true` lists. */
    function listInstances(): EventResource[] {
        return [...resources.values()]
            .filter((resource) => !resource.recurringEventId && resource.status !== 'cancelled')
            .flatMap((resource) => (resource.recurrence?.length ? expandSeries(resource) : [resource]))
            .map((instance) => resources.get(instance.id) ?? instance)
            .filter((instance) => instance.status !== 'cancelled');
    }

    return {
        listInstances,
        findEvent: (id: string) => resources.get(id) ?? listInstances().find((instance) => instance.id === id),
        saveEvent: (resource: EventResource): EventResource => {
            const storedResource = { ...resource, etag: `"${++revision}"` };
            resources.set(resource.id, storedResource);
            return storedResource;
        }
    };
}

export type GoogleEventStore = ReturnType<typeof createGoogleEventStore>;
