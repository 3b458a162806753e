import type { StoreApi } from 'zustand/vanilla';

import type { ReminderStore } from '@/platform/reminders/ReminderStore';
import type { Reminder } from '@/schemas/reminders/reminder';
import type { AreaServices, CoreServices } from '@/services/CoreServices';

import { loadNotificationScheduler, type NotificationScheduler } from './NotificationScheduler';
import {
    createSystemReminderCache,
    createSystemReminderStateStore,
    type SystemReminderCache,
    type SystemReminderState
} from './SystemReminderCache';
import { createLocalReminderStore } from './createLocalReminderStore';

export interface ReminderServices extends AreaServices {
    /** Receives new reminders: the system's store where there is one. */
    defaultStore: ReminderStore;
    getOwningStore: (reminder: Reminder) => ReminderStore;
    systemCache: SystemReminderCache | null;
    systemStateStore: StoreApi<SystemReminderState>;
    notifications: NotificationScheduler;
}

export async function createReminderServices(core: CoreServices): Promise<ReminderServices> {
    const { systemReminderStore, lifecycle } = core.platform;
    const localStore = createLocalReminderStore(core);
    const systemStateStore = createSystemReminderStateStore();
    const systemCache =
        systemReminderStore && createSystemReminderCache(systemReminderStore, core.database, systemStateStore);
    const defaultStore = systemCache ?? localStore;
    const notifications = await loadNotificationScheduler(core);
    return {
        defaultStore,
        getOwningStore: ({ storeKind }) => (storeKind === 'local' ? localStore : defaultStore),
        systemCache,
        systemStateStore,
        notifications,
        startBackgroundWork() {
            void systemCache?.refreshCache();
            // The system store has no change listener.
            const unsubscribe = lifecycle.subscribeToForeground((isForeground) => {
                if (isForeground) {
                    void systemCache?.refreshCache();
                }
            });
            const stopScheduling = notifications.startScheduling();
            return () => {
                unsubscribe();
                stopScheduling();
            };
        }
    };
}
