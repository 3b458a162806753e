import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { getDefaultCategoryId } from '@/domain/settings/defaultCategories';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';

import { buildEvent, buildTask } from '../support/builders';
import {
    enterText,
    pickValue,
    pressButton,
    pressControl,
    pressDrawerControl,
    swipePager
} from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

const newYearsDay = buildEvent({ title: 'New Year', allDay: true, start: '2027-01-01', end: '2027-01-02' });

describe('the month grid', () => {
    it("summarises a day's events, undone tasks and diary", async () => {
        await renderApp({
            records: {
                event: [buildEvent()],
                task: [buildTask(), buildTask({ done: true })],
                diaryEntry: [{ ...buildEmptyDiaryEntry('2027-01-14'), mood: 4 }]
            }
        });

        expect(
            await screen.findByLabelText('Thursday 14 January, Today, 1 event, 1 task to do, Diary')
        ).toBeOnTheScreen();
    });

    it('counts the events that do not fit', async () => {
        await renderApp({ records: { event: Array.from({ length: 30 }, () => buildEvent()) } });

        expect(await screen.findByText('+27')).toBeOnTheScreen();
    });

    it('starts on the chosen weekday', async () => {
        await renderApp({ settings: { weekStart: 7 } });

        expect(screen.getAllByLabelText(/\d+ (December|January)/)[0]).toHaveAccessibleName('Sun 27 December 2026');
    });

    it('changes the month on a swipe', async () => {
        await renderApp();

        await swipePager(1);

        expect(await screen.findByLabelText('February 2027')).toBeOnTheScreen();
    });

    it('keeps paging beyond the pages that it started with', async () => {
        await renderApp();

        await swipePager(24);
        await swipePager(1);

        expect(await screen.findByLabelText('February 2029')).toBeOnTheScreen();
    });

    it('jumps to a month from the picker', async () => {
        await renderApp();

        await pressButton('January 2027');
        await pressButton('Next year');
        await pressButton('February 2028');

        expect(await screen.findByLabelText('Tue 29 February 2028')).toBeOnTheScreen();
    });

    it('returns to today', async () => {
        await renderApp();
        await swipePager(3);

        await pressButton('Go to today');

        expect(await screen.findByLabelText('January 2027')).toBeOnTheScreen();
    });

    it('follows midnight into the next month', async () => {
        const { platform } = await renderApp({ currentDate: '2027-01-31' });

        platform.clock.setClock({ currentDate: '2027-02-01', currentTime: '00:01' });
        platform.lifecycle.setForeground(true);

        expect(await screen.findByLabelText('Monday 1 February, Today')).toBeOnTheScreen();
    });

    it('moves a timed event when the time zone changes', async () => {
        const { platform } = await renderApp({ records: { event: [buildEvent()] } });

        platform.clock.setClock({ timeZone: 'Pacific/Kiritimati' });
        platform.lifecycle.setForeground(true);

        expect(await screen.findByLabelText('Friday 15 January, 1 event')).toBeOnTheScreen();
    });

    it('hides a category from the drawer', async () => {
        await renderApp({
            records: { event: [buildEvent({ title: 'Stand-up', categoryId: getDefaultCategoryId('event', 'work') })] }
        });
        await screen.findByText('Stand-up');

        await pressDrawerControl('Work');

        await waitFor(() => expect(screen.queryByText('Stand-up', { includeHiddenElements: true })).toBeNull());
    });
});

describe('an all-day event west of UTC', () => {
    const options = { timeZone: 'America/Los_Angeles', currentDate: '2026-12-31', records: { event: [newYearsDay] } };

    it('marks its own day only in the month', async () => {
        await renderApp(options);

        expect(await screen.findByLabelText(/1 event/)).toHaveAccessibleName('Fri 1 January 2027, 1 event');
    });

    it('is listed under its own day only in the agenda', async () => {
        await renderApp({ ...options, settings: { calendarMode: 'agenda' } });

        expect(await screen.findByText(/^\w+ \d+ (December|January)/)).toHaveTextContent('Fri 1 January 2027');
    });
});

describe('calendar views', () => {
    it('remembers the view after a restart', async () => {
        const { platform } = await renderApp();
        await pressButton('View: Month');
        await pressControl('radio', 'Week');

        await restartApp(platform);

        expect(screen.getByLabelText('View: Week')).toBeOnTheScreen();
    });

    it.each(['week', 'day'] as const)('opens an event from the %s timeline', async (calendarMode) => {
        await renderApp({
            settings: { calendarMode },
            records: { event: [buildEvent({ notes: 'Bring the slides' })] }
        });

        await pressButton('Design review, 10:00 – 11:00');

        expect(await screen.findByText('Bring the slides')).toBeOnTheScreen();
    });

    it('starts a new event at the pressed hour', async () => {
        await renderApp({ settings: { calendarMode: 'week' } });
        const column = screen.getByLabelText('Add an event on Friday 15 January');

        await fireEventAsync(column, 'pressIn', { nativeEvent: { locationY: 14.5 * 56 } });
        await fireEventAsync.press(column);

        expect(await screen.findByLabelText('Start time')).toHaveTextContent('14:00');
    });

    it('opens a month from the year', async () => {
        await renderApp({ settings: { calendarMode: 'year' } });

        await pressButton('June 2027');

        expect(await screen.findByLabelText('Tuesday 15 June')).toBeOnTheScreen();
    });
});

describe('Quick add', () => {
    async function typeLine(line: string) {
        await renderApp({ settings: { calendarMode: 'agenda' } });
        await pressButton('Quick add');
        await enterText('Title', line);
    }

    it('adds an event at the typed time', async () => {
        await typeLine('Dentist tomorrow 3pm');

        await pressButton('Add event');

        expect(await screen.findByRole('button', { name: /Dentist/ })).toHaveTextContent('15:0016:00Dentist');
    });

    it('uses a day that was corrected on its chip', async () => {
        await typeLine('Dentist tomorrow 3pm');

        await pickValue('Date', { day: '2027-01-20' });
        await pressButton('Add event');

        expect(await screen.findByText('Wednesday 20 January')).toBeOnTheScreen();
    });

    it('keeps the whole line as the title on request', async () => {
        await typeLine('Watch Friday Night Lights');

        await pressButton('Keep as text');
        await pressButton('Add event');

        expect(await screen.findByText('Watch Friday Night Lights')).toBeOnTheScreen();
    });

    it('adds a task on the typed day', async () => {
        await typeLine('Pay rent on Monday');

        await pressControl('radio', 'Task');
        await pressButton('Add task');
        await pressControl('tab', 'Tasks');

        expect(await screen.findByLabelText('Monday')).toHaveTextContent(/Pay rent/);
    });

    it('asks for a title when the line has none', async () => {
        await typeLine('tomorrow');

        await pressButton('Add event');

        expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    });

    it('carries a range of days into the editor', async () => {
        await typeLine('Trip 4-7 March');

        await pressButton('More options');

        expect(await screen.findByLabelText('End date')).toHaveTextContent('Sun 7 Mar');
    });

    it('adds a series for a line with a repeat phrase', async () => {
        await renderApp();
        await pressButton('Quick add');
        await enterText('Title', 'Choir every Tuesday 7pm');

        await pressButton('Add event');

        expect(await screen.findByRole('button', { name: 'Tuesday 26 January, 1 event' })).toBeOnTheScreen();
    });
});
