import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../support/interactions';
import { buildDiaryEntry } from '../support/logBuilders';
import { renderApp, restartApp } from '../support/renderApp';

it('shows text from the editor in the timeline without a save', async () => {
    await renderApp({ path: '/diary' });

    await pressButton('Start writing');
    await enterText('Diary entry', 'First snow');
    await pressButton('Back');

    expect(await screen.findByText('First snow')).toBeOnTheScreen();
});

it('keeps the date of an entry after travel', async () => {
    const { platform } = await renderApp({ path: '/log', currentDate: '2027-01-01', timeZone: 'Pacific/Auckland' });
    await pressControl('radio', 'Great');

    platform.clock.setClock({ currentDate: '2027-01-05', timeZone: 'Europe/London' });
    await restartApp(platform, '/diary?segment=moods');
    await pressButton('January 2027, 1 day with a mood');

    expect(await screen.findByLabelText('Friday 1 January, Great')).toBeOnTheScreen();
});

it('recalls the same date of an earlier year', async () => {
    const diaryEntry = [
        buildDiaryEntry('2025-01-14', { text: 'Moved in' }),
        buildDiaryEntry('2026-01-15', { text: 'Rain' })
    ];

    await renderApp({ path: '/diary/2027-01-14', records: { diaryEntry } });

    expect(await screen.findByRole('button', { name: '2 years ago' })).toHaveTextContent(/Moved in/);
});
