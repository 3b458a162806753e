import { useState } from 'react';

import { getPeriodSequence } from '@/domain/calendar/calendarPeriods';
import { useSetting } from '@/hooks/settings/useSetting';
import { useLayout } from '@/hooks/ui/useLayout';
import { useToday } from '@/hooks/useClock';

import { useTodayChange } from './useTodayChange';

/** The mode of the Calendar tab and the day whose period it shows. */
export function useCalendarCursor() {
    const today = useToday();
    const { hasTwoPanes } = useLayout();
    const mode = useSetting('calendarMode');
    const weekStart = useSetting('weekStart');
    const [day, setDay] = useState(today);

    // The cursor follows today, except while the user is writing in the second pane.
    useTodayChange((change) => {
        if (day === change.previousToday && !(hasTwoPanes && change.isWriting)) {
            setDay(change.today);
        }
    });

    const periods = getPeriodSequence(mode, weekStart);
    return {
        mode,
        periods,
        day,
        showDay: setDay,
        showToday: () => setDay(today),
        showPeriod: (index: number) => setDay(index === periods.getIndex(today) ? today : periods.getFirstDay(index))
    };
}

export type CalendarCursor = ReturnType<typeof useCalendarCursor>;
