import type { ReminderPlatform } from './ReminderPlatform';

export function createReminderPlatform(): ReminderPlatform {
    return {};
}
