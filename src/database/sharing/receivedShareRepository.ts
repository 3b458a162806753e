import { and, desc, eq, gte, lte } from 'drizzle-orm';

import { DAY_MS } from '@/constants/time';
import type { DayRange } from '@/domain/dates/days';
import { encodeWallTime } from '@/domain/dates/timeZones';
import { calculateEventSpan } from '@/domain/events/calculateEventSpan';
import { parseSharedEvent, parseSharedTimetable, type TimetablePayload } from '@/domain/sharing/sharePayloads';
import type { LocalEvent } from '@/schemas/events/event';
import type { Share } from '@protocol/sharing';

import type { Orm, Transaction } from '../Database';
import { clearTables } from '../clearTables';
import { upsertRows } from '../upsertRows';

import { connectionTable, receivedEventTable, receivedTimetableTable } from './sharingTables';

interface ShareOwner {
    ownerId: string;
    ownerName: string;
}

export type ReceivedEvent = ShareOwner & { event: LocalEvent };
export type ReceivedTimetable = ShareOwner & TimetablePayload;

export const receivedEventTables = [receivedEventTable, connectionTable];
export const receivedTimetableTables = [receivedTimetableTable, connectionTable];

const ownerColumns = { ownerId: connectionTable.peerId, ownerName: connectionTable.displayName };

/** Replaces every received share. Malformed payloads are left out, so readers need not validate. */
export async function replaceReceivedShares(transaction: Transaction, shares: Share[]): Promise<void> {
    const eventRows = shares.flatMap((share) => {
        const event = share.itemType === 'event' && parseSharedEvent(share);
        return event ? [{ id: share.id, ownerId: share.ownerId, event, ...calculateEventSpan(event) }] : [];
    });
    const timetableRows = shares.flatMap((share) => {
        const payload = share.itemType === 'timetable' && parseSharedTimetable(share);
        return payload ? [{ id: share.id, ownerId: share.ownerId, ...payload }] : [];
    });
    await clearTables(transaction, [receivedEventTable, receivedTimetableTable]);
    await upsertRows(transaction, receivedEventTable, [receivedEventTable.id], eventRows);
    await upsertRows(transaction, receivedTimetableTable, [receivedTimetableTable.id], timetableRows);
}

function selectReceivedEvents(orm: Orm) {
    return orm
        .select({ ...ownerColumns, event: receivedEventTable.event })
        .from(receivedEventTable)
        .innerJoin(connectionTable, eq(connectionTable.peerId, receivedEventTable.ownerId));
}

/** Returns every received event that can have an occurrence in `range`; a day's margin covers any time zone. */
export function listReceivedEventsNearRange(orm: Orm, { firstDay, lastDay }: DayRange): Promise<ReceivedEvent[]> {
    return selectReceivedEvents(orm).where(
        and(
            gte(receivedEventTable.spanEnd, encodeWallTime(firstDay) - DAY_MS),
            lte(receivedEventTable.spanStart, encodeWallTime(lastDay) + 2 * DAY_MS)
        )
    );
}

/** Returns the events that end last first. */
export function listReceivedEvents(orm: Orm): Promise<ReceivedEvent[]> {
    return selectReceivedEvents(orm).orderBy(desc(receivedEventTable.spanEnd));
}

export async function findReceivedEvent(orm: Orm, id: string): Promise<ReceivedEvent | null> {
    const [receivedEvent] = await selectReceivedEvents(orm).where(eq(receivedEventTable.id, id));
    return receivedEvent ?? null;
}

export function listReceivedTimetables(orm: Orm): Promise<ReceivedTimetable[]> {
    const { id, ownerId, timetable, periods } = receivedTimetableTable;
    return orm
        .select({ ...ownerColumns, timetable, periods })
        .from(receivedTimetableTable)
        .innerJoin(connectionTable, eq(connectionTable.peerId, ownerId))
        .orderBy(connectionTable.displayName, id);
}
