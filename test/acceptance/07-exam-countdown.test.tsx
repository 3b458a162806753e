import { screen } from '@testing-library/react-native';

import { enterText, pickValue, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('reads "12 days" for an exam added 12 days from today', async () => {
    await renderApp({ currentDate: '2027-01-14', path: '/school' });

    await pressControl('radio', 'Exams');
    await pressButton('New exam');
    await enterText('Title', 'Winter finals');
    await pickValue('Date', { day: '2027-01-26' });
    await pressButton('Save');

    expect(await screen.findByText('12 days')).toBeOnTheScreen();
});
