import { parseQuickAddLine } from '@/domain/calendar/parseQuickAddLine';
import { formatQuickAddRule, resolveQuickAddTiming } from '@/domain/calendar/resolveQuickAddTiming';

const options = { today: '2027-01-14', isMonthFirst: false };

describe('parseQuickAddLine', () => {
    it.each([
        ['Dentist tomorrow 3pm', { title: 'Dentist', startDay: '2027-01-15', startTime: '15:00' }],
        ['Trip 4-7 March', { title: 'Trip', startDay: '2027-03-04', endDay: '2027-03-07' }],
        ['Pay rent on Friday', { title: 'Pay rent', startDay: '2027-01-15' }],
        ['Film night Friday', { title: 'Film night', startDay: '2027-01-15' }],
        ['Workshop 9:30-11am', { title: 'Workshop', startTime: '09:30', endTime: '11:00' }],
        ['Call at 3', { title: 'Call', startTime: '15:00' }],
        ['Flight 05:40', { title: 'Flight', startTime: '05:40' }],
        ['Lunch at noon', { title: 'Lunch', startTime: '12:00' }],
        ['Tomorrow swim at 7am', { title: 'swim', startDay: '2027-01-15', startTime: '07:00' }],
        ['Renew passport in 2 weeks', { title: 'Renew passport', startDay: '2027-01-28' }],
        ['Party 2 January', { title: 'Party', startDay: '2028-01-02' }],
        ['Exam 3/4', { title: 'Exam', startDay: '2027-04-03' }],
        ['Football sat 10am', { title: 'Football', startDay: '2027-01-16', startTime: '10:00' }],
        ['Buy sun cream tomorrow', { title: 'Buy sun cream', startDay: '2027-01-15' }]
    ])('reads "%s"', (line, expected) => {
        const { title, timing } = parseQuickAddLine(line, options);

        expect({ title, ...timing }).toEqual(expected);
    });

    it.each([
        'Buy sun cream',
        'Morning run',
        'Ski weekend',
        'March for science',
        'Sat nav update',
        'Study for 2 hours',
        'Read pages 10-12',
        'Buy 2 m of rope',
        'Review tomorrow’s agenda',
        'Budget 2027',
        'Do it now',
        'Release 2.10',
        'Look at 3 flats'
    ])('leaves "%s" alone', (line) => {
        expect(parseQuickAddLine(line, options)).toEqual({ title: line, timing: {}, spans: [] });
    });

    it('reads the month first in a month-first region', () => {
        expect(parseQuickAddLine('Exam 3/4', { ...options, isMonthFirst: true }).timing.startDay).toBe('2027-03-04');
    });
});

describe('resolveQuickAddTiming', () => {
    it('puts a time without a day on the default day, for one hour', () => {
        expect(resolveQuickAddTiming({ startTime: '15:00' }, {}, '2027-02-01')).toEqual({
            allDay: false,
            startDay: '2027-02-01',
            startTime: '15:00',
            endDay: '2027-02-01',
            endTime: '16:00'
        });
    });

    it('ends an overnight range on the next day', () => {
        expect(resolveQuickAddTiming({ startTime: '22:00', endTime: '02:00' }, {}, '2027-02-01').endDay).toBe(
            '2027-02-02'
        );
    });

    it('keeps the length of a trip when its day is corrected', () => {
        const timing = resolveQuickAddTiming(
            { startDay: '2027-03-04', endDay: '2027-03-07' },
            { day: '2027-03-11' },
            '2027-01-14'
        );

        expect(timing.endDay).toBe('2027-03-14');
    });
});

describe('a line that repeats', () => {
    it.each([
        ['Choir every Tuesday 7pm', 'Choir', '2027-01-19', 'FREQ=WEEKLY'],
        ['Choir at 7 every Thursday', 'Choir', '2027-01-14', 'FREQ=WEEKLY'],
        ['Every other Monday bins', 'bins', '2027-01-18', 'FREQ=WEEKLY;INTERVAL=2'],
        ['Gym every Mon, Wed and Fri', 'Gym', '2027-01-15', 'FREQ=WEEKLY;BYDAY=MO,WE,FR'],
        ['School run every weekday 8:15', 'School run', '2027-01-14', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
        ['Water plants every 3 days', 'Water plants', '2027-01-14', 'FREQ=DAILY;INTERVAL=3'],
        ['Rent 1 Feb every month', 'Rent', '2027-02-01', 'FREQ=MONTHLY'],
        ['Swim every Saturday from 1 March', 'Swim', '2027-03-06', 'FREQ=WEEKLY'],
        ['Tablets every day until 20 Jan', 'Tablets', '2027-01-14', 'FREQ=DAILY;UNTIL=20270120'],
        ['Camp every day 4-7 March', 'Camp', '2027-03-04', 'FREQ=DAILY;UNTIL=20270307']
    ])('reads "%s"', (line, ...expectedValues) => {
        const { title, timing, repeat } = parseQuickAddLine(line, options);
        const { startDay } = resolveQuickAddTiming(timing, {}, options.today);

        const rule = repeat && formatQuickAddRule(repeat, { startDay, allDay: true, timeZone: 'UTC' });

        expect([title, startDay, rule]).toEqual(expectedValues);
    });

    it.each(['Check every window', 'Weekly review', 'Photograph every sunset'])('leaves "%s" as text', (line) => {
        expect(parseQuickAddLine(line, options)).toEqual({ title: line, timing: {}, spans: [] });
    });
});
