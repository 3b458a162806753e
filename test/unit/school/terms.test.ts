import { getMonthRange } from '@/domain/dates/months';
import { findCurrentTimetable, findNearestMeetingDay, getWeekLetter } from '@/domain/school/terms';
import type { Period } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';
import { type CalendarItemKind, listCalendarItems } from '@/services/calendar/calendarItems';

import { openTestDatabase } from '../../support/openTestDatabase';
import { buildPeriod, buildTimetable } from '../../support/schoolBuilders';

describe('A and B weeks', () => {
    const winterTerm = buildTimetable({ termStart: '2026-12-21', hasAlternatingWeeks: true });

    it.each([
        ['2026-12-21', 'A'],
        ['2026-12-28', 'B'],
        ['2027-01-04', 'A']
    ])('put %s in week %s, whatever its ISO week number', (day, expectedLetter) => {
        expect(getWeekLetter(winterTerm, day)).toBe(expectedLetter);
    });

    it('pause for a week without classes', () => {
        const breaks = [{ name: '', firstDay: '2026-12-28', lastDay: '2027-01-01' }];

        expect(getWeekLetter({ ...winterTerm, breaks }, '2027-01-04')).toBe('B');
    });

    it('continue through a break of a few days', () => {
        const breaks = [{ name: '', firstDay: '2026-12-24', lastDay: '2026-12-29' }];

        expect(getWeekLetter({ ...winterTerm, breaks }, '2027-01-04')).toBe('A');
    });

    it('begin with the first week of classes when the term starts on a weekend', () => {
        expect(getWeekLetter({ ...winterTerm, termStart: '2026-12-19' }, '2026-12-21')).toBe('A');
    });

    it('keep Sunday with the following days in a Sunday to Thursday week', () => {
        expect(getWeekLetter({ ...winterTerm, days: [7, 1, 2, 3, 4] }, '2026-12-27')).toBe('B');
    });
});

describe('classes in the calendar', () => {
    async function listClassDays(timetable: Timetable, period: Period, kind: CalendarItemKind = 'classes') {
        const database = await openTestDatabase({ timetable: [timetable], period: [period] });
        const filter = { timeZone: 'UTC', hiddenCategoryNames: [], hiddenCalendarIds: [] };
        const items = await database.runQuery((orm) => listCalendarItems(orm, getMonthRange('2027-01'), filter, kind));
        return items.map(({ firstDay }) => firstDay);
    }

    it('meet from the first to the last day of term', async () => {
        const timetable = buildTimetable({ termStart: '2027-01-14', termEnd: '2027-01-21' });

        expect(await listClassDays(timetable, buildPeriod())).toEqual(['2027-01-14', '2027-01-21']);
    });

    it('do not meet in a break', async () => {
        const timetable = buildTimetable({ breaks: [{ name: '', firstDay: '2027-01-14', lastDay: '2027-01-21' }] });

        expect(await listClassDays(timetable, buildPeriod())).toEqual(['2027-01-07', '2027-01-28']);
    });

    it('meet only in their own week', async () => {
        const timetable = buildTimetable({ hasAlternatingWeeks: true });

        expect(await listClassDays(timetable, buildPeriod({ weekPattern: 'B' }))).toEqual(['2027-01-14', '2027-01-28']);
    });

    it('stay out of the month grid', async () => {
        expect(await listClassDays(buildTimetable(), buildPeriod(), 'events')).toEqual([]);
    });
});

it.each([
    ['2027-01-20', '2027-01-14'],
    ['2026-12-01', '2027-01-07'],
    ['2027-06-01', '2027-03-25']
])('on %s, offers attendance for %s', (today, expectedDay) => {
    expect(findNearestMeetingDay(buildTimetable(), buildPeriod(), today)).toBe(expectedDay);
});

it.each([
    ['2026-12-18', 'Autumn term'],
    ['2026-12-19', 'Spring term'],
    ['2028-01-01', 'Spring term']
])('on %s, opens %s', (today, expectedName) => {
    const autumnTerm = buildTimetable({ name: 'Autumn term', termStart: '2026-09-07', termEnd: '2026-12-18' });

    expect(findCurrentTimetable([autumnTerm, buildTimetable()], today)?.name).toBe(expectedName);
});
