import { createEventKitReminderStore } from '@/platform/reminders/createEventKitReminderStore';

import { createTestPlatform, type TestClockOptions } from './createTestPlatform';
import { resetEventKit } from './eventKitMock';

jest.mock('expo-calendar', () => jest.requireActual<object>('./eventKitMock'));
jest.mock('expo-calendar/legacy', () => jest.requireActual<object>('./eventKitMock'));

/** A test device with the real iOS reminders store, on an empty mock of EventKit. */
export function createEventKitPlatform(clockOptions?: TestClockOptions) {
    resetEventKit();
    const platform = createTestPlatform(clockOptions);
    return { ...platform, systemReminderStore: createEventKitReminderStore(platform.clock) };
}
