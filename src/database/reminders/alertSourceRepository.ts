import { and, eq, gte, inArray, ne } from 'drizzle-orm';

import type { LocalEvent } from '@/schemas/events/event';
import type { Day } from '@/schemas/fields';

import type { Orm } from '../Database';
import { listDiaryMarkers } from '../diary/diaryEntryRepository';
import { eventTable } from '../events/eventTable';
import { logEntryTable } from '../log/logEntryTable';

/** Returns the events and series that have an alert and do not end before `fromTime`, in epoch milliseconds. */
export function listEventsWithAlerts(orm: Orm, fromTime: number): Promise<LocalEvent[]> {
    const { hasLongSpan, spanEnd, alerts } = eventTable;
    // Naming both values of `hasLongSpan` lets SQLite use the index for `spanEnd`.
    return orm
        .select()
        .from(eventTable)
        .where(and(inArray(hasLongSpan, [false, true]), gte(spanEnd, fromTime), ne(alerts, [])));
}

/** Returns true when the user has written the diary of `day` or logged something on it by hand. */
export async function isDayLogged(orm: Orm, day: Day): Promise<boolean> {
    const entries = await orm
        .select({ id: logEntryTable.id })
        .from(logEntryTable)
        .where(and(eq(logEntryTable.day, day), eq(logEntryTable.source, 'manual')))
        .limit(1);
    const diaryMarkers = await listDiaryMarkers(orm, { firstDay: day, lastDay: day });
    return entries.length + diaryMarkers.length > 0;
}
