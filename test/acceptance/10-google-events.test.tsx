import { screen } from '@testing-library/react-native';

import { attachGoogleStandIn, buildGoogleEvent } from '../support/attachGoogleStandIn';
import { buildExternalEvent } from '../support/createFakeCalendarSource';
import { createTestPlatform } from '../support/createTestPlatform';
import { pressButton, setSwitch } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function connectGoogle() {
    const platform = createTestPlatform();
    attachGoogleStandIn(platform).primaryCalendar.saveEvent(buildGoogleEvent({ summary: 'Budget meeting' }));
    await renderApp({ platform, path: '/settings' });
    await pressButton('Connect');
    await screen.findByText('google-user@example.com');
    return platform;
}

async function openEventDay() {
    await pressButton('Back');
    await pressButton(/^Thursday 14 January/);
}

it('lists a Google event once on its Day page', async () => {
    await connectGoogle();

    await openEventDay();

    expect(await screen.findAllByRole('button', { name: /Budget meeting/ })).toHaveLength(1);
});

it('lists it once when it also arrives through the device', async () => {
    const platform = await connectGoogle();
    platform.deviceCalendarSource.state.events = [
        buildExternalEvent({ title: 'Budget meeting' }),
        buildExternalEvent({ externalId: '2', title: 'Device only' })
    ];
    await setSwitch('Device calendars', true);

    await openEventDay();
    await screen.findByRole('button', { name: /Device only/ });

    expect(screen.getAllByRole('button', { name: /Budget meeting/ })).toHaveLength(1);
});
