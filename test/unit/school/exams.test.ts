import type { Orm } from '@/database/Database';
import { listPastExams, listUpcomingExams } from '@/database/school/examRepository';
import { searchExams } from '@/database/school/schoolSearch';
import { formatCountdown } from '@/domain/dates/formatCountdown';
import { getMonthRange } from '@/domain/dates/months';
import { getCountdownDay } from '@/domain/school/exams';
import { listCalendarItems } from '@/services/calendar/calendarItems';

import { openTestDatabase } from '../../support/openTestDatabase';
import { buildExam, buildExamPaper } from '../../support/schoolBuilders';

it.each([
    ['2027-04-01', '12 days'],
    ['2027-03-21', '1 day'],
    ['2027-03-20', 'Today'],
    ['2027-03-19', '1 day ago']
])('counts from 20 March to %s as "%s"', (day, expectedText) => {
    expect(formatCountdown(day, '2027-03-20')).toBe(expectedText);
});

describe('an exam on 26 January with a paper on the 29th', () => {
    const exam = buildExam({ date: '2027-01-26' });
    const paper = buildExamPaper(exam, '2027-01-29T09:00');

    async function runQuery<Result>(query: (orm: Orm) => Promise<Result>): Promise<Result> {
        const database = await openTestDatabase({ exam: [exam], examPaper: [paper] });
        return database.runQuery(query);
    }

    it('counts to the paper once its date has passed', () => {
        expect(getCountdownDay({ ...exam, papers: [paper] }, '2027-01-27')).toBe('2027-01-29');
    });

    it.each([
        ['2027-01-29', 1, 0],
        ['2027-01-30', 0, 1]
    ])('on %s makes %d upcoming and %d past', async (today, upcomingCount, pastCount) => {
        expect(await runQuery((orm) => listUpcomingExams(orm, today))).toHaveLength(upcomingCount);
        expect(await runQuery((orm) => listPastExams(orm, today, 10))).toHaveLength(pastCount);
    });

    it('shows on both days of the month grid in any time zone', async () => {
        const filter = { timeZone: 'America/Los_Angeles', hiddenCategoryNames: [], hiddenCalendarIds: [] };

        expect(
            await runQuery((orm) => listCalendarItems(orm, getMonthRange('2027-01'), filter, 'events'))
        ).toMatchObject([
            { title: 'Finals', firstDay: '2027-01-26', allDay: true },
            { title: 'Physics · Finals', firstDay: '2027-01-29', startMinute: 540, endMinute: 630 }
        ]);
    });

    it("is found by its paper's subject", async () => {
        const query = { terms: ['physics'], limit: 5, today: '2027-01-14', timeZone: 'UTC' };

        expect(await runQuery((orm) => searchExams(orm, query))).toMatchObject([{ title: 'Finals', text: 'Physics' }]);
    });
});
