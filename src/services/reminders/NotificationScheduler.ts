import { Mutex } from 'async-mutex';
import debounce from 'lodash/debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DatabaseChange } from '@/database/Database';
import { logError } from '@/lib/logError';
import type { LocalNotification, Notifier } from '@/platform/notifications/Notifier';
import type { PermissionStatus } from '@/platform/reminders/PermissionStatus';
import {
    defaultNotificationPreferences,
    type NotificationPreferences,
    notificationPreferencesSchema
} from '@/schemas/reminders/notificationPreferences';
import type { CoreServices } from '@/services/CoreServices';
import { loadPersistedStore } from '@/stores/loadPersistedStore';

import { listEnabledSources, planNotifications } from './planNotifications';

const RECONCILE_DELAY_MS = 300;

export interface NotificationScheduler {
    preferencesStore: StoreApi<NotificationPreferences>;
    /** `permission` is null until it has been read. */
    permissionStore: StoreApi<{ permission: PermissionStatus | null }>;
    requestPermission: () => Promise<void>;
    /** Makes the system's pending notifications equal to those that the data calls for. */
    reconcileNotifications: () => Promise<void>;
    /** Reconciles whenever the data, the settings, the day or the foreground change. Returns a function that stops. */
    startScheduling: () => () => void;
}

async function applyPlan(notifier: Notifier, plan: LocalNotification[], getCurrentTime: () => number) {
    const pendingIds = await notifier.listPendingIds();
    // Cancelling first keeps the number of pending notifications below the system's limit.
    for (const id of pendingIds.filter((pendingId) => !plan.some((notification) => notification.id === pendingId))) {
        await notifier.cancelNotification(id);
    }
    for (const notification of plan.filter(({ id }) => !pendingIds.includes(id))) {
        if (notification.fireTime > getCurrentTime()) {
            await notifier.scheduleNotification(notification);
        }
    }
}

export async function loadNotificationScheduler({
    platform,
    database,
    clockStore,
    settingsStore
}: CoreServices): Promise<NotificationScheduler> {
    const { notifier, clock, lifecycle, keyValueStore } = platform;
    const preferencesStore = await loadPersistedStore(keyValueStore, {
        key: 'notificationPreferences',
        schema: notificationPreferencesSchema,
        defaults: defaultNotificationPreferences
    });
    const permissionStore = createStore<{ permission: PermissionStatus | null }>(() => ({ permission: null }));
    const mutex = new Mutex();
    /** Only the user's own action prompts for permission: never a launch, or a record that arrives by sync. */
    let hasUserChange = false;

    function readPlan() {
        const query = {
            ...preferencesStore.getState(),
            currentTime: clock.getCurrentTime(),
            timeZone: clock.getTimeZone(),
            clockFormat: settingsStore.getState().clockFormat
        };
        return database.runQuery((orm) => planNotifications(orm, query));
    }

    async function resolvePermission(): Promise<PermissionStatus> {
        const canPrompt = hasUserChange && !preferencesStore.getState().hasRequestedPermission;
        hasUserChange = false;
        const permission = await notifier.getPermission();
        if (permission !== 'undetermined' || !canPrompt || (await readPlan()).length === 0) {
            return permission;
        }
        preferencesStore.setState({ hasRequestedPermission: true });
        return notifier.requestPermission();
    }

    function reconcileNotifications() {
        return mutex.runExclusive(async () => {
            const permission = await resolvePermission();
            permissionStore.setState({ permission });
            if (permission === 'granted') {
                await applyPlan(notifier, await readPlan(), clock.getCurrentTime);
            }
        });
    }

    function startScheduling() {
        const scheduleReconcile = debounce(() => {
            reconcileNotifications().catch((error) => logError('Reconciling notifications', error));
        }, RECONCILE_DELAY_MS);

        function handleChange(isByUser: boolean) {
            hasUserChange ||= isByUser;
            scheduleReconcile();
        }

        function handleDatabaseChange({ changedTables, recordChanges }: DatabaseChange) {
            const tables = listEnabledSources(preferencesStore.getState()).flatMap((source) => source.tables);
            if (tables.some((table) => changedTables.has(table))) {
                handleChange(recordChanges.length > 0);
            }
        }

        scheduleReconcile();
        const stopFunctions = [
            database.subscribeToChanges(handleDatabaseChange),
            preferencesStore.subscribe(() => handleChange(true)),
            settingsStore.subscribe(
                ({ clockFormat }, previous) => clockFormat !== previous.clockFormat && scheduleReconcile()
            ),
            clockStore.subscribe(
                ({ today, timeZone }, previous) =>
                    (today !== previous.today || timeZone !== previous.timeZone) && scheduleReconcile()
            ),
            // Timers stop in the background, so a change made just before leaving is applied at once.
            lifecycle.subscribeToForeground((isForeground) =>
                isForeground ? scheduleReconcile() : scheduleReconcile.flush()
            ),
            () => scheduleReconcile.cancel()
        ];
        return () => stopFunctions.forEach((stop) => stop());
    }

    return {
        preferencesStore,
        permissionStore,
        reconcileNotifications,
        startScheduling,
        requestPermission: () => notifier.requestPermission().then(reconcileNotifications)
    };
}
