import { addDays } from '@/domain/dates/days';
import type { Day } from '@/schemas/fields';

/** Returns tomorrow, or the day after `taskDay` for a task that is already on tomorrow or later. */
export function getPostponedDay(taskDay: Day, today: Day): Day {
    return addDays(taskDay > today ? taskDay : today, 1);
}
