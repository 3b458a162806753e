import { getCalendars } from 'expo-localization';

import type { Clock } from './Clock';

export const systemClock: Clock = {
    getCurrentTime: () => Date.now(),
    // Hermes caches the zone until the app restarts, so Intl cannot be the source.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC'
};
