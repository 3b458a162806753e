import { buildErrorReply } from '../../../dev/google/GoogleStandIn';
import { buildGoogleEvent, GOOGLE_CALENDAR_ID } from '../../support/attachGoogleStandIn';
import { DEVICE_CALENDAR_ID } from '../../support/createFakeCalendarSource';
import { openExternalCalendars } from '../../support/openExternalCalendars';

describe('creating a Google event', () => {
    it('shows the event before it is sent', async () => {
        const { addEvent, listRows } = await openExternalCalendars();

        await addEvent(GOOGLE_CALENDAR_ID, { title: 'Dentist' });

        expect(await listRows()).toEqual(['14 10:00 Dentist']);
    });

    it('shows the event once after it is sent', async () => {
        const { addEvent, googleConnection, listRows } = await openExternalCalendars();
        await addEvent(GOOGLE_CALENDAR_ID, { title: 'Dentist', repeatRule: 'FREQ=WEEKLY;COUNT=2' });

        await googleConnection.sendWrites();

        expect(await listRows()).toEqual(['14 10:00 Dentist', '21 10:00 Dentist']);
    });

    it('makes one event when the reply is lost and the insert is retried', async () => {
        const { google, addEvent, googleConnection } = await openExternalCalendars();
        await addEvent(GOOGLE_CALENDAR_ID);
        google.setInterceptor(() => null);
        await expect(googleConnection.sendWrites()).rejects.toThrow('Network Error');
        google.setInterceptor();

        await googleConnection.sendWrites();

        expect(google.primaryCalendar.listInstances()).toHaveLength(1);
    });

    it('treats status 409 as already created', async () => {
        const { google, addEvent, googleConnection, listRejectedWrites } = await openExternalCalendars();
        await addEvent(GOOGLE_CALENDAR_ID);
        google.setInterceptor(({ method }) => (method === 'POST' ? buildErrorReply(409, 'duplicate') : undefined));

        await googleConnection.sendWrites();

        expect(await listRejectedWrites()).toEqual([]);
    });

    it('sends an edit made before the event was sent', async () => {
        const { google, addEvent, editEventOn, googleConnection } = await openExternalCalendars();
        await addEvent(GOOGLE_CALENDAR_ID, { title: 'Dentist' });
        await editEventOn('2027-01-14', { title: 'Hygienist' });

        await googleConnection.sendWrites();

        expect(google.primaryCalendar.listInstances()).toMatchObject([{ summary: 'Hygienist' }]);
    });

    it.each([
        [403, 'rateLimitExceeded'],
        [403, 'userRateLimitExceeded'],
        [429, 'rateLimitExceeded'],
        [500, 'backendError'],
        [503, 'backendError']
    ])('asks for a retry after status %i %s', async (status, reason) => {
        const { google, addEvent, googleConnection } = await openExternalCalendars();
        await addEvent(GOOGLE_CALENDAR_ID);
        google.setInterceptor(() => buildErrorReply(status, reason));

        await expect(googleConnection.sendWrites()).rejects.toThrow(`status ${status}`);
    });

    it.each([
        [400, 'invalid'],
        [403, 'forbidden']
    ])('reports status %i %s without retrying', async (status, reason) => {
        const { google, addEvent, googleConnection, listRejectedWrites } = await openExternalCalendars();
        await addEvent(GOOGLE_CALENDAR_ID, { title: 'Dentist' });
        google.setInterceptor(({ method }) => (method === 'POST' ? buildErrorReply(status, reason) : undefined));

        await googleConnection.sendWrites();

        expect(await listRejectedWrites()).toMatchObject([{ operation: { draft: { title: 'Dentist' } } }]);
    });

    it('keeps an unsent event as a local one on disconnect', async () => {
        const { addEvent, googleConnection, listItems } = await openExternalCalendars([buildGoogleEvent()]);
        await addEvent(GOOGLE_CALENDAR_ID, { title: 'Dentist' });

        await googleConnection.disconnectSource();

        expect(await listItems('2027-01')).toMatchObject([{ title: 'Dentist', calendarId: 'local' }]);
    });
});

