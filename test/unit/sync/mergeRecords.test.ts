import { joinAncestries, rankVersions, type RecordData } from '@/domain/sync/RecordVersion';
import { mergeRecords } from '@/domain/sync/mergeRecords';
import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';

import { buildEvent, buildTask } from '../../support/builders';
import { buildNote } from '../../support/noteBuilders';

const note = buildNote({ title: 'Shopping', body: 'milk' });
const entry = buildEmptyDiaryEntry('2027-01-14');
const page = buildEmptyDayPage('2027-01-14');
const TRASH_TIME = '2027-01-14T09:00:00.000Z';

function mergeData(type: string, baseData: RecordData | null, winner: RecordData | null, loser: RecordData | null) {
    return mergeRecords({ type, baseData, winner: { data: winner }, loser: { data: loser, updatedAt: 0 } });
}

describe('mergeRecords', () => {
    it('keeps changes to different fields of a task', () => {
        const task = buildTask();

        const { data } = mergeData('task', task, { ...task, title: 'Pay bills' }, { ...task, day: '2027-02-01' });

        expect(data).toMatchObject({ title: 'Pay bills', day: '2027-02-01' });
    });

    it('takes the winning event whole', () => {
        const event = buildEvent();

        const { data } = mergeData('event', event, { ...event, title: 'Lunch' }, { ...event, location: 'Room 2' });

        expect(data).toMatchObject({ title: 'Lunch', location: '' });
    });

    it('keeps the losing note body as a conflict copy', () => {
        const result = mergeData('note', note, { ...note, body: 'milk, eggs' }, { ...note, body: 'milk, tea' });

        expect(result).toMatchObject({
            data: { body: 'milk, eggs' },
            conflictCopies: { notes: [{ title: 'Shopping (conflict copy)', body: 'milk, tea' }] }
        });
    });

    it.each([
        ['is unchanged', 'milk'],
        ['is empty', ''],
        ['equals the winning one', 'milk, eggs']
    ])('makes no copy when the losing body %s', (_description, body) => {
        const { conflictCopies } = mergeData('note', note, { ...note, body: 'milk, eggs' }, { ...note, body });

        expect(conflictCopies.notes).toEqual([]);
    });

    it('keeps text that loses to a deletion', () => {
        const result = mergeData('note', note, null, { ...note, body: 'milk, tea' });

        expect(result).toMatchObject({ data: null, conflictCopies: { notes: [{ body: 'milk, tea' }] } });
    });

    it('gives the same loss the same copy id on every device', () => {
        const loser = { ...note, body: 'milk, tea' };

        const firstMerge = mergeData('note', note, { ...note, body: 'milk, eggs' }, loser);
        const secondMerge = mergeData('note', null, null, loser);

        expect(secondMerge.conflictCopies).toEqual(firstMerge.conflictCopies);
    });

    it('keeps the title of a copy within the title limit', () => {
        const { conflictCopies } = mergeData('note', note, null, { ...note, title: 'x'.repeat(500), body: 'tea' });

        expect(conflictCopies.notes[0]?.title).toHaveLength(500);
    });

    it('takes a note out of the trash when the other side wrote in it', () => {
        const { data } = mergeData('note', note, { ...note, trashedAt: TRASH_TIME }, { ...note, body: 'milk, tea' });

        expect(data).toMatchObject({ body: 'milk, tea', trashedAt: null });
    });

    it('leaves a note in the trash when the other side only pinned it', () => {
        const { data } = mergeData('note', note, { ...note, pinned: true }, { ...note, trashedAt: TRASH_TIME });

        expect(data).toMatchObject({ pinned: true, trashedAt: TRASH_TIME });
    });

    it('combines the text and mood of diary entries that have no common base', () => {
        const { data } = mergeData('diaryEntry', null, { ...entry, mood: 4 }, { ...entry, text: 'Snow' });

        expect(data).toMatchObject({ text: 'Snow', mood: 4 });
    });

    it('titles the copy of a diary entry after its day', () => {
        const { conflictCopies } = mergeData('diaryEntry', null, { ...entry, text: 'Sun' }, { ...entry, text: 'Snow' });

        expect(conflictCopies.notes).toMatchObject([
            { title: 'Diary, 14 Jan 2027 (conflict copy)', day: '2027-01-14' }
        ]);
    });

    it('keeps each ink file with its own thumbnail', () => {
        const winner = { ...page, inkFileKey: 'a.json' };
        const loser = { ...page, inkFileKey: 'b.json', thumbKey: 'b.png' };

        expect(mergeData('dayPage', page, winner, loser)).toMatchObject({
            data: { inkFileKey: 'a.json', thumbKey: null },
            conflictCopies: { inkConflicts: [{ day: '2027-01-14', inkFileKey: 'b.json', thumbKey: 'b.png' }] }
        });
    });
});

describe('rankVersions', () => {
    it('breaks a tie in updatedAt by write id, whichever side asks', () => {
        const first = { data: null, updatedAt: 5, writeIds: ['a'] };
        const second = { data: null, updatedAt: 5, writeIds: ['b'] };

        expect([rankVersions(first, second).winner, rankVersions(second, first).winner]).toEqual([second, second]);
    });
});

describe('joinAncestries', () => {
    it('keeps the current write of both sides when each has a full list', () => {
        const buildAncestry = (prefix: string) => ({
            writeIds: Array.from({ length: 100 }, (_, index) => prefix + index)
        });

        const writeIds = joinAncestries(buildAncestry('a'), buildAncestry('b'), 'merge');

        expect(writeIds).toEqual(expect.arrayContaining(['a99', 'b99', 'merge']));
        expect(writeIds).toHaveLength(99);
    });
});
