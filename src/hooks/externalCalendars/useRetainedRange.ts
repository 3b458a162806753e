import { useEffect } from 'react';

import type { DayRange } from '@/domain/dates/days';
import { useAppServices } from '@/hooks/useAppServices';

/** Loads the device and Google events of `range`, and keeps them current while the caller is mounted. */
export function useRetainedRange({ firstDay, lastDay }: DayRange): void {
    const { externalCalendars } = useAppServices();
    useEffect(() => externalCalendars.retainRange({ firstDay, lastDay }), [externalCalendars, firstDay, lastDay]);
}
