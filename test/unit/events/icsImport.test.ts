import type { Database } from '@/database/Database';
import { listAllEvents } from '@/database/events/eventRepository';
import { getYearRange } from '@/domain/dates/months';
import { expandEvent } from '@/domain/events/recurrence/occurrences';
import { importIcsEvents, previewIcsImport } from '@/services/events/icsTransfer';
import { parseIcsFile } from '@/services/events/parseIcsFile';

import { createMemoryDocument } from '../../../dev/node/createMemoryDocument';
import { buildIcsFile } from '../../support/buildIcsFile';
import { openTestDatabase } from '../../support/openTestDatabase';

const meeting = ['UID:a', 'SUMMARY:Meeting', 'DTSTART:20270114T100000Z', 'DTEND:20270114T110000Z'];
const weeklyMeeting = [...meeting, 'RRULE:FREQ=WEEKLY;COUNT=3'];

const parseEvents = (...events: string[][]) => parseIcsFile(buildIcsFile(...events), 'Europe/Berlin');

async function listRows(...components: string[][]): Promise<string[]> {
    const { events } = await parseEvents(...components);
    return events
        .flatMap((event) => expandEvent(event, getYearRange(2027), 'UTC'))
        .map(({ details }) => `${details.start.slice(5, 16)} ${details.title}`)
        .sort();
}

async function importText(database: Database, text: string, replacesChangedEvents = false) {
    const preview = await previewIcsImport(database, createMemoryDocument('calendar.ics', Buffer.from(text)), 'UTC');
    await importIcsEvents(database, preview, { categoryId: null, replacesChangedEvents });
    return (await database.runQuery(listAllEvents)).map(({ title }) => title);
}

describe('times', () => {
    it.each([
        ['an IANA zone without VTIMEZONE', 'DTSTART;TZID=America/Denver:20270714T100000', '2027-07-14T16:00:00.000Z'],
        ['a Windows zone name', 'DTSTART;TZID=Tokyo Standard Time:20270714T100000', '2027-07-14T01:00:00.000Z'],
        [
            'a prefixed zone name',
            'DTSTART;TZID=/example.org/2007_1/Europe/London:20270714T100000',
            '2027-07-14T09:00:00.000Z'
        ],
        ["a floating time in the viewer's zone", 'DTSTART:20270714T100000', '2027-07-14T08:00:00.000Z'],
        ['a date without VALUE=DATE', 'DTSTART:20270714', '2027-07-14']
    ])('reads %s', async (_description, startLine, expectedStart) => {
        expect((await parseEvents(['UID:a', startLine])).events).toMatchObject([{ start: expectedStart }]);
    });

    it('finds the zone of a VTIMEZONE with an unknown name by its offsets', async () => {
        const zone =
            'BEGIN:VTIMEZONE\nTZID:Office\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0545\nTZOFFSETTO:+0545\nEND:STANDARD\nEND:VTIMEZONE\n';
        const text = buildIcsFile(['UID:a', 'DTSTART;TZID=Office:20270714T100000']).replace(
            'BEGIN:VEVENT',
            `${zone}BEGIN:VEVENT`
        );

        expect((await parseIcsFile(text, 'UTC')).events).toMatchObject([{ start: '2027-07-14T04:15:00.000Z' }]);
    });

    it('keeps the wall time over a DURATION in days', async () => {
        const { events } = await parseEvents(['UID:a', 'DTSTART;TZID=Europe/London:20270327T120000', 'DURATION:P1D']);

        expect(events).toMatchObject([{ end: '2027-03-28T11:00:00.000Z' }]);
    });
});

describe('series', () => {
    it.each(['EXDATE:20270121T100000Z', 'EXDATE;TZID=Europe/Paris:20270121T110000', 'EXDATE;VALUE=DATE:20270121'])(
        'applies %s',
        async (line) => {
            expect(await listRows([...weeklyMeeting, line])).toEqual(['01-14T10:00 Meeting', '01-28T10:00 Meeting']);
        }
    );

    it.each(['RDATE:20270201T090000Z', 'RDATE;VALUE=PERIOD:20270201T090000Z/PT3H'])('applies %s', async (line) => {
        expect(await listRows([...meeting, line])).toEqual(['01-14T10:00 Meeting', '02-01T09:00 Meeting']);
    });

    it('applies a changed occurrence that precedes its series in the file', async () => {
        const moved = ['UID:a', 'RECURRENCE-ID:20270121T100000Z', 'SUMMARY:Moved', 'DTSTART:20270122T150000Z'];

        expect(await listRows(moved, weeklyMeeting)).toEqual([
            '01-14T10:00 Meeting',
            '01-22T15:00 Moved',
            '01-28T10:00 Meeting'
        ]);
    });

    it('applies RANGE=THISANDFUTURE', async () => {
        const moved = [
            'UID:a',
            'RECURRENCE-ID;RANGE=THISANDFUTURE:20270121T100000Z',
            'SUMMARY:Later',
            'DTSTART:20270121T150000Z'
        ];

        expect(await listRows(weeklyMeeting, moved)).toEqual([
            '01-14T10:00 Meeting',
            '01-21T15:00 Later',
            '01-28T15:00 Later'
        ]);
    });

    it('removes a cancelled occurrence', async () => {
        expect(
            await listRows(weeklyMeeting, ['UID:a', 'RECURRENCE-ID:20270121T100000Z', 'STATUS:CANCELLED'])
        ).toHaveLength(2);
    });

    it('keeps a changed occurrence whose series is not in the file', async () => {
        expect(await listRows([...meeting, 'RECURRENCE-ID:20270113T100000Z'])).toEqual(['01-14T10:00 Meeting']);
    });

    it('accepts a rule with a trailing semicolon', async () => {
        expect(await listRows([...meeting, 'RRULE:FREQ=DAILY;COUNT=2;'])).toHaveLength(2);
    });
});

