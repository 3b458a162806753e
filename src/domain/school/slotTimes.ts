import clamp from 'lodash/clamp';

import { MINUTES_PER_DAY } from '@/constants/time';
import type { Time } from '@/schemas/fields';
import type { TimeSpan } from '@/schemas/school/timetable';

import { convertMinutesToTime, convertTimeToMinutes } from '../dates/times';

const DEFAULT_GAP_MINUTES = 10;
const FIRST_SLOT: TimeSpan = { startTime: '09:00', endTime: '09:50' };
const LAST_MINUTE = MINUTES_PER_DAY - 1;

function countMinutes(startTime: Time, endTime: Time): number {
    return convertTimeToMinutes(endTime) - convertTimeToMinutes(startTime);
}

function getLength({ startTime, endTime }: TimeSpan): number {
    return countMinutes(startTime, endTime);
}

/** Times stop at the end of the day, which leaves an empty span for validation to refuse. */
function buildSpan(baseTime: Time, gapMinutes: number, lengthMinutes: number): TimeSpan {
    const startMinute = convertTimeToMinutes(baseTime) + gapMinutes;
    return {
        startTime: convertMinutesToTime(clamp(startMinute, 0, LAST_MINUTE)),
        endTime: convertMinutesToTime(clamp(startMinute + lengthMinutes, 0, LAST_MINUTE))
    };
}

function getGapBefore(slotTimes: TimeSpan[], index: number): number {
    const previousSlot = slotTimes[index - 1];
    const slot = slotTimes[index];
    return previousSlot && slot ? countMinutes(previousSlot.endTime, slot.startTime) : DEFAULT_GAP_MINUTES;
}

/** Removes slots from the end, or appends slots with the length and spacing of the last one. */
export function resizeSlotTimes(slotTimes: TimeSpan[], slotCount: number): TimeSpan[] {
    const result = slotTimes.slice(0, slotCount);
    while (result.length < slotCount) {
        const lastSlot = result.at(-1);
        result.push(
            lastSlot
                ? buildSpan(lastSlot.endTime, getGapBefore(result, result.length - 1), getLength(lastSlot))
                : FIRST_SLOT
        );
    }
    return result;
}

function fitsInDay(slotTimes: TimeSpan[]): boolean {
    return slotTimes.every((slot) => getLength(slot) > 0 && convertTimeToMinutes(slot.endTime) < LAST_MINUTE);
}

/**
 * Sets one time of the slot at `index`. A new start keeps the slot's length; a new end also resizes the later slots
 * of equal length. Later slots keep their gaps. If the slots are invalid before or after, only that time changes.
 */
export function changeSlotTime(slotTimes: TimeSpan[], index: number, field: keyof TimeSpan, time: Time): TimeSpan[] {
    const editedSlot = slotTimes[index];
    if (!editedSlot) {
        return slotTimes;
    }
    const oldLength = getLength(editedSlot);
    let lastSlot = field === 'startTime' ? buildSpan(time, 0, oldLength) : { ...editedSlot, endTime: time };
    const newLength = getLength(lastSlot);

    const movedSlots = [...slotTimes.slice(0, index), lastSlot];
    for (const slot of slotTimes.slice(index + 1)) {
        const length = getLength(slot) === oldLength ? newLength : getLength(slot);
        lastSlot = buildSpan(lastSlot.endTime, getGapBefore(slotTimes, movedSlots.length), length);
        movedSlots.push(lastSlot);
    }
    if (fitsInDay(slotTimes) && fitsInDay(movedSlots)) {
        return movedSlots;
    }
    return slotTimes.map((slot) => (slot === editedSlot ? { ...slot, [field]: time } : slot));
}
