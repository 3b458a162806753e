export interface Clock {
    /** Returns epoch milliseconds. */
    getCurrentTime: () => number;
    /** Returns the device's IANA time zone. */
    getTimeZone: () => string;
}
