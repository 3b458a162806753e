import type { LocalNotification, Notifier } from '@/platform/notifications/Notifier';
import type { PermissionStatus } from '@/platform/reminders/PermissionStatus';

/** A notifier that shows nothing and records what the app asks of it. An undetermined permission is granted on request. */
export function createRecordingNotifier(initialPermission: PermissionStatus = 'granted') {
    const pendingById = new Map<string, LocalNotification>();
    const tapListeners = new Set<(path: string) => void>();
    const state = { permission: initialPermission, requestCount: 0, scheduleCount: 0 };
    let launchPath: string | null = null;

    const notifier: Notifier = {
        getPermission: async () => state.permission,
        async requestPermission() {
            state.requestCount++;
            state.permission = state.permission === 'denied' ? 'denied' : 'granted';
            return state.permission;
        },
        listPendingIds: async () => [...pendingById.keys()],
        async scheduleNotification(notification) {
            state.scheduleCount++;
            pendingById.set(notification.id, notification);
        },
        cancelNotification: async (id) => void pendingById.delete(id),
        subscribeToTaps(listener) {
            tapListeners.add(listener);
            if (launchPath) {
                listener(launchPath);
                launchPath = null;
            }
            return () => void tapListeners.delete(listener);
        }
    };

    /** Removes and returns the notifications that are due at `currentTime`. */
    function fireDueNotifications(currentTime: number): LocalNotification[] {
        const dueNotifications = [...pendingById.values()].filter(({ fireTime }) => fireTime <= currentTime);
        dueNotifications.forEach(({ id }) => pendingById.delete(id));
        return dueNotifications;
    }

    /** A tap while the app is closed is reported when it opens. */
    function tapNotification(path: string) {
        launchPath = tapListeners.size === 0 ? path : null;
        tapListeners.forEach((listener) => listener(path));
    }

    return { ...notifier, state, fireDueNotifications, tapNotification, listPending: () => [...pendingById.values()] };
}
