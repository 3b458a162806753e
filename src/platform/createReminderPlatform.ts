import { Platform } from 'react-native';

import type { ReminderPlatform } from './ReminderPlatform';
import { systemClock } from './clock/systemClock';
import { getDesktopBridge } from './desktop/getDesktopBridge';
import { createSystemNotifier } from './notifications/createSystemNotifier';
import { createEventKitReminderStore } from './reminders/createEventKitReminderStore';

export function createReminderPlatform(): ReminderPlatform {
    return {
        desktopBridge: getDesktopBridge(),
        notifier: createSystemNotifier(),
        systemReminderStore: Platform.OS === 'ios' ? createEventKitReminderStore(systemClock) : null
    };
}
