import { formatTime } from '@/domain/dates/dateLabels';
import type { Time } from '@/schemas/fields';

import { useSetting } from './useSetting';

/** Returns a function that formats a time in the user's clock format. */
export function useTimeFormatter(): (time: Time) => string {
    const clockFormat = useSetting('clockFormat');
    return (time) => formatTime(time, clockFormat);
}
