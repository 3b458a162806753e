export interface AppLifecycle {
    /** Calls `listener` when the app enters or leaves the foreground. Returns a function that unsubscribes. */
    subscribeToForeground: (listener: (isForeground: boolean) => void) => () => void;
}
