import fc from 'fast-check';

import { addDays, countDaysBetween, getWeekday, getWeekNumber, listDays } from '@/domain/dates/days';
import { addMonths, countMonthsBetween, getMonthGridRange } from '@/domain/dates/months';

const SEEDED = { seed: 2027 };
const offsets = fc.integer({ min: -20_000, max: 20_000 });

describe('day arithmetic', () => {
    it('counts the days that were added', () => {
        fc.assert(
            fc.property(offsets, offsets, (startOffset, dayCount) => {
                const day = addDays('2027-01-14', startOffset);
                expect(countDaysBetween(day, addDays(day, dayCount))).toBe(dayCount);
            }),
            SEEDED
        );
    });

    it('counts the months that were added', () => {
        fc.assert(
            fc.property(fc.integer({ min: -1200, max: 1200 }), (monthCount) => {
                expect(countMonthsBetween('2000-01', addMonths('2000-01', monthCount))).toBe(monthCount);
            }),
            SEEDED
        );
    });

    it('includes 29 February in a leap year', () => {
        expect(listDays({ firstDay: '2028-02-28', lastDay: '2028-03-01' })).toEqual([
            '2028-02-28',
            '2028-02-29',
            '2028-03-01'
        ]);
    });

    it('numbers Sunday as weekday 7', () => {
        expect(getWeekday('2027-01-03')).toBe(7);
    });
});

describe('getMonthGridRange', () => {
    it.each([
        ['2027-01', 1, '2026-12-28', '2027-01-31'],
        ['2027-01', 7, '2026-12-27', '2027-02-06'],
        ['2027-01', 6, '2026-12-26', '2027-02-05'],
        ['2027-02', 1, '2027-02-01', '2027-02-28']
    ])('covers %s with weeks that start on weekday %i', (month, weekStart, firstDay, lastDay) => {
        expect(getMonthGridRange(month, weekStart)).toEqual({ firstDay, lastDay });
    });
});

describe('getWeekNumber', () => {
    it('takes the number of a row that starts on Sunday from its Thursday', () => {
        expect(getWeekNumber('2027-01-03')).toBe(1);
    });

    it('puts 1 January 2027 in week 53 of 2026', () => {
        expect(getWeekNumber('2026-12-28')).toBe(53);
    });

    it('starts week 1 of 2027 on 4 January', () => {
        expect(getWeekNumber('2027-01-04')).toBe(1);
    });
});
