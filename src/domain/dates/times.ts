import { MINUTES_PER_HOUR } from '@/constants/time';
import type { Time } from '@/schemas/fields';

export function convertTimeToMinutes(time: Time): number {
    return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** `minuteOfDay` is between 0 and 1439. */
export function convertMinutesToTime(minuteOfDay: number): Time {
    const hours = String(Math.floor(minuteOfDay / MINUTES_PER_HOUR)).padStart(2, '0');
    const minutes = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
    return `${hours}:${minutes}`;
}
