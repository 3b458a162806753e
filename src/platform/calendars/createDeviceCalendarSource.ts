import {
    EntityTypes,
    EventStatus,
    ExpoCalendar,
    type ExpoCalendarEvent,
    getCalendarPermissions,
    getCalendars,
    requestCalendarPermissions
} from 'expo-calendar';
import { deleteEventAsync } from 'expo-calendar/legacy';
import pick from 'lodash/pick';
import { Platform } from 'react-native';

import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import { DAY_MS } from '@/constants/time';
import type { DeleteOperation, ExternalEvent, UpdateOperation } from '@/domain/externalCalendars/ExternalEvent';
import { colorSchema } from '@/schemas/fields';

import type { Clock } from '../clock/Clock';

import {
    CalendarSourceError,
    type DeviceCalendarSource,
    type EpochRange,
    type SeriesCapabilities
} from './CalendarSource';
import { formatDeviceRule, formatDeviceTiming, readDeviceEvent } from './deviceEventFormat';

function getCapabilities(): SeriesCapabilities {
    const supportsRule = (rule: string) => formatDeviceRule(rule, { allDay: false, timeZone: 'UTC' }) !== null;
    // On Android an update always reaches the whole series, so an occurrence's dates would move the series' start.
    return Platform.OS === 'ios'
        ? { editScopes: ['this', 'following'], deleteScopes: ['this', 'following'], canEditTiming: true, supportsRule }
        : { editScopes: ['all'], deleteScopes: ['this', 'all'], canEditTiming: false, supportsRule };
}

/** Checks the permission first. The device's store is local, so its own errors are final. */
async function accessStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    const { granted, status } = await getCalendarPermissions();
    if (!granted) {
        throw new CalendarSourceError('unauthorized', `Calendar permission status is "${status}"`);
    }
    try {
        return await operation();
    } catch (error) {
        throw error instanceof CalendarSourceError
            ? error
            : new CalendarSourceError('rejected', String(error), { cause: error });
    }
}

async function listInstances(calendarId: string, { fromMs, toMs }: EpochRange): Promise<ExpoCalendarEvent[]> {
    const calendar = await ExpoCalendar.get(calendarId);
    const instances = await calendar.listEvents(new Date(fromMs), new Date(toMs));
    return instances.filter(({ status }) => status !== EventStatus.CANCELED);
}

export function createDeviceCalendarSource(clock: Clock): DeviceCalendarSource | null {
    const readEvent = (instance: ExpoCalendarEvent) => readDeviceEvent(instance, clock.getTimeZone());

    // The instance comes from a listing, because `getOccurrenceSync({ instanceStartDate })` can return another event.
    async function findInstance(calendarId: string, start: string, isMatch: (event: ExternalEvent) => boolean) {
        const startMs = Date.parse(start);
        const instances = await listInstances(calendarId, { fromMs: startMs - DAY_MS, toMs: startMs + 2 * DAY_MS });
        return instances.find((instance) => isMatch(readEvent(instance)));
    }

    async function findTarget(calendarId: string, { event, scope }: UpdateOperation | DeleteOperation) {
        const instance = await findInstance(
            calendarId,
            event.start,
            ({ externalId, originalStart }) =>
                externalId === event.externalId && (!event.seriesId || originalStart === event.originalStart)
        );
        return scope === 'following' ? instance?.getOccurrenceSync({ futureEvents: true }) : instance;
    }

    return {
        capabilities: getCapabilities(),

        async requestPermission() {
            await requestCalendarPermissions();
        },

        listCalendars: () =>
            accessStore(async () => {
                const calendars = await getCalendars(EntityTypes.EVENT);
                // Android lists no events for a calendar that is hidden in the system's calendar app.
                return calendars
                    .filter(({ isVisible }) => isVisible !== false)
                    .map(({ id, title, source, color, allowsModifications }) => ({
                        externalId: id,
                        title,
                        accountName: source.name,
                        color: colorSchema.catch(UNCATEGORIZED_COLOR).parse(color),
                        isWritable: allowsModifications
                    }));
            }),

        listEvents: (calendarId, range) =>
            accessStore(async () => ({
                events: (await listInstances(calendarId, range)).map(readEvent),
                syncToken: null
            })),

        createEvent: ({ draft }, { calendarId, isRetry }) =>
            accessStore(async () => {
                // The store accepts no id from the caller, so a retry recognises its event by content.
                const earlierCopy =
                    isRetry &&
                    (await findInstance(
                        calendarId,
                        draft.start,
                        ({ title, start }) => title === draft.title && start === draft.start
                    ));
                if (earlierCopy) {
                    return earlierCopy.id;
                }
                const basis = { allDay: draft.allDay, timeZone: draft.allDay ? clock.getTimeZone() : draft.timeZone };
                const calendar = await ExpoCalendar.get(calendarId);
                const { id } = await calendar.createEvent({
                    ...pick(draft, 'title', 'location', 'notes'),
                    ...formatDeviceTiming(draft, basis.timeZone),
                    ...(draft.repeatRule && { recurrenceRule: formatDeviceRule(draft.repeatRule, basis) })
                });
                return id;
            }),

        updateEvent: (operation, { calendarId }) =>
            accessStore(async () => {
                const { event, changes } = operation;
                const target = await findTarget(calendarId, operation);
                if (!target) {
                    throw new CalendarSourceError(
                        'missing',
                        `Device event ${event.externalId} at ${event.start} does not exist`
                    );
                }
                const { timeZone, ...dates } = formatDeviceTiming({ ...event, ...changes }, clock.getTimeZone());
                await target.update({
                    ...pick(changes, 'title', 'location', 'notes'),
                    ...(changes.start && dates),
                    ...(dates.allDay !== event.allDay && { timeZone })
                });
            }),

        deleteEvent: (operation, { calendarId }) =>
            accessStore(async () => {
                const target = await findTarget(calendarId, operation);
                if (target && Platform.OS === 'android' && operation.scope === 'this') {
                    // `delete` would remove the whole series.
                    await deleteEventAsync(target.id, { instanceStartDate: new Date(target.startDate).toISOString() });
                } else {
                    await target?.delete();
                }
            })
    };
}
