import type { PlatformServices } from '@/platform/PlatformServices';
import { createEventKitReminderStore } from '@/platform/reminders/createEventKitReminderStore';

import type { Scenario } from '../scenarios/scenarios';

import { createRecordingNotifier } from './createRecordingNotifier';

export function createReminderStandIns(platform: PlatformServices, scenarios: Scenario[]): Partial<PlatformServices> {
    if (!scenarios.includes('permission-denied')) {
        return {};
    }
    return {
        notifier: createRecordingNotifier('denied'),
        systemReminderStore: {
            ...createEventKitReminderStore(platform.clock),
            getPermission: async () => 'denied',
            requestPermission: async () => 'denied'
        }
    };
}
