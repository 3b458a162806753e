import { getMonthRange } from '@/domain/dates/months';
import { getDefaultCategoryId } from '@/domain/settings/defaultCategories';

import { buildErrorReply } from '../../../dev/google/GoogleStandIn';
import { buildGoogleEvent, GOOGLE_CALENDAR_ID } from '../../support/attachGoogleStandIn';
import { buildExternalEvent } from '../../support/createFakeCalendarSource';
import { openExternalCalendars } from '../../support/openExternalCalendars';

const weeklyEvent = buildGoogleEvent({ recurrence: ['RRULE:FREQ=WEEKLY;COUNT=3'] });

describe('reading Google calendars', () => {
    it('follows the pages of a listing', async () => {
        const { listRows } = await openExternalCalendars([weeklyEvent]);

        expect(await listRows()).toEqual([
            '14 10:00 Budget meeting',
            '21 10:00 Budget meeting',
            '28 10:00 Budget meeting'
        ]);
    });

    it('reads an all-day event with its exclusive end date', async () => {
        const { listItems } = await openExternalCalendars([
            buildGoogleEvent({ start: { date: '2027-01-10' }, end: { date: '2027-01-11' } })
        ]);

        expect(await listItems('2027-01')).toMatchObject([
            { allDay: true, firstDay: '2027-01-10', lastDay: '2027-01-10' }
        ]);
    });

    it('asks only for changes after the first listing', async () => {
        const { google, googleConnection } = await openExternalCalendars([buildGoogleEvent()]);
        google.requests.length = 0;

        await googleConnection.refreshSource();

        expect(google.requests.map(({ url }) => /calendarList|syncToken|timeMin/.exec(url)?.[0])).toEqual([
            'calendarList',
            'syncToken',
            'syncToken'
        ]);
    });

    it('shows an event that was moved in Google on its new day only', async () => {
        const { google, googleConnection, listRows } = await openExternalCalendars([buildGoogleEvent()]);
        google.primaryCalendar.saveEvent(
            buildGoogleEvent({
                start: { dateTime: '2027-01-20T15:00:00+01:00' },
                end: { dateTime: '2027-01-20T16:00:00+01:00' }
            })
        );

        await googleConnection.refreshSource();

        expect(await listRows()).toEqual(['20 14:00 Budget meeting']);
    });

    it('removes a cancelled occurrence', async () => {
        const { google, googleConnection, listRows } = await openExternalCalendars([weeklyEvent]);
        google.primaryCalendar.saveEvent(buildGoogleEvent({ id: 'event1_20270121T100000Z', status: 'cancelled' }));

        await googleConnection.refreshSource();

        expect(await listRows()).toEqual(['14 10:00 Budget meeting', '28 10:00 Budget meeting']);
    });

    it('loads a distant month when it is visited', async () => {
        const { services, googleConnection, listRows } = await openExternalCalendars([
            buildGoogleEvent({ start: { date: '2021-06-05' }, end: { date: '2021-06-06' } })
        ]);
        services.retainRange(getMonthRange('2021-06'));

        await googleConnection.loadMissingMonths();

        expect(await listRows('2021-06')).toEqual(['05 00:00 Budget meeting']);
    });

    it('replaces the cache after status 410 for a sync token', async () => {
        const { google, googleConnection, listRows } = await openExternalCalendars([buildGoogleEvent()]);
        google.primaryCalendar.saveEvent(buildGoogleEvent({ status: 'cancelled' }));
        google.primaryCalendar.saveEvent(buildGoogleEvent({ id: 'event2', summary: 'Retrospective' }));
        google.expireSyncTokens();

        await googleConnection.refreshSource();

        expect(await listRows()).toEqual(['14 10:00 Retrospective']);
    });

    it('keeps the chosen category through a full resync', async () => {
        const { google, googleConnection, editEventOn, listItems } = await openExternalCalendars([buildGoogleEvent()]);
        await editEventOn('2027-01-14', { categoryId: getDefaultCategoryId('event', 'health') });
        google.expireSyncTokens();

        await googleConnection.refreshSource();

        expect(await listItems('2027-01')).toMatchObject([{ tag: 'Health' }]);
    });

    it('deletes nothing when a later page of a listing fails', async () => {
        const { google, googleConnection, listRows } = await openExternalCalendars([weeklyEvent]);
        google.expireSyncTokens();
        google.setInterceptor(({ url }) => (url.includes('pageToken') ? null : undefined));

        await googleConnection.refreshSource();

        expect(await listRows()).toHaveLength(3);
    });
});

