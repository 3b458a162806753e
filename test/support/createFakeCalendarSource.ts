import { getEventKey, type ExternalEvent } from '@/domain/externalCalendars/ExternalEvent';
import { CalendarSourceError, type DeviceCalendarSource } from '@/platform/calendars/CalendarSource';

export const DEVICE_CALENDAR_ID = 'deviceCloud:home';

export function buildExternalEvent(fields: Partial<ExternalEvent> = {}): ExternalEvent {
    const start = fields.start ?? '2027-01-14T10:00:00.000Z';
    return {
        externalId: '1',
        seriesId: null,
        originalStart: start,
        title: 'Budget meeting',
        allDay: false,
        start,
        end: '2027-01-14T11:00:00.000Z',
        location: '',
        notes: '',
        etag: null,
        isLocked: false,
        ...fields
    };
}

/** A device with one calendar, "iCloud · Home". Tests read and change `state` as the system's calendar app would. */
export function createFakeCalendarSource() {
    const state: { events: ExternalEvent[]; isPermissionGranted: boolean } = { events: [], isPermissionGranted: true };

    function checkPermission() {
        if (!state.isPermissionGranted) {
            throw new CalendarSourceError('unauthorized', 'Calendar permission status is "denied"');
        }
    }

    const source: DeviceCalendarSource = {
        capabilities: {
            editScopes: ['all'],
            deleteScopes: ['this', 'all'],
            canEditTiming: false,
            supportsRule: (rule) => !rule.includes('BY')
        },
        requestPermission: async () => undefined,
        async listCalendars() {
            checkPermission();
            return [{ externalId: 'home', title: 'Home', accountName: 'iCloud', color: '#9b59b6', isWritable: true }];
        },
        async listEvents(_calendarId, { fromMs, toMs }) {
            checkPermission();
            return {
                events: state.events.filter(({ start, end }) => Date.parse(end) >= fromMs && Date.parse(start) < toMs),
                syncToken: null
            };
        },
        async createEvent({ draft: { timeZone, repeatRule, ...details } }, { requestId }) {
            checkPermission();
            const externalId = `device-${requestId}`;
            state.events.push(buildExternalEvent({ ...details, externalId }));
            return externalId;
        },
        async updateEvent({ event: target, changes }) {
            checkPermission();
            state.events = state.events.map((event) =>
                getEventKey(event) === getEventKey(target) ? { ...event, ...changes } : event
            );
        },
        async deleteEvent({ event: target, scope }) {
            checkPermission();
            state.events = state.events.filter(
                (event) =>
                    getEventKey(event) !== getEventKey(target) || (scope === 'this' && event.start !== target.start)
            );
        }
    };
    return { ...source, state };
}
