import type { DesktopBridge } from '@protocol/desktop';

import type { Notifier } from './notifications/Notifier';
import type { SystemReminderStore } from './reminders/ReminderStore';

export interface ReminderPlatform {
    /** Null outside the desktop shell. */
    desktopBridge: DesktopBridge | null;
    notifier: Notifier;
    /** Null everywhere but on iOS. */
    systemReminderStore: SystemReminderStore | null;
}
