import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/constants/time';
import { convertEpochToLocal } from '@/domain/dates/timeZones';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { Clock } from '@/platform/clock/Clock';
import type { Day, Time } from '@/schemas/fields';

export interface ClockState {
    today: Day;
    time: Time;
    timeZone: string;
}

export type ClockStore = StoreApi<ClockState>;

function readClock(clock: Clock): ClockState {
    const timeZone = clock.getTimeZone();
    const { day, time } = convertEpochToLocal(clock.getCurrentTime(), timeZone);
    return { today: day, time, timeZone };
}

export function createClockStore(clock: Clock): ClockStore {
    return createStore(() => readClock(clock));
}

/** Updates `clockStore` at the start of each minute and on each foreground change. Returns a function that stops. */
export function startClockUpdates(clockStore: ClockStore, { clock, lifecycle }: PlatformServices): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateClock() {
        clearTimeout(timer);
        clockStore.setState(readClock(clock));
        timer = setTimeout(updateClock, MINUTE_MS - (clock.getCurrentTime() % MINUTE_MS));
    }

    updateClock();
    const unsubscribe = lifecycle.subscribeToForeground(updateClock);
    return () => {
        clearTimeout(timer);
        unsubscribe();
    };
}
