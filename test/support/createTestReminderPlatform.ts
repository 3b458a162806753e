import type { ReminderPlatform } from '@/platform/ReminderPlatform';

import { createRecordingNotifier } from '../../dev/standIns/createRecordingNotifier';

export function createTestReminderPlatform(): ReminderPlatform & {
    notifier: ReturnType<typeof createRecordingNotifier>;
} {
    return { desktopBridge: null, notifier: createRecordingNotifier(), systemReminderStore: null };
}
