import type { Database } from '@/database/Database';
import { storeCachedEvents } from '@/database/externalCalendars/externalEventRepository';
import { parseSearchTerms } from '@/domain/search/normalizeSearchText';
import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';
import { searchRecords } from '@/services/search/searchRecords';

import { buildEvent, buildTask } from '../../support/builders';
import { buildExternalEvent } from '../../support/createFakeCalendarSource';
import { buildNote } from '../../support/noteBuilders';
import { openTestDatabase, type TestRecords } from '../../support/openTestDatabase';

async function runSearch(records: TestRecords, text: string) {
    return searchDatabase(await openTestDatabase(records), text);
}

function searchDatabase(database: Database, text: string) {
    const query = { terms: parseSearchTerms(text), limit: 2, today: '2027-01-14', timeZone: 'Europe/London' };
    return database.runQuery((orm) => searchRecords(orm, query));
}

it.each([
    ['明天下午开会讨论', '开会'],
    ['Café', 'cafe'],
    ['cafe', 'Café'],
    ['พรุ่งนี้ประชุมตอนบ่าย', 'ประชุม'],
    ['Встреча', 'ВСТРЕЧ'],
    ['Łódź', 'lodz'],
    ['Straße', 'strasse'],
    ["don't forget", 'don’t'],
    ['milk and eggs', 'eggs milk'],
    ['100% done', '100%'],
    ['file_name', 'e_n'],
    ['say "hello"', '"hello"'],
    ['why [not] 2*3?', '[not] 2*3?'],
    ['C:\\notes', ':\\n']
])('finds the text %s by the query %s', async (body, query) => {
    expect(await runSearch({ note: [buildNote({ body })] }, query)).toHaveLength(1);
});

it.each(['%', '_', '*', '?', '[a-z]', "' OR 1=1 --", '"', 'milk tea', '   '])(
    'does not find "milk and eggs" by the query %s',
    async (query) => {
        expect(await runSearch({ note: [buildNote({ body: 'milk and eggs' })] }, query)).toEqual([]);
    }
);

it('returns a group for each kind of record', async () => {
    const groups = await runSearch(
        {
            event: [buildEvent({ location: 'Harbour' })],
            task: [buildTask({ note: 'harbour' })],
            note: [buildNote({ tags: ['harbour'] })],
            diaryEntry: [{ ...buildEmptyDiaryEntry('2027-01-02'), text: 'harbour' }],
            dayPage: [{ ...buildEmptyDayPage('2027-01-03'), text: 'harbour' }]
        },
        'harbour'
    );

    expect(groups.map((group) => group.kind)).toEqual(['event', 'task', 'note', 'diary', 'page']);
});

it('omits notes in the trash', async () => {
    expect(await runSearch({ note: [buildNote({ trashedAt: '2027-01-13T09:00:00.000Z' })] }, 'shopping')).toEqual([]);
});

it('keeps the tasks nearest to today when there are more than the limit', async () => {
    const tasks = ['2020-01-01', '2027-01-20', '2027-01-13'].map((day) => buildTask({ day }));

    expect(await runSearch({ task: tasks }, 'rent')).toMatchObject([
        { hasMore: true, results: [{ day: '2027-01-13' }, { day: '2027-01-20' }] }
    ]);
});

it('dates a series by its next occurrence', async () => {
    const event = buildEvent({
        start: '2026-01-05T10:00:00.000Z',
        end: '2026-01-05T11:00:00.000Z',
        repeatRule: 'FREQ=WEEKLY'
    });

    expect(await runSearch({ event: [event] }, 'review')).toMatchObject([{ results: [{ day: '2027-01-18' }] }]);
});

it('cuts the snippet of a long note around the match, without markup', async () => {
    const body = `${'filler words here\n\n'.repeat(500)}Bring the **passport** too`;

    expect(await runSearch({ note: [buildNote({ body })] }, 'passport')).toMatchObject([
        { results: [{ text: '…words here Bring the passport too' }] }
    ]);
});

it('lists a series that both the device and Google hold once, at its nearest occurrence', async () => {
    const database = await openTestDatabase();
    const occurrences = ['2027-01-01', '2027-01-15', '2027-01-29'].map((day) =>
        buildExternalEvent({
            title: 'Choir',
            seriesId: 'choir',
            externalId: day,
            start: `${day}T18:00:00.000Z`,
            end: `${day}T19:00:00.000Z`
        })
    );
    for (const calendarId of ['deviceCloud:home', 'google:home']) {
        await database.runTransaction((transaction) => storeCachedEvents(transaction, calendarId, occurrences));
    }

    expect(await searchDatabase(database, 'choir')).toMatchObject([{ results: [{ day: '2027-01-15' }] }]);
});
