import { listExternalWrites } from '@/database/externalCalendars/externalWriteRepository';
import { getMonthRange, type Month } from '@/domain/dates/months';
import { convertMinutesToTime } from '@/domain/dates/times';
import type { SourceName } from '@/domain/externalCalendars/ExternalEvent';
import type { EventDraft, SeriesScope } from '@/schemas/events/event';
import { createCoreServices } from '@/services/CoreServices';
import { listCalendarItems } from '@/services/calendar/calendarItems';
import { createExternalCalendarServices } from '@/services/externalCalendars/ExternalCalendarServices';
import {
    createExternalEvent,
    deleteExternalEvent,
    editExternalEvent
} from '@/services/externalCalendars/externalEventWrites';
import { buildExternalDraft, findDisplayedEvent } from '@/services/externalCalendars/externalEvents';
import { loadJobQueue } from '@/services/sync/jobs/JobQueue';

import type { EventResource } from '../../dev/google/GoogleEventStore';

import { attachGoogleStandIn } from './attachGoogleStandIn';
import { buildEvent } from './builders';
import { createTestPlatform } from './createTestPlatform';

/** Connects both sources without background work, so that a test decides when to send and when to refresh. */
export async function openExternalCalendars(googleEvents: EventResource[] = []) {
    const platform = createTestPlatform();
    const timeZone = platform.clock.getTimeZone();
    const google = attachGoogleStandIn(platform);
    googleEvents.forEach(google.primaryCalendar.saveEvent);
    const core = await createCoreServices(platform);
    const { database } = core;
    const services = await createExternalCalendarServices(core, await loadJobQueue(platform));

    async function connectSource(name: SourceName) {
        const connection = services.connections[name];
        if (!connection) {
            throw new Error(`Source "${name}" is not available`);
        }
        await connection.connectSource();
        return connection;
    }

    function listItems(month: Month, hiddenCalendarIds: string[] = []) {
        return database.runQuery((orm) =>
            listCalendarItems(
                orm,
                getMonthRange(month),
                { timeZone, hiddenCategoryNames: [], hiddenCalendarIds },
                'events'
            )
        );
    }

    async function findEventOn(day: string) {
        const path = (await listItems('2027-01')).find((item) => item.firstDay === day)?.path;
        const reference = Object.fromEntries(new URLSearchParams(path?.split('?')[1]));
        const event = await database.runQuery((orm) => findDisplayedEvent(orm, reference, timeZone));
        if (!event) {
            throw new Error(`No external event starts on ${day}`);
        }
        return event;
    }

    await services.googleSession?.signIn();
    return {
        platform,
        google,
        services,
        device: platform.deviceCalendarSource.state,
        googleConnection: await connectSource('google'),
        deviceConnection: await connectSource('deviceCloud'),
        listItems,
        /** Returns lines such as "14 10:00 Budget meeting". */
        listRows: async (month: Month = '2027-01') =>
            (await listItems(month)).map(
                (item) => `${item.firstDay.slice(-2)} ${convertMinutesToTime(item.startMinute)} ${item.title}`
            ),
        listRejectedWrites: () => database.runQuery((orm) => listExternalWrites(orm, ['rejected'])),
        addEvent: (calendarId: string, fields: Partial<EventDraft> = {}) =>
            database.runTransaction((transaction) => createExternalEvent(transaction, calendarId, buildEvent(fields))),
        editEventOn: async (
            day: string,
            changes: Partial<EventDraft>,
            options: { scope?: SeriesScope; calendarId?: string } = {}
        ) => {
            const event = await findEventOn(day);
            const submission = {
                draft: { ...buildExternalDraft(event, timeZone), ...changes },
                changes,
                calendarId: event.calendarId,
                scope: 'all' as const,
                ...options
            };
            await database.runTransaction((transaction) => editExternalEvent(transaction, event, submission));
        },
        deleteEventOn: async (day: string, scope: SeriesScope = 'all') => {
            const event = await findEventOn(day);
            await database.runTransaction((transaction) => deleteExternalEvent(transaction, event, scope));
        }
    };
}
