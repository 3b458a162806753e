/** The device's regional preferences, which are the defaults of the matching settings. */
export interface LocalePreferences {
    /** An ISO weekday: 1 is Monday and 7 is Sunday. */
    weekStart: number;
    clockFormat: '12h' | '24h';
    weightUnit: 'kg' | 'lb';
    /** True where 3/4 means 4 March rather than 3 April. */
    isMonthFirst: boolean;
}
