import { useStore } from 'zustand';

import type { Day, Time } from '@/schemas/fields';

import { useAppServices } from './useAppServices';

/** Follows midnight and time zone changes while the app is open. */
export function useToday(): Day {
    return useStore(useAppServices().clockStore, (clock) => clock.today);
}

export function useTimeZone(): string {
    return useStore(useAppServices().clockStore, (clock) => clock.timeZone);
}

/** Renders the caller again every minute. */
export function useCurrentTime(): Time {
    return useStore(useAppServices().clockStore, (clock) => clock.time);
}
