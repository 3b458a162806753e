import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/Database';
import { replaceSystemReminderCache } from '@/database/reminders/reminderRepository';
import { logError } from '@/lib/logError';
import type { PermissionStatus } from '@/platform/reminders/PermissionStatus';
import type { ReminderStore, RevertWrite, SystemReminderStore } from '@/platform/reminders/ReminderStore';
import type { Reminder } from '@/schemas/reminders/reminder';

export class ReminderPermissionError extends Error {
    constructor() {
        super('Permission for the system reminders store is not granted');
    }
}

export interface SystemReminderState {
    /** Null until it has been read, and where there is no system store. */
    permission: PermissionStatus | null;
    hasRefreshFailed: boolean;
}

export interface SystemReminderCache extends ReminderStore {
    /** Reads the permission and the reminders again. It never rejects, and a failure keeps the cached reminders. */
    refreshCache: () => Promise<void>;
    requestAccess: () => Promise<void>;
}

export function createSystemReminderStateStore(): StoreApi<SystemReminderState> {
    return createStore<SystemReminderState>(() => ({ permission: null, hasRefreshFailed: false }));
}

/** Mirrors `systemStore` into SQLite, where screens query it. Writes go to `systemStore` and then refresh the cache. */
export function createSystemReminderCache(
    systemStore: SystemReminderStore,
    database: Database,
    stateStore: StoreApi<SystemReminderState>
): SystemReminderCache {
    // The store reads a reminder before it completes it, so two overlapping calls would complete two occurrences.
    const mutex = new Mutex();
    let cachedReminders: Reminder[] | undefined;

    async function copyReminders() {
        const permission = await systemStore.getPermission();
        const reminders = permission === 'granted' ? await systemStore.listReminders() : [];
        if (!isEqual(reminders, cachedReminders)) {
            await database.runTransaction((transaction) => replaceSystemReminderCache(transaction, reminders));
            cachedReminders = reminders;
        }
        stateStore.setState({ permission, hasRefreshFailed: false });
    }

    function refreshCache() {
        return mutex.runExclusive(copyReminders).catch((error) => {
            logError('Reading the system reminders', error);
            stateStore.setState({ hasRefreshFailed: true });
        });
    }

    function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
        return mutex
            .runExclusive(async () => {
                if ((await systemStore.requestPermission()) !== 'granted') {
                    throw new ReminderPermissionError();
                }
                return write();
            })
            .finally(refreshCache);
    }

    async function runRevertibleWrite(write: () => Promise<RevertWrite>): Promise<RevertWrite> {
        const revertWrite = await runWrite(write);
        return revertWrite && (() => runWrite(revertWrite));
    }

    return {
        refreshCache,
        requestAccess: () => systemStore.requestPermission().then(refreshCache),
        createReminder: (draft) => runRevertibleWrite(() => systemStore.createReminder(draft)),
        updateReminder: (systemId, changes) => runWrite(() => systemStore.updateReminder(systemId, changes)),
        completeReminder: (systemId, dueDate) =>
            runRevertibleWrite(() => systemStore.completeReminder(systemId, dueDate)),
        deleteReminder: (systemId) => runRevertibleWrite(() => systemStore.deleteReminder(systemId))
    };
}
