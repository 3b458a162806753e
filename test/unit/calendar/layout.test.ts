import { buildAllDayPosition, type CalendarItem } from '@/domain/calendar/CalendarItem';
import { type DayMarker, selectVisibleMarkers } from '@/domain/calendar/DayMarker';
import { assignLanes } from '@/domain/calendar/assignLanes';
import { belongsInAllDayBand, layOutTimeline } from '@/domain/calendar/layOutTimeline';

const days = ['2027-01-11', '2027-01-12', '2027-01-13'];

function buildItem(fields: Partial<CalendarItem>): CalendarItem {
    const labels = {
        key: '',
        title: '',
        subtitle: '',
        color: '',
        tag: null,
        categoryName: null,
        calendarId: '',
        path: ''
    };
    return { ...buildAllDayPosition('2027-01-11'), ...labels, ...fields };
}

const buildDayItem = (firstDay: string, lastDay = firstDay) => buildItem({ firstDay, lastDay });
const buildTimedItem = (startHour: number, endHour: number) =>
    buildItem({ allDay: false, startMinute: startHour * 60, endMinute: endHour * 60 });

describe('assignLanes', () => {
    it('clips a bar to the days of the row', () => {
        const { laneItems } = assignLanes(days, [buildDayItem('2027-01-05', '2027-01-12')], 3);

        expect(laneItems).toMatchObject([{ dayIndexes: [0, 1] }]);
    });

    it('uses the lane of a bar again on the days after it', () => {
        const { laneItems } = assignLanes(
            days,
            [buildDayItem('2027-01-11', '2027-01-12'), buildDayItem('2027-01-12'), buildDayItem('2027-01-13')],
            3
        );

        expect(laneItems.map(({ laneIndex }) => laneIndex)).toEqual([0, 1, 0]);
    });

    it.each([
        [3, 0],
        [4, 2],
        [30, 28]
    ])('with %i items in three lanes hides %i', (itemCount, hiddenCount) => {
        const { hiddenItemsByDay } = assignLanes(
            days,
            Array<CalendarItem>(itemCount).fill(buildDayItem('2027-01-11')),
            3
        );

        expect(hiddenItemsByDay.map((items) => items.length)).toEqual([hiddenCount, 0, 0]);
    });

    it('counts a hidden bar on each of its days', () => {
        const { hiddenItemsByDay } = assignLanes(
            days,
            [buildDayItem('2027-01-11', '2027-01-12'), buildDayItem('2027-01-12')],
            1
        );

        expect(hiddenItemsByDay.map((items) => items.length)).toEqual([1, 2, 0]);
    });
});

it('never drops the handwriting marker for space', () => {
    const markers = (['ink', 'weight', 'diary'] as const).map((kind): DayMarker => ({
        day: '2027-01-11',
        kind,
        color: null
    }));

    expect(selectVisibleMarkers(markers, 2).map(({ kind }) => kind)).toEqual(['weight', 'ink']);
});

describe('layOutTimeline', () => {
    const listColumns = (items: CalendarItem[]) =>
        layOutTimeline(items, '2027-01-11').map(
            ({ columnIndex, columnCount }) => `${columnIndex + 1} of ${columnCount}`
        );

    it('gives adjacent items the full width', () => {
        expect(listColumns([buildTimedItem(9, 10), buildTimedItem(10, 11)])).toEqual(['1 of 1', '1 of 1']);
    });

    it('puts overlapping items side by side', () => {
        expect(listColumns([buildTimedItem(9, 12), buildTimedItem(9, 10), buildTimedItem(10, 11)])).toEqual([
            '1 of 2',
            '2 of 2',
            '2 of 2'
        ]);
    });

    it('clips an overnight item to the day', () => {
        const item = { ...buildTimedItem(22, 2), firstDay: '2027-01-10' };

        expect(layOutTimeline([item], '2027-01-11')).toMatchObject([{ startMinute: 0, endMinute: 120 }]);
    });

    it.each([
        [2, false],
        [22, true]
    ])('for an item from 22:00 to hour %i of the next day, uses the all-day band: %s', (endHour, expected) => {
        expect(belongsInAllDayBand({ ...buildTimedItem(22, endHour), firstDay: '2027-01-10' })).toBe(expected);
    });
});
