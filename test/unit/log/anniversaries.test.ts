import { describeAnniversary, getNearestOccurrence, groupAnniversaries } from '@/domain/log/anniversaries';
import type { Day } from '@/schemas/fields';
import type { Anniversary } from '@/schemas/log/anniversary';
import { anniversaryProvider } from '@/services/log/anniversaryProvider';

import { buildAnniversary } from '../../support/logBuilders';
import { openTestDatabase } from '../../support/openTestDatabase';

async function listCalendarDays(anniversary: Anniversary, firstDay: Day, lastDay: Day): Promise<Day[]> {
    const database = await openTestDatabase({ anniversary: [anniversary] });
    const items = await database.runQuery((orm) =>
        anniversaryProvider.listItems(orm, {
            range: { firstDay, lastDay },
            timeZone: 'UTC',
            categoriesById: new Map(),
            hiddenCalendarIds: []
        })
    );
    return items.map((item) => item.firstDay);
}

it('puts 29 February on the 28th in common years only', async () => {
    const days = await listCalendarDays(buildAnniversary({ date: '2000-02-29' }), '2027-01-01', '2028-12-31');

    expect(days).toEqual(['2027-02-28', '2028-02-29']);
});

it('finds an occurrence in a range that crosses the new year', async () => {
    expect(await listCalendarDays(buildAnniversary({ date: '2010-01-02' }), '2026-12-28', '2027-01-03')).toEqual([
        '2027-01-02'
    ]);
});

it('has no occurrence before the original date', async () => {
    expect(await listCalendarDays(buildAnniversary({ date: '2030-01-20' }), '2027-01-01', '2027-01-31')).toEqual([]);
});

it('does not repeat a single anniversary', async () => {
    const anniversary = buildAnniversary({ date: '2026-01-20', yearly: false });

    expect(await listCalendarDays(anniversary, '2026-01-01', '2027-12-31')).toEqual(['2026-01-20']);
});

it('orders upcoming anniversaries by their next occurrence, today included', () => {
    const anniversaries = ['2001-01-13', '2020-03-01', '2010-01-14'].map((date) => buildAnniversary({ date }));

    const { upcoming } = groupAnniversaries(anniversaries, '2027-01-14');

    expect(upcoming.map(({ day }) => day)).toEqual(['2027-01-14', '2027-03-01', '2028-01-13']);
});

it.each([
    [true, '5 years on Tue 2 Feb'],
    [false, '2 Feb 2022 · 4 years ago']
])('counts the years since 2 February 2022 when yearly is %s', (yearly, expectedText) => {
    const occurrence = getNearestOccurrence(buildAnniversary({ date: '2022-02-02', yearly }), '2027-01-14');

    expect(describeAnniversary(occurrence, '2027-01-14')).toBe(expectedText);
});
