import { screen } from '@testing-library/react-native';

import { enterText, pickValue, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

it('blocks saving a due date before the start date, with an error', async () => {
    const { platform } = await renderApp({ path: '/reminders/new', currentDate: '2027-01-14' });
    await enterText('Title', 'Renew passport');
    await pickValue('Due date', { day: '2027-01-13' });

    await pressButton('Save');

    expect(await screen.findByText('The due date cannot be before the start date.')).toBeOnTheScreen();
    await restartApp(platform, '/reminders');
    expect(await screen.findByText('Nothing to remember')).toBeOnTheScreen();
});
