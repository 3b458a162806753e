import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { buildAllDayPosition, type CalendarPosition } from '@/domain/calendar/CalendarItem';
import { convertEpochToWallTime, decodeWallTime, encodeWallTime } from '@/domain/dates/timeZones';
import type { EventTiming } from '@/schemas/events/event';

function floorToMidnight(wallTime: number): number {
    return Math.floor(wallTime / DAY_MS) * DAY_MS;
}

/** Returns the days and minutes that an event covers for a viewer in `timeZone`. */
export function getEventPosition({ allDay, start, end }: EventTiming, timeZone: string): CalendarPosition {
    if (allDay) {
        return buildAllDayPosition(start, decodeWallTime(encodeWallTime(end) - DAY_MS).day);
    }
    const startWallTime = convertEpochToWallTime(Date.parse(start), timeZone);
    // When the clocks go back during an event, its end can have an earlier wall time than its start.
    const endWallTime = Math.max(startWallTime, convertEpochToWallTime(Date.parse(end), timeZone));
    const firstMidnight = floorToMidnight(startWallTime);
    // The end is exclusive, so an event that ends at midnight does not cover the next day.
    const lastMidnight = Math.max(firstMidnight, floorToMidnight(endWallTime - 1));
    const firstDay = decodeWallTime(firstMidnight).day;
    return {
        allDay: false,
        firstDay,
        lastDay: lastMidnight === firstMidnight ? firstDay : decodeWallTime(lastMidnight).day,
        startMinute: Math.floor((startWallTime - firstMidnight) / MINUTE_MS),
        endMinute: Math.floor((endWallTime - lastMidnight) / MINUTE_MS)
    };
}
