import type { PermissionGate } from '../reminders/PermissionStatus';

export interface LocalNotification {
    /** Derived from the other fields, so a changed notification is a different one. */
    id: string;
    /** Epoch milliseconds. */
    fireTime: number;
    title: string;
    body: string;
    /** The link that a tap opens. */
    path: string;
}

export interface Notifier extends PermissionGate {
    /** Returns the ids of the notifications that have not fired yet. */
    listPendingIds: () => Promise<string[]>;
    scheduleNotification: (notification: LocalNotification) => Promise<void>;
    cancelNotification: (id: string) => Promise<void>;
    /** Reports each tap, including one that launched the app. Returns a function that unsubscribes. */
    subscribeToTaps: (listener: (path: string) => void) => () => void;
}
