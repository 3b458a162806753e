import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocalePreferences } from './LocalePreferences';

export function readLocalePreferences(): LocalePreferences {
    const [{ regionCode, measurementSystem }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    const isUnitedStates = regionCode === 'US';
    // Browsers can report null for any of these values. expo-localization numbers Sunday as 1.
    const weekday = firstWeekday ?? (isUnitedStates ? Weekday.SUNDAY : Weekday.MONDAY);
    const usesPounds = measurementSystem === null ? isUnitedStates : measurementSystem === 'us';
    return {
        weekStart: weekday === Weekday.SUNDAY ? 7 : weekday - 1,
        clockFormat: (uses24hourClock ?? !isUnitedStates) ? '24h' : '12h',
        weightUnit: usesPounds ? 'lb' : 'kg',
        isMonthFirst: isUnitedStates
    };
}
