import { useEffect, useEffectEvent } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { useAppServices } from '@/hooks/useAppServices';
import type { Day } from '@/schemas/fields';

/** A pause in writing that is shorter than this does not end it. */
const WRITING_TIMEOUT_MS = 10 * MINUTE_MS;

interface TodayChange {
    today: Day;
    previousToday: Day;
    /** True while the user is writing a diary entry or a day's page. */
    isWriting: boolean;
}

/** Calls `onChange` at midnight, and when a change of time zone or a return to the app brings another day. */
export function useTodayChange(onChange: (change: TodayChange) => void): void {
    const { database, clockStore, platform } = useAppServices();
    const reportChange = useEffectEvent(onChange);

    useEffect(() => {
        let lastWriteTime = -Infinity;
        const stopFunctions = [
            database.subscribeToChanges(({ recordChanges }) => {
                if (recordChanges.some(({ type }) => type === 'diaryEntry' || type === 'dayPage')) {
                    lastWriteTime = platform.clock.getCurrentTime();
                }
            }),
            clockStore.subscribe(({ today }, { today: previousToday }) => {
                if (today !== previousToday) {
                    const isWriting = platform.clock.getCurrentTime() - lastWriteTime < WRITING_TIMEOUT_MS;
                    reportChange({ today, previousToday, isWriting });
                }
            })
        ];
        return () => stopFunctions.forEach((stop) => stop());
    }, [clockStore, database, platform]);
}
