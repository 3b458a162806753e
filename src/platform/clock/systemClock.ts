import { getCalendars } from 'expo-localization';
import memoize from 'lodash/memoize';

import type { Clock } from './Clock';

const resolveTimeZone = memoize((deviceZone: string | null) => {
    // Hermes on iOS can refuse a zone such as Asia/Kolkata until Intl has resolved it as the default.
    const defaultZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return deviceZone ?? defaultZone;
});

export const systemClock: Clock = {
    getCurrentTime: () => Date.now(),
    // Hermes caches the zone until the app restarts, so expo-localization is the source.
    getTimeZone: () => resolveTimeZone(getCalendars()[0].timeZone)
};
