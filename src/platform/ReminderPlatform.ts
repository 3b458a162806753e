import type { Notifier } from './notifications/Notifier';
import type { SystemReminderStore } from './reminders/ReminderStore';

export interface ReminderPlatform {
    notifier: Notifier;
    /** Null everywhere but on iOS. */
    systemReminderStore: SystemReminderStore | null;
}
