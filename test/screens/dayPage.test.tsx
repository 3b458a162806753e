import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Time } from '@/schemas/fields';

import { buildTask } from '../support/builders';
import { enterText, pressButton, pressControl, swipePager } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

const DAY_PATH = '/day/2027-01-14';
const fridayTask = buildTask({ title: 'Pack', day: '2027-01-15' });

afterEach(() => jest.spyOn(console, 'error').mockRestore());

describe('the Day page', () => {
    it('shows the next day on a swipe', async () => {
        await renderApp({ path: DAY_PATH, records: { task: [fridayTask] } });

        await swipePager(1);

        expect(await screen.findByRole('checkbox', { name: 'Pack' })).toBeOnTheScreen();
    });

    it('shows a day chosen in the week strip', async () => {
        await renderApp({ path: DAY_PATH, records: { task: [fridayTask] } });

        await pressButton('Friday 15 January');

        expect(await screen.findByRole('checkbox', { name: 'Pack' })).toBeOnTheScreen();
    });

    it('keeps the page text after a restart', async () => {
        const { platform } = await renderApp({ path: `${DAY_PATH}?segment=page` });
        await enterText('Page text', 'Route for Saturday');

        await restartApp(platform, `${DAY_PATH}?segment=page`);

        expect(await screen.findByDisplayValue('Route for Saturday')).toBeOnTheScreen();
    });

    it('explains a link to a day that does not exist', async () => {
        await renderApp({ path: '/day/2027-02-30' });

        expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
    });

    it('adds a task that was typed but not submitted when the user goes back', async () => {
        await renderApp({ path: '/day/2027-01-15' });
        await enterText('Add a task', 'Buy milk');

        await pressButton('Back');

        expect(await screen.findByRole('button', { name: 'Friday 15 January, 1 task to do' })).toBeOnTheScreen();
    });
});

describe('the diary on the Day page', () => {
    it('saves by itself after a pause', async () => {
        await renderApp({ path: DAY_PATH });

        await enterText('Diary entry', 'Cold, bright morning.');

        expect(await screen.findByText('Saved')).toBeOnTheScreen();
    });

    it('keeps the mood after a restart', async () => {
        const { platform } = await renderApp({ path: DAY_PATH });
        await pressControl('radio', 'Good');

        await restartApp(platform, DAY_PATH);

        expect(await screen.findByRole('radio', { name: 'Good' })).toBeChecked();
    });

    it('stays on its day after travel', async () => {
        const { platform } = await renderApp({
            path: '/day/2027-01-01',
            currentDate: '2027-01-01',
            timeZone: 'Pacific/Auckland'
        });
        await enterText('Diary entry', 'First sunrise');
        platform.clock.setClock({ timeZone: 'Europe/London' });

        await restartApp(platform, '/day/2027-01-01');

        expect(await screen.findByDisplayValue('First sunrise')).toBeOnTheScreen();
    });

    it('refuses text over 200,000 characters', async () => {
        await renderApp({ path: DAY_PATH });

        await enterText('Diary entry', 'x'.repeat(200_001));

        expect(await screen.findByText('Use at most 200,000 characters.')).toBeOnTheScreen();
    });

    it('saves on request after a failed save', async () => {
        jest.spyOn(console, 'error').mockImplementation();
        const { platform } = await renderApp({ path: DAY_PATH });
        const executeScript = jest
            .spyOn(platform.sqlConnection, 'executeScript')
            .mockRejectedValue(new Error('SQLITE_FULL'));
        await enterText('Diary entry', 'Cold, bright morning.');
        await screen.findByText('Not saved yet');
        executeScript.mockRestore();

        await pressButton('Try again');

        expect(await screen.findByText('Saved')).toBeOnTheScreen();
    });
});

describe('the Day page beside the calendar', () => {
    async function writeDiaryAndPassMidnight(writingTime: Time) {
        const { platform } = await renderApp({ windowSize: { width: 1180, height: 820 }, currentTime: writingTime });
        await enterText('Diary entry', 'A long day');
        await screen.findByText('Saved');
        const diaryInput = screen.getByLabelText('Diary entry');
        platform.clock.setClock({ currentDate: '2027-01-15', currentTime: '00:00' });
        await act(async () => platform.lifecycle.setForeground(true));
        await screen.findByRole('button', { name: 'Friday 15 January, Today' });
        return diaryInput;
    }

    it('keeps its day when midnight passes during writing', async () => {
        await writeDiaryAndPassMidnight('23:59');

        expect(screen.getByRole('heading', { name: 'Thursday 14 January' })).toBeOnTheScreen();
    });

    it('keeps the input mounted when midnight passes during writing', async () => {
        const diaryInput = await writeDiaryAndPassMidnight('23:59');

        expect(diaryInput).toBeOnTheScreen();
    });

    it('follows midnight when the writing has ended', async () => {
        await writeDiaryAndPassMidnight('21:00');

        expect(screen.getByRole('heading', { name: 'Friday 15 January' })).toBeOnTheScreen();
    });

    it('keeps its page open when the tablet is turned upright', async () => {
        await renderApp({ windowSize: { width: 1180, height: 820 } });
        await pressControl('radio', 'Page');
        await enterText('Page text', 'Route for Saturday');

        await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), width: 820, height: 1180 } }));

        await screen.findByRole('button', { name: 'Back' });
        expect(await screen.findByDisplayValue('Route for Saturday')).toBeOnTheScreen();
    });
});
