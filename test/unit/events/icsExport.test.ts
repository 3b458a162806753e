import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { MINUTE_MS } from '@/constants/time';
import { addDays } from '@/domain/dates/days';
import { convertEpochToInstant, convertLocalToInstant } from '@/domain/dates/timeZones';
import { formatIcsFile } from '@/domain/events/ics/formatIcsFile';
import { editSeries, removeOccurrences } from '@/domain/events/recurrence/editSeries';
import { expandEvent } from '@/domain/events/recurrence/occurrences';
import type { LocalEvent } from '@/schemas/events/event';
import { parseIcsFile } from '@/services/events/parseIcsFile';

import { buildEvent } from '../../support/builders';

const EXPORT_TIME = Date.parse('2027-01-14T09:41:00Z');
const range = { firstDay: '2027-01-01', lastDay: '2028-06-30' };

const texts = fc
    .array(
        fc.constantFrom('Café', '会議', '🌿', ',', ';', ':', '"', '\\', '\\n', '\n', ' ', 'END:VEVENT', 'x'.repeat(70)),
        { maxLength: 6 }
    )
    .map((parts) => `a${parts.join('')}z`);
const rules = fc.constantFrom(
    null,
    'FREQ=DAILY;INTERVAL=9',
    'FREQ=WEEKLY;BYDAY=MO,TH;COUNT=30',
    'FREQ=MONTHLY;BYDAY=-1FR',
    'FREQ=MONTHLY;BYMONTHDAY=-1',
    'FREQ=YEARLY',
    'FREQ=WEEKLY;UNTIL=20280101T000000Z'
);
const timings = fc
    .record({
        day: fc.nat(364).map((offset) => addDays('2027-01-01', offset)),
        time: fc.constantFrom(null, '00:00', '01:30', '02:30', '09:00', '23:45'),
        length: fc.nat(3),
        timeZone: fc.constantFrom('UTC', 'Europe/London', 'America/New_York', 'Australia/Lord_Howe')
    })
    .map(({ day, time, length, timeZone }) => {
        if (!time) {
            return { allDay: true, start: day, end: addDays(day, length + 1), timeZone };
        }
        const start = convertLocalToInstant({ day, time }, timeZone);
        return {
            allDay: false,
            start,
            end: convertEpochToInstant(Date.parse(start) + length * 500 * MINUTE_MS),
            timeZone
        };
    });

/** An event whose second occurrence is moved and whose third is deleted. */
const events = fc
    .tuple(
        fc.record({
            title: texts,
            location: texts,
            notes: texts,
            repeatRule: rules,
            alerts: fc.subarray([-540, 0, 10, 1440])
        }),
        timings,
        timings
    )
    .map(([fields, timing, { timeZone, ...movedTiming }]) => {
        const event = buildEvent({ ...fields, ...timing });
        const [, second, third] = expandEvent(event, range, 'UTC');
        if (!second || !third) {
            return event;
        }
        const [editedEvent = event] = editSeries(
            event,
            { originalStart: second.originalStart, changes: movedTiming, scope: 'this' },
            ''
        );
        return removeOccurrences(editedEvent, third.originalStart, 'this') ?? event;
    });

function listOccurrences(allEvents: LocalEvent[]) {
    const occurrences = allEvents.flatMap((event) => expandEvent(event, range, 'Asia/Tokyo'));
    return sortBy(occurrences, 'event.id', 'originalStart').map(
        ({ event, details: { title, allDay, start, end, location, notes } }) => ({
            id: event.id,
            alerts: event.alerts,
            title,
            allDay,
            start,
            end,
            location,
            notes
        })
    );
}

it('gives the same occurrences after export and import', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(events, { maxLength: 4 }), async (exportedEvents) => {
            const { events: importedEvents } = await parseIcsFile(
                formatIcsFile(exportedEvents, EXPORT_TIME),
                'Asia/Tokyo'
            );
            expect(listOccurrences(importedEvents)).toEqual(listOccurrences(exportedEvents));
        }),
        { seed: 2027, numRuns: 200 }
    );
});

it('describes the zone of a series for a reader that does not know its name', async () => {
    const series = buildEvent({ timeZone: 'America/New_York', repeatRule: 'FREQ=WEEKLY' });
    const text = formatIcsFile([series], EXPORT_TIME).replaceAll('America/New_York', 'Unnamed');

    const { events: importedEvents } = await parseIcsFile(text, 'UTC');

    expect(listOccurrences(importedEvents)).toEqual(listOccurrences([series]));
});
