import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { LocalEvent } from '@/schemas/events/event';

import { buildIcsFile } from '../support/buildIcsFile';
import { buildEvent } from '../support/builders';
import { enterText, pickValue, pressButton, pressControl, setSwitch } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const settings = { calendarMode: 'agenda' } as const;
const SECOND_START = '2027-01-21T10:00:00.000Z';

function openEvent(fields: Partial<LocalEvent> = {}, query = '') {
    const event = buildEvent({ title: 'Gym', ...fields });
    return renderApp({ path: `/events/${event.id}${query}`, settings, records: { event: [event] } });
}

function findCards(title: RegExp) {
    return screen.findAllByRole('button', { name: title });
}

describe('a new event', () => {
    beforeEach(async () => {
        await renderApp({ path: '/events/new', settings });
        await enterText('Title', 'Gym');
    });

    it('is saved with its category and location', async () => {
        await pressControl('checkbox', 'Health');
        await enterText('Location', 'Hall 2');
        await pressButton('Save');

        expect((await findCards(/Gym/))[0]).toHaveTextContent('10:0011:00GymHall 2Health');
    });

    it('is refused when it ends before it starts', async () => {
        await pickValue('End time', { time: '09:00' });
        await pressButton('Save');

        expect(await screen.findByText('The end cannot be before the start.')).toBeOnTheScreen();
    });

    it('is refused when it repeats and lasts more than a year', async () => {
        await pickValue('End date', { day: '2030-01-14' });
        await pressButton(/^Repeat/);
        await pressControl('radio', 'Every day');
        await pressButton('Save');

        expect(await screen.findByText(/^A repeating event can last up to a year/)).toBeOnTheScreen();
    });

    it('keeps its length when the start moves', async () => {
        await pickValue('Start time', { time: '14:30' });

        expect(screen.getByLabelText('End time')).toHaveTextContent('15:30');
    });

    it('covers its last day when it is all-day', async () => {
        await setSwitch('All day', true);
        await pickValue('End date', { day: '2027-01-16' });
        await pressButton('Save');

        expect(await findCards(/Gym/)).toHaveLength(3);
    });

    it('repeats by a custom rule', async () => {
        await pressButton(/^Repeat/);
        await pressControl('radio', 'Custom…');
        await pressButton('Increase interval');
        await pressControl('checkbox', 'Monday');
        await pressControl('radio', 'Set number');
        await pressButton('Done');

        expect(await screen.findByText('Every 2 weeks on Mon, Thu, 10 times')).toBeOnTheScreen();
    });
});

describe('an event', () => {
    it('shows an edit in its detail', async () => {
        await openEvent();

        await pressButton('Edit event');
        await enterText('Notes', 'Bring a towel');
        await pressButton('Save');

        expect(await screen.findByText('Bring a towel')).toBeOnTheScreen();
    });

    it('returns on Undo after it is deleted', async () => {
        await openEvent();

        await pressButton('Delete event');
        await pressButton('Undo');

        expect(await findCards(/Gym/)).toHaveLength(1);
    });

    it('is duplicated', async () => {
        await openEvent();

        await pressButton('Duplicate');
        await pressButton('Save');
        await pressButton('Back');

        expect(await findCards(/Gym/)).toHaveLength(2);
    });

    it('is shared as text', async () => {
        const { platform } = await openEvent({ location: 'Hall 2' });

        await pressButton('Share as text');

        expect(platform.documentExchange.sharedTexts).toEqual(['Gym\nThursday 14 January, 10:00 – 11:00\nHall 2']);
    });
});

describe('the second of three weekly events', () => {
    beforeEach(() => openEvent({ repeatRule: 'FREQ=WEEKLY;COUNT=3' }, `?start=${SECOND_START}`));

    it('is renamed with the following one', async () => {
        await pressButton('Edit event');
        await enterText('Title', 'Swim');
        await pressButton('Save');
        await pressButton('This and following events');

        expect(await findCards(/Swim/)).toHaveLength(2);
    });

    it('is deleted alone', async () => {
        await pressButton('Delete event');
        await pressButton('This event');
        await screen.findByText('Event deleted');

        expect(await findCards(/Gym/)).toHaveLength(2);
        expect(screen.queryByText('Thursday 21 January')).toBeNull();
    });
});

describe('.ics files', () => {
    async function chooseFile(text: string) {
        const { platform } = await renderApp({ path: '/settings/import-events', settings });
        platform.documentExchange.setPickedFile('calendar.ics', Buffer.from(text));
        await pressButton('Choose a file');
    }

    it('imports events into the chosen category', async () => {
        await chooseFile(buildIcsFile(['UID:a', 'SUMMARY:Lecture', 'DTSTART:20270115T100000Z']));

        await pressControl('checkbox', 'School');
        await pressButton('Import 1 event');
        await pressButton('Done');

        expect((await findCards(/Lecture/))[0]).toHaveTextContent(/School/);
    });

    it('lists a skipped event with its reason', async () => {
        await chooseFile(buildIcsFile(['UID:a', 'SUMMARY:Tick', 'DTSTART:20270115T100000Z', 'RRULE:FREQ=SECONDLY']));

        expect(await screen.findByText('It repeats more than 24 times a day.')).toBeOnTheScreen();
    });

    it('explains a file that is not a calendar', async () => {
        await chooseFile('Shopping list');

        expect(await screen.findByText(/That is not a calendar file/)).toBeOnTheScreen();
    });

    it('exports the events', async () => {
        const { platform } = await renderApp({ path: '/settings', records: { event: [buildEvent({ title: 'Gym' })] } });

        await pressButton(/Export events/);

        expect(platform.documentExchange.exportedFiles[0]?.content.toString()).toContain('SUMMARY:Gym');
    });
});

describe('the links of an event', () => {
    beforeEach(async () => {
        const event = buildEvent({ location: 'Elm Road 4 & 5', notes: 'Agenda at https://example.com/agenda.' });
        await renderApp({ path: `/events/${event.id}`, records: { event: [event] } });
    });

    it('opens the location in the maps app', async () => {
        const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

        await pressButton('Elm Road 4 & 5');

        expect(openUrl).toHaveBeenLastCalledWith(
            Platform.select({ ios: 'maps:?q=Elm%20Road%204%20%26%205', android: 'geo:0,0?q=Elm%20Road%204%20%26%205' })
        );
    });

    it('opens a web address in the notes', async () => {
        const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

        await pressControl('link', 'https://example.com/agenda');

        expect(openUrl).toHaveBeenLastCalledWith('https://example.com/agenda');
    });
});
