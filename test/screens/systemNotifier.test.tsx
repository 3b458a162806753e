import * as Notifications from 'expo-notifications';

import { createSystemNotifier } from '@/platform/notifications/createSystemNotifier';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: true }),
    getLastNotificationResponse: () => ({ notification: { request: { content: { data: { path: '/log' } } } } }),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn()
}));

it('schedules a date trigger under the id of the notification', async () => {
    await createSystemNotifier().scheduleNotification({
        id: 'a',
        fireTime: 1000,
        title: 'Call',
        body: 'Due now',
        path: '/reminders/1'
    });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'a',
        content: { title: 'Call', body: 'Due now', sound: true, data: { path: '/reminders/1' } },
        trigger: { type: 'date', date: 1000, channelId: 'alerts' }
    });
});

it('treats a denial that can be asked again as undetermined', async () => {
    expect(await createSystemNotifier().getPermission()).toBe('undetermined');
});

it('reports the tap that launched the app', () => {
    const listener = jest.fn();

    createSystemNotifier().subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith('/log');
});
