import { MINUTES_PER_DAY } from '@/constants/time';
import { countDaysBetween, isDayInRange } from '@/domain/dates/days';
import type { Day } from '@/schemas/fields';

import { type CalendarItem, clipPositionToDay } from './CalendarItem';

/** Shorter items are drawn this long, so that their title fits. */
const MIN_BLOCK_MINUTES = 30;

export interface TimelineBlock {
    item: CalendarItem;
    startMinute: number;
    endMinute: number;
    columnIndex: number;
    columnCount: number;
}

/** All-day items and those of 24 hours or more go in the band above the hours. */
export function belongsInAllDayBand({ firstDay, lastDay, startMinute, endMinute }: CalendarItem): boolean {
    const dayCount = firstDay === lastDay ? 0 : countDaysBetween(firstDay, lastDay);
    return dayCount * MINUTES_PER_DAY + endMinute - startMinute >= MINUTES_PER_DAY;
}

function buildBlock(item: CalendarItem, day: Day): TimelineBlock {
    const minutes = clipPositionToDay(item, day);
    const startMinute = Math.min(minutes.startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
    const endMinute = Math.max(minutes.endMinute, startMinute + MIN_BLOCK_MINUTES);
    return { item, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
}

/** Lays out the items of `day`. Blocks that overlap, directly or through others, share the width in columns. */
export function layOutTimeline(items: CalendarItem[], day: Day): TimelineBlock[] {
    const blocks = items
        .filter((item) => isDayInRange(day, item))
        .map((item) => buildBlock(item, day))
        .sort((first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute);

    let cluster: TimelineBlock[] = [];
    let columnEnds: number[] = [];
    for (const block of blocks) {
        if (columnEnds.every((endMinute) => endMinute <= block.startMinute)) {
            cluster = [];
            columnEnds = [];
        }
        const freeIndex = columnEnds.findIndex((endMinute) => endMinute <= block.startMinute);
        block.columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
        columnEnds[block.columnIndex] = block.endMinute;
        cluster.push(block);
        for (const member of cluster) {
            member.columnCount = columnEnds.length;
        }
    }
    return blocks;
}