describe('Google tokens', () => {
    it('refreshes the access token after status 401', async () => {
        const { google, googleConnection, listRows } = await openExternalCalendars();
        google.primaryCalendar.saveEvent(buildGoogleEvent());
        google.expireAccessTokens();

        await googleConnection.refreshSource();

        expect(await listRows()).toEqual(['14 10:00 Budget meeting']);
    });

    it('needs a reconnect when a refreshed token also gets status 401', async () => {
        const { google, googleConnection } = await openExternalCalendars();
        google.setInterceptor(({ method }) => (method === 'GET' ? buildErrorReply(401, 'authError') : undefined));

        await googleConnection.refreshSource();

        expect(googleConnection.store.getState().status).toBe('unauthorized');
    });

    it('keeps the cache after invalid_grant', async () => {
        const { google, googleConnection, listRows } = await openExternalCalendars([buildGoogleEvent()]);
        google.revokeGrants();

        await googleConnection.refreshSource();

        expect(await listRows()).toEqual(['14 10:00 Budget meeting']);
    });

    it('does not need a reconnect when the token route is down', async () => {
        const { google, googleConnection } = await openExternalCalendars();
        google.expireAccessTokens();
        google.setInterceptor(({ url }) => (url === '/google/token' ? { status: 502 } : undefined));

        await googleConnection.refreshSource();

        expect(googleConnection.store.getState().status).toBe('unreachable');
    });
});

describe('reading device calendars', () => {
    it('lists every occurrence of a series whose occurrences share one id', async () => {
        const { device, services, deviceConnection, listItems } = await openExternalCalendars();
        const days = ['2027-03-01', '2027-03-08', '2027-03-15', '2027-03-22', '2027-03-29'];
        device.events = days.map((day) =>
            buildExternalEvent({
                externalId: '42',
                seriesId: '42',
                start: `${day}T09:00:00.000Z`,
                end: `${day}T10:00:00.000Z`
            })
        );
        services.retainRange(getMonthRange('2027-03'));

        await deviceConnection.refreshSource();

        expect((await listItems('2027-03')).map((item) => item.firstDay)).toEqual(days);
    });

    it('removes an event that was deleted on the device', async () => {
        const { device, deviceConnection, listRows } = await openExternalCalendars();
        device.events = [buildExternalEvent()];
        await deviceConnection.refreshSource();
        device.events = [];

        await deviceConnection.refreshSource();

        expect(await listRows()).toEqual([]);
    });
});

describe('an event that arrives more than once', () => {
    async function openWithMirroredEvent() {
        const calendars = await openExternalCalendars([buildGoogleEvent()]);
        calendars.device.events = [buildExternalEvent()];
        await calendars.deviceConnection.refreshSource();
        return calendars;
    }

    it('shows as the Google copy when the device mirrors it', async () => {
        const { listItems } = await openWithMirroredEvent();

        expect(await listItems('2027-01')).toMatchObject([{ subtitle: 'Google' }]);
    });

    it('shows as the device copy when the Google calendar is hidden', async () => {
        const { listItems } = await openWithMirroredEvent();

        expect(await listItems('2027-01', [GOOGLE_CALENDAR_ID])).toMatchObject([{ subtitle: 'Home' }]);
    });

    it('shows once when two Google calendars hold it', async () => {
        const { google, googleConnection, listRows } = await openExternalCalendars([buildGoogleEvent()]);
        google.holidayCalendar.saveEvent(buildGoogleEvent());

        await googleConnection.refreshSource();

        expect(await listRows()).toHaveLength(1);
    });

    it('is not confused with a second event that has the same title and time in one source', async () => {
        const { listRows } = await openExternalCalendars([buildGoogleEvent(), buildGoogleEvent({ id: 'event2' })]);

        expect(await listRows()).toHaveLength(2);
    });
});
