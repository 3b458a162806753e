import fc from 'fast-check';

import { convertEpochToLocal, convertLocalToInstant } from '@/domain/dates/timeZones';
import { getEventPosition } from '@/domain/events/getEventPosition';

const timeZones = [
    'America/New_York',
    'America/Santiago',
    'Europe/London',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Africa/Casablanca',
    'Pacific/Kiritimati'
];

describe('time zone conversion', () => {
    it('agrees with Intl at any instant', () => {
        const instants = fc.date({ min: new Date('1990-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
        fc.assert(
            fc.property(instants, fc.constantFrom(...timeZones), (date, timeZone) => {
                const { day, time } = convertEpochToLocal(date.getTime(), timeZone);
                expect(`${day} ${time}`).toBe(date.toLocaleString('sv-SE', { timeZone }).slice(0, 16));
            }),
            { seed: 2027, numRuns: 1000 }
        );
    });

    it('moves a skipped wall time forward', () => {
        expect(convertLocalToInstant({ day: '2027-03-14', time: '02:30' }, 'America/New_York')).toBe(
            '2027-03-14T07:30:00.000Z'
        );
    });

    it('takes the first of two equal wall times', () => {
        expect(convertLocalToInstant({ day: '2027-11-07', time: '01:30' }, 'America/New_York')).toBe(
            '2027-11-07T05:30:00.000Z'
        );
    });
});

describe('getEventPosition', () => {
    it.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps an all-day event on its day in %s', (timeZone) => {
        const position = getEventPosition({ allDay: true, start: '2027-01-01', end: '2027-01-02' }, timeZone);

        expect(position).toMatchObject({ firstDay: '2027-01-01', lastDay: '2027-01-01' });
    });

    it('does not extend an event that ends at midnight into the next day', () => {
        const position = getEventPosition(
            { allDay: false, start: '2027-03-10T20:00:00.000Z', end: '2027-03-11T00:00:00.000Z' },
            'Europe/London'
        );

        expect(position).toMatchObject({ lastDay: '2027-03-10', endMinute: 1440 });
    });

    it('puts an event of no duration at midnight on the day that begins', () => {
        const position = getEventPosition(
            { allDay: false, start: '2027-03-11T00:00:00.000Z', end: '2027-03-11T00:00:00.000Z' },
            'Europe/London'
        );

        expect(position).toMatchObject({ firstDay: '2027-03-11', lastDay: '2027-03-11' });
    });

    it("puts a timed event on the viewer's day", () => {
        const position = getEventPosition(
            { allDay: false, start: '2027-01-01T02:00:00.000Z', end: '2027-01-01T03:00:00.000Z' },
            'America/Los_Angeles'
        );

        expect(position).toMatchObject({ firstDay: '2026-12-31', startMinute: 1080 });
    });
});
