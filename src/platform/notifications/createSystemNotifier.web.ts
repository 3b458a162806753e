import { MINUTE_MS } from '@/constants/time';

import type { LocalNotification, Notifier } from './Notifier';

const statuses = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

/** Browsers cannot schedule a notification, so these fire from timers while the app is open. */
export function createSystemNotifier(): Notifier {
    // A Safari tab on an iPhone has no Notification API.
    const isSupported = 'Notification' in window;
    const timersById = new Map<string, ReturnType<typeof setTimeout>>();
    const tapListeners = new Set<(path: string) => void>();

    function showNotification({ id, title, body, path }: LocalNotification) {
        const notification = new Notification(title, { body, tag: id, icon: '/icons/icon-192.png' });
        notification.onclick = () => {
            window.focus();
            notification.close();
            tapListeners.forEach((listener) => listener(path));
        };
    }

    function showWhenDue(notification: LocalNotification) {
        const delay = notification.fireTime - Date.now();
        if (delay > 0) {
            // A timer pauses while the computer sleeps, and overflows after 24 days.
            timersById.set(
                notification.id,
                setTimeout(() => showWhenDue(notification), Math.min(delay, MINUTE_MS))
            );
        } else {
            timersById.delete(notification.id);
            showNotification(notification);
        }
    }

    return {
        getPermission: async () => (isSupported ? statuses[Notification.permission] : 'denied'),
        requestPermission: async () => (isSupported ? statuses[await Notification.requestPermission()] : 'denied'),
        listPendingIds: async () => [...timersById.keys()],
        scheduleNotification: async (notification) => showWhenDue(notification),
        async cancelNotification(id) {
            clearTimeout(timersById.get(id));
            timersById.delete(id);
        },
        subscribeToTaps(listener) {
            tapListeners.add(listener);
            return () => void tapListeners.delete(listener);
        }
    };
}
