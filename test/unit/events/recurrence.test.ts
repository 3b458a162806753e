import fc from 'fast-check';

import { DAY_MS } from '@/constants/time';
import { getMonthRange, getYearRange } from '@/domain/dates/months';
import { describeRule } from '@/domain/events/recurrence/describeRule';
import { expandRule, findRuleProblem } from '@/domain/events/recurrence/expandRule';
import { expandEvent } from '@/domain/events/recurrence/occurrences';
import { buildPattern, formatPattern, listMonthlyModes, reanchorRule } from '@/domain/events/recurrence/repeatPattern';
import type { LocalEvent } from '@/schemas/events/event';
import { listEventOccurrences } from '@/services/events/eventOccurrences';

import { buildEvent } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

const anchor = { allDay: false, timeZone: 'America/New_York', startDay: '2027-01-14' };

function listStarts(start: string, fields: Partial<LocalEvent>): string[] {
    return expandEvent(buildEvent({ start, end: start, ...fields }), getYearRange(2027), 'UTC').map(({ details }) =>
        details.start.slice(0, 16)
    );
}

describe('expandEvent', () => {
    it('keeps the wall time across a daylight saving change', () => {
        const starts = listStarts('2027-03-08T14:00:00.000Z', {
            timeZone: 'America/New_York',
            repeatRule: 'FREQ=WEEKLY;COUNT=2'
        });

        expect(starts).toEqual(['2027-03-08T14:00', '2027-03-15T13:00']);
    });

    it.each(['0001', '1604'])('expands a birthday whose unknown year is written as %s', (year) => {
        const starts = listStarts(`${year}-03-10`, { allDay: true, end: `${year}-03-11`, repeatRule: 'FREQ=YEARLY' });

        expect(starts).toEqual(['2027-03-10']);
    });

    it('keeps an occurrence whose wall time is skipped', () => {
        const starts = listStarts('2027-03-13T07:30:00.000Z', {
            timeZone: 'America/New_York',
            repeatRule: 'FREQ=DAILY;COUNT=3'
        });

        expect(starts).toEqual(['2027-03-13T07:30', '2027-03-14T07:30', '2027-03-15T06:30']);
    });

    it("takes weekdays from the event's own zone", () => {
        const starts = listStarts('2027-01-10T20:00:00.000Z', {
            timeZone: 'Pacific/Auckland',
            repeatRule: 'FREQ=WEEKLY;BYDAY=MO,TU;COUNT=2'
        });

        expect(starts).toEqual(['2027-01-10T20:00', '2027-01-11T20:00']);
    });

    it('skips months that lack the 31st', () => {
        expect(listStarts('2027-01-31T10:00:00.000Z', { timeZone: 'UTC', repeatRule: 'FREQ=MONTHLY;COUNT=2' })).toEqual(
            ['2027-01-31T10:00', '2027-03-31T10:00']
        );
    });

    it('repeats on the last day of each month', () => {
        expect(listStarts('2027-01-31T10:00:00.000Z', { repeatRule: 'FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=2' })).toEqual([
            '2027-01-31T10:00',
            '2027-02-28T10:00'
        ]);
    });

    it('includes an evening occurrence on the last day of a series', () => {
        const repeatRule = formatPattern(
            buildPattern(anchor.startDay, { frequency: 'daily', lastDay: '2027-01-15' }),
            anchor
        );

        expect(listStarts('2027-01-15T02:00:00.000Z', { timeZone: anchor.timeZone, repeatRule })).toHaveLength(2);
    });
});

it('expands a fixed-step rule as the library does', () => {
    const EVERY_MONTH = 'BYMONTH=1,2,3,4,5,6,7,8,9,10,11,12';
    const start = Date.parse('2020-02-29T09:30:00Z');
    fc.assert(
        fc.property(
            fc.constantFrom('DAILY', 'WEEKLY'),
            fc.integer({ min: 1, max: 9 }),
            fc.constantFrom('', ';COUNT=40', ';UNTIL=20210101', ';BYDAY=SU,WE'),
            fc.integer({ min: -50, max: 700 }),
            (frequency, interval, end, dayOffset) => {
                const rule = `FREQ=${frequency};INTERVAL=${interval}${end}`;
                const window = { from: start + dayOffset * DAY_MS, to: start + (dayOffset + 42) * DAY_MS };
                expect(expandRule(rule, start, anchor, window)).toEqual(
                    expandRule(`${rule};${EVERY_MONTH}`, start, anchor, window)
                );
            }
        ),
        { seed: 2027 }
    );
});

