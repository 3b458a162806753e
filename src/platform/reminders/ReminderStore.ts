import type { Day } from '@/schemas/fields';
import type { Reminder, ReminderDraft } from '@/schemas/reminders/reminder';

import type { PermissionGate } from './PermissionStatus';

export type ReminderChanges = Partial<ReminderDraft & { done: false }>;

/** Reverts a write. Null when the write changed nothing. */
export type RevertWrite = (() => Promise<void>) | null;

/** The owner of reminders. Only a store moves a repeating reminder to its next occurrence. */
export interface ReminderStore {
    createReminder: (draft: ReminderDraft) => Promise<RevertWrite>;
    updateReminder: (systemId: string, changes: ReminderChanges) => Promise<void>;
    /** Does nothing unless the reminder is due on `expectedDueDate`, so a retry never completes a second occurrence. */
    completeReminder: (systemId: string, expectedDueDate: Day | null) => Promise<RevertWrite>;
    deleteReminder: (systemId: string) => Promise<RevertWrite>;
}

export interface SystemReminderStore extends ReminderStore, PermissionGate {
    /** Returns every open reminder, and those completed recently. */
    listReminders: () => Promise<Reminder[]>;
}
