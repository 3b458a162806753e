import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function submitReading(systolic: string, diastolic: string) {
    await enterText('Systolic', systolic);
    await enterText('Diastolic', diastolic);
    await pressButton('Save');
}

beforeEach(async () => {
    await renderApp({ path: '/log' });
    await pressButton(/^Blood pressure/);
});

it('rejects 80 over 120', async () => {
    await submitReading('80', '120');

    expect(await screen.findByRole('alert')).toHaveTextContent('Systolic must be higher than diastolic.');
});

it('saves 120 over 80', async () => {
    await submitReading('120', '80');

    expect(await screen.findByRole('button', { name: '120/80' })).toBeOnTheScreen();
});
