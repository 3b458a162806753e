import { screen } from '@testing-library/react-native';

import { enterText, pickValue, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

async function saveReminderDueBeforeStart() {
    const { platform } = await renderApp({ path: '/reminders/new', currentDate: '2027-01-14' });
    await enterText('Title', 'Renew passport');
    await pickValue('Due date', { day: '2027-01-13' });
    await pressButton('Save');
    return platform;
}

it('shows an error for a due date before the start date', async () => {
    await saveReminderDueBeforeStart();

    expect(await screen.findByText('The due date cannot be before the start date.')).toBeOnTheScreen();
});

it('does not save a reminder that is due before its start date', async () => {
    const platform = await saveReminderDueBeforeStart();

    await restartApp(platform, '/reminders');

    expect(await screen.findByText('Nothing to remember')).toBeOnTheScreen();
});
