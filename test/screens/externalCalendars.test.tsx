import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply } from '../../dev/google/GoogleStandIn';
import { attachGoogleStandIn, buildGoogleEvent, GOOGLE_CALENDAR_ID } from '../support/attachGoogleStandIn';
import { buildEvent } from '../support/builders';
import { buildExternalEvent, DEVICE_CALENDAR_ID } from '../support/createFakeCalendarSource';
import { createTestPlatform } from '../support/createTestPlatform';
import { enterText, pressButton, pressControl, setSwitch } from '../support/interactions';
import { openExternalCalendars } from '../support/openExternalCalendars';
import { renderApp } from '../support/renderApp';

async function addEventByQuickAdd(title: string) {
    await pressButton('Quick add');
    await enterText('Title', title);
    await pressButton('Add event');
}

describe('Google', () => {
    it.each(['/settings', '/'])('offers "Reconnect Google" at %s after the token is refused', async (path) => {
        const { platform, google } = await openExternalCalendars();
        google.revokeGrants();

        await renderApp({ platform, path });

        expect(await screen.findByRole('button', { name: 'Reconnect Google' })).toBeOnTheScreen();
    });

    it('says so when connecting fails offline', async () => {
        const platform = createTestPlatform();
        attachGoogleStandIn(platform);
        platform.network.setOnline(false);
        await renderApp({ platform, path: '/settings' });

        await pressButton('Connect');

        expect(await screen.findByText(/Google could not be reached/)).toBeOnTheScreen();
    });

    it('sends an event added offline once the network returns', async () => {
        const { platform, google } = await openExternalCalendars();
        platform.network.setOnline(false);
        await renderApp({ platform, settings: { defaultCalendarId: GOOGLE_CALENDAR_ID } });
        await addEventByQuickAdd('Dentist');

        platform.network.setOnline(true);

        await waitFor(() => expect(google.primaryCalendar.listInstances()).toMatchObject([{ summary: 'Dentist' }]));
    });

    it('sends an event added while the token was refused after reconnecting', async () => {
        const { platform, google } = await openExternalCalendars();
        google.revokeGrants();
        await renderApp({ platform, settings: { defaultCalendarId: GOOGLE_CALENDAR_ID } });
        await addEventByQuickAdd('Dentist');

        await pressButton('Reconnect Google');

        await waitFor(() => expect(google.primaryCalendar.listInstances()).toMatchObject([{ summary: 'Dentist' }]));
    });

    it('moves a local event to a Google calendar', async () => {
        const { platform } = await openExternalCalendars();
        await renderApp({ platform, path: '/day/2027-01-14', records: { event: [buildEvent({ title: 'Dentist' })] } });
        await pressButton(/Dentist/);
        await pressButton('Edit event');

        await pressButton(/^Calendar/);
        await pressControl('radio', 'Google · Work');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: /Dentist/ })).toHaveTextContent(/Google/);
    });

    it('offers no editing in a read-only calendar', async () => {
        const { platform, google } = await openExternalCalendars();
        google.holidayCalendar.saveEvent(buildGoogleEvent({ summary: 'Public holiday' }));
        await renderApp({ platform, path: '/day/2027-01-14' });

        await pressButton(/Public holiday/);
        await screen.findByText('This event can only be changed where it was made.');

        expect(screen.queryByRole('button', { name: /Edit event|Delete event/ })).toBeNull();
    });

    it('lets the user keep a refused event in Fernday', async () => {
        const { platform, google, listItems } = await openExternalCalendars();
        google.setInterceptor(({ method, url }) =>
            method === 'POST' && url.includes('events') ? buildErrorReply(403, 'forbidden') : undefined
        );
        await renderApp({ platform, settings: { defaultCalendarId: GOOGLE_CALENDAR_ID } });
        await addEventByQuickAdd('Dentist');

        await pressButton('Review');
        await pressButton(/Dentist/);
        await pressButton('Keep as a Fernday event');

        await waitFor(async () =>
            expect(await listItems('2027-01')).toMatchObject([{ title: 'Dentist', calendarId: 'local' }])
        );
    });

    it('adds an event to the calendar chosen in Quick add', async () => {
        const { platform, google } = await openExternalCalendars();
        await renderApp({ platform });
        await pressButton('Quick add');
        await enterText('Title', 'Dentist');

        await pressButton('Fernday');
        await pressControl('radio', 'Google · Work');
        await pressButton('Add event');

        await waitFor(() => expect(google.primaryCalendar.listInstances()).toMatchObject([{ summary: 'Dentist' }]));
    });
});

describe('device calendars', () => {
    async function switchOnWithoutPermission() {
        const { platform } = await renderApp({ path: '/settings' });
        platform.deviceCalendarSource.state.isPermissionGranted = false;
        await setSwitch('Device calendars', true);
        await screen.findByText('Allow access in Settings');
        return platform;
    }

    it('opens the system settings when permission is denied', async () => {
        const platform = await switchOnWithoutPermission();

        await pressButton('Open Settings');

        expect(platform.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    it('recovers when the user returns with permission', async () => {
        const platform = await switchOnWithoutPermission();

        platform.deviceCalendarSource.state.isPermissionGranted = true;
        platform.lifecycle.setForeground(true);

        await waitFor(() => expect(screen.queryByText('Allow access in Settings')).toBeNull());
    });

    it('offers no times for a series whose times the source cannot edit', async () => {
        const { platform, device } = await openExternalCalendars();
        device.events = [buildExternalEvent({ seriesId: '1' })];
        await renderApp({ platform, path: '/day/2027-01-14' });

        await pressButton(/Budget meeting/);
        await pressButton('Edit event');

        expect(await screen.findByText(/use your phone’s calendar app/)).toBeOnTheScreen();
    });

    it('refuses a repeat that the source cannot store', async () => {
        const { platform } = await openExternalCalendars();
        await renderApp({ platform, path: '/events/new', settings: { defaultCalendarId: DEVICE_CALENDAR_ID } });

        await pressButton(/^Repeat/);
        await pressControl('radio', 'Every weekday');

        expect(await screen.findByText(/cannot store that repeat/)).toBeOnTheScreen();
    });
});
