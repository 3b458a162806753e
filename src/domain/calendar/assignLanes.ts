import range from 'lodash/range';

import type { Day } from '@/schemas/fields';

import type { CalendarItem } from './CalendarItem';

export interface LaneItem {
    item: CalendarItem;
    laneIndex: number;
    /** The indexes of the days that the item covers, ascending. */
    dayIndexes: number[];
}

export interface LaneLayout {
    laneItems: LaneItem[];
    /** For each day, the items that did not fit. When there are any, that day's last lane is free. */
    hiddenItemsByDay: CalendarItem[][];
}

function listDayIndexes(days: Day[], item: CalendarItem): number[] {
    const lastIndex = days.indexOf(item.lastDay);
    return range(Math.max(0, days.indexOf(item.firstDay)), lastIndex === -1 ? days.length : lastIndex + 1);
}

/**
 * Stacks `items` in horizontal lanes across consecutive `days`, so that a multi-day item stays in one lane.
 * Every item must overlap `days`; earlier items take the upper lanes.
 */
export function assignLanes(days: Day[], items: CalendarItem[], laneCount: number): LaneLayout {
    const occupiedLanes = days.map(() => new Set<number>());
    const allLaneItems = items.map((item) => {
        const dayIndexes = listDayIndexes(days, item);
        const freeLaneIndex = range(laneCount).find((lane) =>
            dayIndexes.every((index) => !occupiedLanes[index]?.has(lane))
        );
        const laneIndex = freeLaneIndex ?? laneCount;
        dayIndexes.forEach((index) => occupiedLanes[index]?.add(laneIndex));
        return { item, laneIndex, dayIndexes };
    });

    function isVisible({ laneIndex, dayIndexes }: LaneItem): boolean {
        const hasOverflow = dayIndexes.some((index) => occupiedLanes[index]?.has(laneCount));
        return laneIndex < (hasOverflow ? laneCount - 1 : laneCount);
    }

    const hiddenItems = allLaneItems.filter((laneItem) => !isVisible(laneItem));
    return {
        laneItems: allLaneItems.filter(isVisible),
        hiddenItemsByDay: days.map((_day, index) =>
            hiddenItems.filter(({ dayIndexes }) => dayIndexes.includes(index)).map(({ item }) => item)
        )
    };
}