describe('listEventOccurrences', () => {
    async function countJanuaryOccurrences(fields: Partial<LocalEvent>): Promise<number> {
        const database = await openTestDatabase({
            event: [buildEvent({ allDay: true, start: '2017-01-05', end: '2017-01-06', ...fields })]
        });
        return (
            await database.runQuery((orm) => listEventOccurrences(orm, getMonthRange('2027-01'), 'Pacific/Kiritimati'))
        ).length;
    }

    it('finds a series that began ten years earlier', async () => {
        expect(await countJanuaryOccurrences({ repeatRule: 'FREQ=WEEKLY' })).toBe(4);
    });

    it('finds the last occurrence of a counted series', async () => {
        expect(await countJanuaryOccurrences({ repeatRule: 'FREQ=YEARLY;COUNT=11' })).toBe(1);
    });

    it('finds an event that spans the whole range', async () => {
        expect(await countJanuaryOccurrences({ end: '2030-01-01' })).toBe(1);
    });

    it('finds an occurrence that was moved beyond the end of its series', async () => {
        const exceptions = [{ originalStart: '2017-01-05', override: buildEvent() }];

        expect(await countJanuaryOccurrences({ repeatRule: 'FREQ=DAILY;COUNT=2', exceptions })).toBe(1);
    });

    it("finds an event that is in the range only in the viewer's zone", async () => {
        expect(
            await countJanuaryOccurrences({
                allDay: false,
                start: '2026-12-31T10:00:00.000Z',
                end: '2026-12-31T10:00:00.000Z'
            })
        ).toBe(1);
    });
});

it.each([
    ['FREQ=HOURLY', null],
    ['FREQ=SECONDLY', 'tooFrequent'],
    ['FREQ=MINUTELY;INTERVAL=15', 'tooFrequent'],
    ['FREQ=DAILY;BYHOUR=8,9,10,11,12;BYMINUTE=0,10,20,30,40,50', 'tooFrequent'],
    ['FREQ=DAILY;INTERVAL=0', 'invalidRule'],
    ['FREQ=DAILY;UNTIL=SOON', 'invalidRule'],
    ['COUNT=3', 'invalidRule']
])('finds that %s has the problem %s', (rule, expectedProblem) => {
    expect(findRuleProblem(rule)).toBe(expectedProblem);
});

it.each([
    ['FREQ=DAILY;INTERVAL=3', 'Every 3 days'],
    ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TH;COUNT=6', 'Every 2 weeks on Thursday, 6 times'],
    ['FREQ=WEEKLY;BYDAY=TH,MO', 'Every week on Mon, Thu'],
    ['FREQ=MONTHLY;BYMONTHDAY=14', 'Every month on day 14'],
    ['FREQ=MONTHLY;BYDAY=2TH', 'Every month on the second Thursday'],
    ['FREQ=YEARLY;UNTIL=20300302T045959Z', 'Every year, until 1 Mar 2030'],
    ['FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=1', 'On its own schedule']
])('describes %s as "%s"', (rule, expectedText) => {
    expect(describeRule(rule, anchor)).toBe(expectedText);
});

it('offers the last day of the month from the 29th', () => {
    expect(listMonthlyModes('2027-01-29')).toEqual(['date', 'lastWeekday', 'lastDay']);
});

it('moves a monthly weekday rule with the start day', () => {
    expect(reanchorRule('FREQ=MONTHLY;BYDAY=2TH', anchor, { ...anchor, startDay: '2027-01-18' })).toBe(
        'FREQ=MONTHLY;BYDAY=3MO'
    );
});
