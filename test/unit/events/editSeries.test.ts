import { getYearRange } from '@/domain/dates/months';
import { editSeries, pickDraftChanges, removeOccurrences } from '@/domain/events/recurrence/editSeries';
import { expandEvent } from '@/domain/events/recurrence/occurrences';
import type { EventDraft, LocalEvent, SeriesScope } from '@/schemas/events/event';

import { buildEvent } from '../../support/builders';

const series = buildEvent({ title: 'Gym', repeatRule: 'FREQ=WEEKLY;COUNT=3' });
const SECOND_START = '2027-01-21T10:00:00.000Z';
const THIRD_START = '2027-01-28T10:00:00.000Z';
const fridayEvening = { allDay: false, start: '2027-01-22T18:00:00.000Z', end: '2027-01-22T19:00:00.000Z' };

function listRows(events: (LocalEvent | null)[]): string[] {
    const occurrences = events.flatMap((event) => (event ? expandEvent(event, getYearRange(2027), 'UTC') : []));
    return occurrences.map(({ details }) => `${details.start.slice(5, 16)} ${details.title}`).sort();
}

function editSecond(event: LocalEvent, changes: Partial<EventDraft>, scope: SeriesScope): LocalEvent[] {
    return editSeries(event, { originalStart: SECOND_START, changes, scope }, 'new-id');
}

describe('editSeries', () => {
    it.each([
        ['this', ['01-14T10:00 Gym', '01-22T18:00 Gym', '01-28T10:00 Gym']],
        ['following', ['01-14T10:00 Gym', '01-22T18:00 Gym', '01-29T18:00 Gym']],
        ['all', ['01-15T18:00 Gym', '01-22T18:00 Gym', '01-29T18:00 Gym']]
    ] as const)('moves the second occurrence with scope %s', (scope, expectedRows) => {
        expect(listRows(editSecond(series, fridayEvening, scope))).toEqual(expectedRows);
    });

    it('keeps a deleted occurrence deleted when the series moves', () => {
        const event = { ...series, exceptions: [{ originalStart: THIRD_START, override: null }] };

        expect(listRows(editSecond(event, fridayEvening, 'all'))).toEqual(['01-15T18:00 Gym', '01-22T18:00 Gym']);
    });

    it('renames a moved occurrence with its series', () => {
        const [event = series] = editSecond(series, fridayEvening, 'this');

        const events = editSeries(
            event,
            { originalStart: THIRD_START, changes: { title: 'Swim' }, scope: 'all' },
            'new-id'
        );

        expect(listRows(events)).toEqual(['01-14T10:00 Swim', '01-22T18:00 Swim', '01-28T10:00 Swim']);
    });

    it('keeps the own title of an occurrence when the series is renamed', () => {
        const [event = series] = editSecond(series, { title: 'Leg day' }, 'this');

        const events = editSeries(
            event,
            { originalStart: THIRD_START, changes: { title: 'Swim' }, scope: 'all' },
            'new-id'
        );

        expect(listRows(events)).toContain('01-21T10:00 Leg day');
    });

    it('turns a whole series into all-day events', () => {
        expect(listRows(editSecond(series, { allDay: true, start: '2027-01-21', end: '2027-01-22' }, 'all'))).toEqual([
            '01-14 Gym',
            '01-21 Gym',
            '01-28 Gym'
        ]);
    });

    it('keeps the edited occurrence when the repeat is removed', () => {
        expect(listRows(editSecond(series, { repeatRule: null }, 'all'))).toEqual(['01-21T10:00 Gym']);
    });

    it('applies a new rule from the edited occurrence on', () => {
        expect(listRows(editSecond(series, { repeatRule: 'FREQ=DAILY;COUNT=2' }, 'following'))).toEqual([
            '01-14T10:00 Gym',
            '01-21T10:00 Gym',
            '01-22T10:00 Gym'
        ]);
    });

    it('gives one occurrence its own category by detaching it', () => {
        expect(editSecond(series, { categoryId: 'health' }, 'this')).toMatchObject([
            { categoryId: null },
            { categoryId: 'health', start: SECOND_START, repeatRule: null }
        ]);
    });
});

it('does not count a rule that followed the start as changed', () => {
    const initialDraft = { ...series, repeatRule: 'FREQ=MONTHLY;BYDAY=2TH' };

    const changes = pickDraftChanges(
        { ...initialDraft, ...fridayEvening, repeatRule: 'FREQ=MONTHLY;BYDAY=4FR' },
        initialDraft
    );

    expect(changes).toEqual(fridayEvening);
});

describe('removeOccurrences', () => {
    it.each([
        ['this', ['01-14T10:00 Gym', '01-28T10:00 Gym']],
        ['following', ['01-14T10:00 Gym']],
        ['all', []]
    ] as const)('deletes the second occurrence with scope %s', (scope, expectedRows) => {
        expect(listRows([removeOccurrences(series, SECOND_START, scope)])).toEqual(expectedRows);
    });

    it('deletes the series with its last occurrence', () => {
        expect(removeOccurrences({ ...series, repeatRule: 'FREQ=WEEKLY;COUNT=1' }, series.start, 'this')).toBeNull();
    });
});
