import type { DeviceCalendarSource } from './CalendarSource';

/** A browser has no access to the computer's calendars. */
export function createDeviceCalendarSource(): DeviceCalendarSource | null {
    return null;
}
