import type { Database } from '@/database/Database';
import { listExternalCalendars } from '@/database/externalCalendars/externalCalendarRepository';
import { copyExternalCategory } from '@/database/externalCalendars/externalEventRepository';
import type { ExternalWrite } from '@/database/externalCalendars/externalTables';
import { queueExternalWrite, setExternalWriteStatus } from '@/database/externalCalendars/externalWriteRepository';
import { getEventKey } from '@/domain/externalCalendars/ExternalEvent';
import { type CalendarSource, CalendarSourceError } from '@/platform/calendars/CalendarSource';

/** Returns the id of the event or series that the write creates, if it creates one. */
async function performOperation(
    database: Database,
    source: CalendarSource,
    { id, calendarId, operation, status }: ExternalWrite
): Promise<string> {
    const calendar = (await database.runQuery(listExternalCalendars)).find((candidate) => candidate.id === calendarId);
    if (!calendar) {
        throw new CalendarSourceError('missing', `Calendar "${calendarId}" does not exist`);
    }
    const context = { calendarId: calendar.externalId, requestId: id, isRetry: status === 'attempted' };
    if (operation.kind === 'create') {
        return source.createEvent(operation, context);
    }
    await (operation.kind === 'update'
        ? source.updateEvent(operation, context)
        : source.deleteEvent(operation, context));
    return id;
}

/** Marks `write` as applied or rejected. It throws, and the write stays pending, for any failure that can pass. */
export async function sendExternalWrite(
    database: Database,
    source: CalendarSource,
    write: ExternalWrite
): Promise<void> {
    const { id, operation } = write;
    if (write.status === 'queued') {
        await database.runTransaction((transaction) => setExternalWriteStatus(transaction, id, 'attempted'));
    }
    try {
        const createdId = await performOperation(database, source, write);
        await database.runTransaction(async (transaction) => {
            await setExternalWriteStatus(transaction, id, 'applied');
            if (operation.kind === 'update' && operation.scope === 'following') {
                await copyExternalCategory(transaction, getEventKey(operation.event), createdId);
            }
            if (operation.kind === 'create') {
                await copyExternalCategory(transaction, id, createdId);
            }
            if (operation.kind === 'create' && operation.movedFrom) {
                const { calendarId, event } = operation.movedFrom;
                await queueExternalWrite(transaction, calendarId, { kind: 'delete', event, scope: 'all' });
            }
        });
    } catch (error) {
        if (!(error instanceof CalendarSourceError) || error.kind === 'unauthorized') {
            throw error;
        }
        await database.runTransaction((transaction) => setExternalWriteStatus(transaction, id, 'rejected'));
    }
}