describe('editing a Google event', () => {
    it('sends only the changed field', async () => {
        const { google, editEventOn, googleConnection } = await openExternalCalendars([buildGoogleEvent()]);
        await editEventOn('2027-01-14', { title: 'Budget review' });

        await googleConnection.sendWrites();

        expect(google.requests.find(({ method }) => method === 'PATCH')?.body).toEqual({ summary: 'Budget review' });
    });

    it('reapplies the change on top of a newer version after status 412', async () => {
        const { google, editEventOn, googleConnection } = await openExternalCalendars([buildGoogleEvent()]);
        await editEventOn('2027-01-14', { title: 'Budget review' });
        google.primaryCalendar.saveEvent(buildGoogleEvent({ location: 'Room 9' }));

        await googleConnection.sendWrites();

        expect(google.primaryCalendar.findEvent('event1')).toMatchObject({
            summary: 'Budget review',
            location: 'Room 9'
        });
    });

    it('turns a timed event into an all-day one', async () => {
        const { google, editEventOn, googleConnection } = await openExternalCalendars([buildGoogleEvent()]);
        await editEventOn('2027-01-14', { allDay: true, start: '2027-01-14', end: '2027-01-15' });

        await googleConnection.sendWrites();

        expect(google.primaryCalendar.findEvent('event1')?.start).toMatchObject({ date: '2027-01-14', dateTime: null });
    });

    it('shows an unsent move in the month it goes to', async () => {
        const { editEventOn, listRows } = await openExternalCalendars([buildGoogleEvent()]);

        await editEventOn('2027-01-14', { allDay: true, start: '2027-06-01', end: '2027-06-02' });

        expect(await listRows('2027-06')).toEqual(['01 00:00 Budget meeting']);
    });

    it('reports an edit of an event that was deleted meanwhile', async () => {
        const { google, editEventOn, googleConnection, listRejectedWrites } = await openExternalCalendars([
            buildGoogleEvent()
        ]);
        await editEventOn('2027-01-14', { notes: 'Agenda' });
        google.primaryCalendar.saveEvent(buildGoogleEvent({ status: 'cancelled' }));

        await googleConnection.sendWrites();

        expect(await listRejectedWrites()).toMatchObject([{ operation: { changes: { notes: 'Agenda' } } }]);
    });

    it('treats status 410 for a deletion as success', async () => {
        const { google, deleteEventOn, googleConnection, listRejectedWrites } = await openExternalCalendars([
            buildGoogleEvent()
        ]);
        await deleteEventOn('2027-01-14');
        google.primaryCalendar.saveEvent(buildGoogleEvent({ status: 'cancelled' }));

        await googleConnection.sendWrites();

        expect(await listRejectedWrites()).toEqual([]);
    });
});

describe.each(['before', 'after'])('a Google series %s the write is sent', (stage) => {
    const fridayAfternoon = { allDay: false, start: '2027-01-22T15:00:00.000Z', end: '2027-01-22T16:00:00.000Z' };

    async function openSeries() {
        const calendars = await openExternalCalendars([
            buildGoogleEvent({ summary: 'Sync', recurrence: ['RRULE:FREQ=WEEKLY;BYDAY=TH;COUNT=4'] })
        ]);
        async function listSeriesRows() {
            if (stage === 'after') {
                await calendars.googleConnection.sendWrites();
            }
            return [...(await calendars.listRows('2027-01')), ...(await calendars.listRows('2027-02'))];
        }
        return { ...calendars, listSeriesRows };
    }

    it('keeps its four occurrences when it is renamed', async () => {
        const { editEventOn, listSeriesRows } = await openSeries();

        await editEventOn('2027-01-21', { title: 'Call' }, { scope: 'all' });

        expect(await listSeriesRows()).toEqual(['14 10:00 Call', '21 10:00 Call', '28 10:00 Call', '04 10:00 Call']);
    });

    it.each([
        ['this', ['14 10:00 Sync', '22 15:00 Sync', '28 10:00 Sync', '04 10:00 Sync']],
        ['following', ['14 10:00 Sync', '22 15:00 Sync', '29 15:00 Sync', '05 15:00 Sync']],
        ['all', ['15 15:00 Sync', '22 15:00 Sync', '29 15:00 Sync', '05 15:00 Sync']]
    ] as const)('moves with scope %s', async (scope, expectedRows) => {
        const { editEventOn, listSeriesRows } = await openSeries();

        await editEventOn('2027-01-21', fridayAfternoon, { scope });

        expect(await listSeriesRows()).toEqual(expectedRows);
    });

    it.each([
        ['this', ['14 10:00 Sync', '28 10:00 Sync', '04 10:00 Sync']],
        ['following', ['14 10:00 Sync']],
        ['all', []]
    ] as const)('is deleted with scope %s', async (scope, expectedRows) => {
        const { deleteEventOn, listSeriesRows } = await openSeries();

        await deleteEventOn('2027-01-21', scope);

        expect(await listSeriesRows()).toEqual(expectedRows);
    });
});

describe('moving an event from Google to the device', () => {
    async function startMove() {
        const calendars = await openExternalCalendars([buildGoogleEvent()]);
        await calendars.editEventOn('2027-01-14', {}, { calendarId: DEVICE_CALENDAR_ID });
        return calendars;
    }

    it('shows one copy while the move waits', async () => {
        const { listItems } = await startMove();

        expect(await listItems('2027-01')).toMatchObject([{ calendarId: DEVICE_CALENDAR_ID }]);
    });

    it('ends with the event on the device only', async () => {
        const { google, device, deviceConnection, googleConnection } = await startMove();

        await deviceConnection.sendWrites();
        await googleConnection.sendWrites();

        expect({ device: device.events.length, google: google.primaryCalendar.listInstances().length }).toEqual({
            device: 1,
            google: 0
        });
    });

    it('keeps the Google copy while the device refuses access', async () => {
        const { google, device, deviceConnection, googleConnection } = await startMove();
        device.isPermissionGranted = false;

        await deviceConnection.sendWrites();
        await googleConnection.sendWrites();

        expect(google.primaryCalendar.listInstances()).toHaveLength(1);
    });
});