describe('identity', () => {
    it('imports three events with different UIDs as three', async () => {
        const components = ['a', 'b', 'c'].map((uid) => [`UID:${uid}`, 'SUMMARY:Meeting', 'DTSTART:20270114T100000Z']);

        expect(await listRows(...components)).toHaveLength(3);
    });

    it.each([[['UID:a']], [[]]])('keeps different events whose UID lines are %j', async (uidLines) => {
        expect(
            await listRows([...uidLines, 'DTSTART:20270114T100000Z'], [...uidLines, 'DTSTART:20270115T100000Z'])
        ).toHaveLength(2);
    });

    it('takes the revision with the highest SEQUENCE', async () => {
        expect(await listRows(['UID:a', 'SEQUENCE:2', 'SUMMARY:Revised', 'DTSTART:20270115T100000Z'], meeting)).toEqual(
            ['01-15T10:00 Revised']
        );
    });

    it('duplicates nothing on a second import', async () => {
        const database = await openTestDatabase();
        await importText(database, buildIcsFile(meeting));

        expect(await importText(database, buildIcsFile(meeting))).toEqual(['Meeting']);
    });

    it.each([
        [false, 'Meeting'],
        [true, 'Renamed']
    ])('with replacing set to %s, leaves a differing event titled %s', async (replaces, expectedTitle) => {
        const database = await openTestDatabase();
        await importText(database, buildIcsFile(meeting));

        expect(await importText(database, buildIcsFile(meeting).replace('Meeting', 'Renamed'), replaces)).toEqual([
            expectedTitle
        ]);
    });
});

describe('bad input', () => {
    it.each([
        [['DTSTART:20270230T100000Z'], 'invalidDate'],
        [[], 'invalidDate'],
        [['DTSTART:20270114T100000Z', 'DTEND:20270113T100000Z'], 'endBeforeStart'],
        [['DTSTART;TZID=Nowhere:20270114T100000'], 'unknownTimeZone'],
        [['DTSTART:20270114T100000Z', 'RRULE:FREQ=SECONDLY'], 'tooFrequent'],
        [['DTSTART:20270114T100000Z', 'DTEND:99990114T100000Z', 'RRULE:FREQ=DAILY'], 'tooLongToRepeat'],
        [['DTSTART:20270114T100000Z', 'STATUS:CANCELLED'], 'cancelled'],
        [['DTSTART:20270114T100000Z', 'a line without a colon'], 'malformed'],
        [['DTSTART:20270114T100000Z', `LOCATION:${'x'.repeat(501)}`], 'textTooLong']
    ])('skips only the entry with problem %#', async (lines, reason) => {
        const content = await parseEvents(['UID:b', 'SUMMARY:Faulty', ...lines], meeting);

        expect(content).toMatchObject({
            events: [{ title: 'Meeting' }],
            skippedEntries: [{ title: 'Faulty', reason }]
        });
    });

    it.each([
        ['notCalendar', 'Subject,Start Date\nMeeting,2027-01-14'],
        ['notCalendar', ''],
        ['incomplete', buildIcsFile(meeting).slice(0, -20)]
    ])('refuses a file as %s', async (problem, text) => {
        await expect(importText(await openTestDatabase(), text)).rejects.toMatchObject({ problem });
    });

    it('refuses a file over 50 MB', async () => {
        const document = { ...createMemoryDocument('large.ics', Buffer.alloc(0)), byteCount: 50 * 1024 * 1024 + 1 };

        await expect(previewIcsImport(await openTestDatabase(), document, 'UTC')).rejects.toMatchObject({
            problem: 'tooLarge'
        });
    });

    it.each([
        ['a byte order mark', (text: string) => `\uFEFF${text}`],
        ['LF line endings', (text: string) => text.replaceAll('\r\n', '\n')],
        ['blank lines', (text: string) => text.replaceAll('\r\n', '\r\n\r\n')],
        ['trailing spaces', (text: string) => text.replaceAll('\r\n', '  \r\n')],
        ['a folded line', (text: string) => text.replace('Meeting', 'Mee\r\n ting')]
    ])('reads a file with %s', async (_description, transformText) => {
        expect(await importText(await openTestDatabase(), transformText(buildIcsFile(weeklyMeeting)))).toEqual([
            'Meeting'
        ]);
    });
});
