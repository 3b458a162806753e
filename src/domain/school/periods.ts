import keyBy from 'lodash/keyBy';

import type { Period, WeekLetter } from '@/schemas/school/period';
import type { TimeSpan, Timetable } from '@/schemas/school/timetable';

import { suggestCourseColor } from './courses';
import { listPeriodsOfWeek } from './terms';

type SlotSpan = Pick<Period, 'slot' | 'slotCount'>;

export function doSlotsOverlap(first: SlotSpan, second: SlotSpan): boolean {
    return first.slot < second.slot + second.slotCount && second.slot < first.slot + first.slotCount;
}

/** Returns another period that shares a week, a weekday, and a slot or a minute with `period`. */
export function findOverlappingPeriod(period: Period, periods: Period[]): Period | undefined {
    const sameWeekPeriods = period.weekPattern === 'every' ? periods : listPeriodsOfWeek(periods, period.weekPattern);
    return sameWeekPeriods
        .filter(({ id, weekday }) => id !== period.id && weekday === period.weekday)
        .find(
            (other) =>
                doSlotsOverlap(period, other) || (period.startTime < other.endTime && other.startTime < period.endTime)
        );
}

/** Shortens `span` to end within the day, and adds the default times of its slots. Null if its slot does not exist. */
export function resolveSlotSpan({ slotTimes }: Timetable, { slot, slotCount }: SlotSpan): (SlotSpan & TimeSpan) | null {
    const slots = slotTimes.slice(slot - 1, slot - 1 + slotCount);
    const startTime = slots[0]?.startTime;
    const endTime = slots.at(-1)?.endTime;
    return startTime && endTime ? { slot, slotCount: slots.length, startTime, endTime } : null;
}

/** Adapts `periods` from `oldTimetable` to `newTimetable`, omitting those for which it has no room. */
export function fitPeriods(periods: Period[], oldTimetable: Timetable, newTimetable: Timetable): Period[] {
    return periods.flatMap((period) => {
        const newSpan = resolveSlotSpan(newTimetable, period);
        const weekPattern = newTimetable.hasAlternatingWeeks ? period.weekPattern : 'every';
        // When the two weeks merge, week A keeps a cell that both use.
        const isDisplaced =
            period.weekPattern === 'B' &&
            weekPattern === 'every' &&
            findOverlappingPeriod({ ...period, weekPattern }, periods);
        if (!newSpan || isDisplaced || !newTimetable.days.includes(period.weekday)) {
            return [];
        }
        const oldSpan = resolveSlotSpan(oldTimetable, period);
        const hasDefaultTimes = period.startTime === oldSpan?.startTime && period.endTime === oldSpan.endTime;
        return { ...period, ...(hasDefaultTimes && newSpan), slotCount: newSpan.slotCount, weekPattern };
    });
}

/** Returns the periods that `fitPeriods` would omit or shorten. */
export function listCutPeriods(periods: Period[], oldTimetable: Timetable, newTimetable: Timetable): Period[] {
    const fittedPeriods = keyBy(fitPeriods(periods, oldTimetable, newTimetable), 'id');
    return periods.filter(({ id, slotCount }) => fittedPeriods[id]?.slotCount !== slotCount);
}

export interface GridCell {
    weekday: number;
    slot: number;
    weekLetter: WeekLetter;
}

/** Returns an unnamed period for `cell`, or null if the timetable has no such cell. */
export function buildNewPeriod(
    id: string,
    timetable: Timetable,
    periods: Period[],
    { weekday, slot, weekLetter }: GridCell
): Period | null {
    const span = resolveSlotSpan(timetable, { slot, slotCount: 1 });
    if (!span || !timetable.days.includes(weekday)) {
        return null;
    }
    const details = { subject: '', room: '', teacher: '', credits: null, color: suggestCourseColor(periods) };
    const period: Period = { ...span, ...details, id, timetableId: timetable.id, weekday, weekPattern: 'every' };
    const isTakenInOtherWeek = timetable.hasAlternatingWeeks && findOverlappingPeriod(period, periods);
    return isTakenInOtherWeek ? { ...period, weekPattern: weekLetter } : period;
}
