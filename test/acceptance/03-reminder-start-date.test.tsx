import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createEventKitPlatform } from '../support/createEventKitPlatform';
import { createTestPlatform } from '../support/createTestPlatform';
import { enterText, pickValue, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

/** On 14 January, creates a reminder that starts on the 15th and is due on the 17th. */
async function createReminderStartingTomorrow() {
    const platform = Platform.OS === 'ios' ? createEventKitPlatform() : createTestPlatform();
    await renderApp({ platform, path: '/reminders' });
    await pressButton('New reminder');
    await enterText('Title', 'Renew passport');
    await pickValue('Start date', { day: '2027-01-15' });
    await pickValue('Due date', { day: '2027-01-17' });
    await pressButton('Save');
    await screen.findByText('Saved. It shows from Fri 15 Jan');
    return platform;
}

it("does not show the reminder in today's list", async () => {
    const platform = await createReminderStartingTomorrow();

    await restartApp(platform, '/reminders');

    await screen.findByText('Nothing to remember');
    expect(screen.queryByText('Renew passport')).toBeNull();
});

it("shows the reminder on tomorrow's Day page", async () => {
    const platform = await createReminderStartingTomorrow();

    await restartApp(platform, '/day/2027-01-15');

    expect(await screen.findByText('Renew passport')).toBeOnTheScreen();
});

it('shows the reminder in the list once tomorrow has come', async () => {
    const platform = await createReminderStartingTomorrow();

    platform.clock.setClock({ currentDate: '2027-01-15' });
    await restartApp(platform, '/reminders');

    expect(await screen.findByText('Renew passport')).toBeOnTheScreen();
});
