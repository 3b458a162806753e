import { screen } from '@testing-library/react-native';

import { pickValue, pressButton } from '../support/interactions';
import { buildLogEntry } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
    const previousNight = buildLogEntry('sleep', { day: '2027-01-13', bedTime: '01:00', time: '06:00' });
    await renderApp({ path: '/log', records: { logEntry: [previousNight] } });
    await pressButton(/^Sleep/);
    await pickValue('Fell asleep', { time: '23:00' });
    await pickValue('Woke up', { time: '07:00' });
});

it('shows 8 hours in the form for 23:00 to 07:00', async () => {
    expect(await screen.findByText('8 h')).toBeOnTheScreen();
});

it('shows 8 hours on the card after saving', async () => {
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: '8 h' })).toBeOnTheScreen();
});
