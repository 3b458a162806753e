import { eq, inArray } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';

import { getCalendarId, type SourceCalendar, type SourceName } from '@/domain/externalCalendars/ExternalEvent';

import type { Orm, Transaction } from '../Database';
import { upsertRows } from '../upsertRows';

import { type ExternalCalendar, externalCalendarTable, externalEventTable } from './externalTables';

export function listExternalCalendars(orm: Orm, source?: SourceName): Promise<ExternalCalendar[]> {
    const { accountName, title } = externalCalendarTable;
    return orm
        .select()
        .from(externalCalendarTable)
        .where(source && eq(externalCalendarTable.source, source))
        .orderBy(externalCalendarTable.source, accountName, title);
}

export async function updateExternalCalendar(
    transaction: Transaction,
    id: string,
    fields: Partial<ExternalCalendar>
): Promise<void> {
    await transaction.orm.update(externalCalendarTable).set(fields).where(eq(externalCalendarTable.id, id));
    transaction.changedTables.add(externalCalendarTable);
}

/** Makes `sourceCalendars` the calendars of `source`, and removes the cached events of any other. */
export async function replaceExternalCalendars(
    transaction: Transaction,
    source: SourceName,
    sourceCalendars: SourceCalendar[]
): Promise<void> {
    const { orm, changedTables } = transaction;
    const storedCalendars = await listExternalCalendars(orm, source);
    const calendars = sourceCalendars.map((calendar): ExternalCalendar => {
        const id = getCalendarId(source, calendar.externalId);
        const stored = storedCalendars.find((candidate) => candidate.id === id);
        const color = stored?.hasChosenColor ? stored.color : calendar.color;
        return { id, source, hasChosenColor: false, syncToken: null, ...stored, ...calendar, color };
    });
    await upsertRows(
        transaction,
        externalCalendarTable,
        [externalCalendarTable.id],
        differenceWith(calendars, storedCalendars, isEqual)
    );

    const removedIds = differenceBy(storedCalendars, calendars, 'id').map(({ id }) => id);
    if (removedIds.length > 0) {
        await orm.delete(externalCalendarTable).where(inArray(externalCalendarTable.id, removedIds));
        await orm.delete(externalEventTable).where(inArray(externalEventTable.calendarId, removedIds));
        changedTables.add(externalCalendarTable).add(externalEventTable);
    }
}
