import { DAY_MS } from '@/constants/time';
import type { Database } from '@/database/Database';
import { updateExternalCalendar } from '@/database/externalCalendars/externalCalendarRepository';
import {
    deleteCachedEvents,
    deleteCachedRange,
    storeCachedEvents
} from '@/database/externalCalendars/externalEventRepository';
import type { ExternalCalendar } from '@/database/externalCalendars/externalTables';
import { deleteExternalWrite, listExternalWrites } from '@/database/externalCalendars/externalWriteRepository';
import { addMonths, type Month } from '@/domain/dates/months';
import { encodeWallTime } from '@/domain/dates/timeZones';
import type { CalendarSource, EpochRange } from '@/platform/calendars/CalendarSource';

interface RefreshRequest {
    calendar: ExternalCalendar;
    /** The months that the cache must cover afterwards. */
    months: Month[];
    /** The months that have been listed since the app started and are still current. It is updated in place. */
    currentMonths: Set<Month>;
    /** False only adds missing months. */
    checksForChanges: boolean;
}

/** Joins consecutive months into one range each. */
function listMonthRanges(months: Month[]): EpochRange[] {
    const ranges: EpochRange[] = [];
    for (const month of [...months].sort()) {
        const range = { fromMs: encodeWallTime(`${month}-01`), toMs: encodeWallTime(`${addMonths(month, 1)}-01`) };
        const previousRange = ranges.at(-1);
        if (previousRange?.toMs === range.fromMs) {
            previousRange.toMs = range.toMs;
        } else {
            ranges.push(range);
        }
    }
    return ranges;
}

/** Reads everything from the source first and then commits once, so a failed or partial listing changes nothing. */
export async function refreshCalendar(
    database: Database,
    source: CalendarSource,
    { calendar, months, currentMonths, checksForChanges }: RefreshRequest
): Promise<void> {
    const changes =
        checksForChanges && calendar.syncToken
            ? await source.listChanges?.(calendar.externalId, calendar.syncToken)
            : undefined;
    const hasTokenExpired = changes === null;
    if (checksForChanges && !changes) {
        currentMonths.clear();
    }
    const ranges = listMonthRanges(months.filter((month) => !currentMonths.has(month)));
    if (ranges.length === 0 && !checksForChanges) {
        return;
    }
    // The margin lists every all-day event that the source, in its own zone, places just outside the range.
    const listings = await Promise.all(
        ranges.map(({ fromMs, toMs }) =>
            source.listEvents(calendar.externalId, { fromMs: fromMs - DAY_MS, toMs: toMs + DAY_MS })
        )
    );
    // The token of a later listing would skip changes to the months that are cached already.
    const syncToken =
        (changes === undefined ? calendar.syncToken : changes?.syncToken) ?? listings[0]?.syncToken ?? null;

    await database.runTransaction(async (transaction) => {
        if (hasTokenExpired) {
            await deleteCachedRange(transaction, calendar.id);
        }
        await deleteCachedEvents(transaction, calendar.id, changes?.changedIds ?? []);
        await storeCachedEvents(transaction, calendar.id, changes?.events ?? []);
        for (const range of ranges) {
            await deleteCachedRange(transaction, calendar.id, range);
        }
        await storeCachedEvents(
            transaction,
            calendar.id,
            listings.flatMap(({ events }) => events)
        );
        if (syncToken !== calendar.syncToken) {
            await updateExternalCalendar(transaction, calendar.id, { syncToken });
        }
        const appliedWrites = checksForChanges ? await listExternalWrites(transaction.orm, ['applied']) : [];
        for (const write of appliedWrites.filter(({ calendarId }) => calendarId === calendar.id)) {
            await deleteExternalWrite(transaction, write.id);
        }
    });
    months.forEach((month) => currentMonths.add(month));
}
