import { useState } from 'react';

import { getPeriodSequence } from '@/domain/calendar/calendarPeriods';
import { useSetting } from '@/hooks/settings/useSetting';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

/** The mode of the Calendar tab and the day whose period it shows. */
export function useCalendarCursor() {
    const today = useToday();
    const mode = useSetting('calendarMode');
    const periods = getPeriodSequence(mode, useSetting('weekStart'));
    // Null follows today, also across midnight.
    const [chosenDay, setChosenDay] = useState<Day | null>(null);
    const day = chosenDay ?? today;
    return {
        mode,
        periods,
        day,
        isOnToday: day === today,
        showDay: setChosenDay,
        showToday: () => setChosenDay(null),
        showPeriod: (index: number) =>
            setChosenDay(index === periods.getIndex(today) ? null : periods.getFirstDay(index))
    };
}

export type CalendarCursor = ReturnType<typeof useCalendarCursor>;
