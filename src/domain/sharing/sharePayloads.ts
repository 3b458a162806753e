import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { isTooLongToRepeat } from '@/domain/events/recurrence/occurrences';
import { deriveId } from '@/domain/records/deriveId';
import { eventSchema, type LocalEvent } from '@/schemas/events/event';
import { type Period, periodSchema } from '@/schemas/school/period';
import { type Timetable, timetableSchema } from '@/schemas/school/timetable';
import type { OpaqueData } from '@protocol/fields';
import type { Share } from '@protocol/sharing';

/** Above what a full grid holds in both alternating weeks. */
const MAX_SHARED_PERIODS = 400;
const EARLIEST_SERIES_START = '1900-01-01';

const timetablePayloadSchema = z.object({
    timetable: timetableSchema,
    periods: z.array(periodSchema).max(MAX_SHARED_PERIODS)
});

export type TimetablePayload = z.infer<typeof timetablePayloadSchema>;

/** An allow-list: the category, the alerts and any field added later stay private. */
export function buildEventPayload(event: LocalEvent): OpaqueData {
    const { title, allDay, start, end, timeZone, location, notes, repeatRule, extraStarts, exceptions } = event;
    return { title, allDay, start, end, timeZone, location, notes, repeatRule, extraStarts, exceptions };
}

/** Periods are sorted, so that every device builds an equal payload. */
export function buildTimetablePayload(timetable: Timetable, periods: Period[]): TimetablePayload {
    return { timetable, periods: sortBy(periods, 'id') };
}

/** A series outside these limits can take seconds to expand, which would stall the recipient's calendar. */
function isWithinExpansionLimits({ repeatRule, start, end }: LocalEvent): boolean {
    return !repeatRule || (start >= EARLIEST_SERIES_START && !isTooLongToRepeat({ start, end }));
}

/** Returns the event under the share's id, or null if the payload is malformed. */
export function parseSharedEvent({ id, payload }: Share): LocalEvent | null {
    const { data } = eventSchema.safeParse({ ...payload, id, categoryId: null, alerts: [], externalId: null });
    return data && isWithinExpansionLimits(data) ? data : null;
}

/** Returns null if the payload is malformed. Ids derive from the share's, so none can equal that of an own record. */
export function parseSharedTimetable({ id, payload }: Share): TimetablePayload | null {
    const { data } = timetablePayloadSchema.safeParse(payload);
    if (!data) {
        return null;
    }
    return {
        timetable: { ...data.timetable, id, days: [...new Set(data.timetable.days)] },
        periods: data.periods.map((period, index) => ({ ...period, id: deriveId(id, String(index)), timetableId: id }))
    };
}
