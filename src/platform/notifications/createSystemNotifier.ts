import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';

import { convertPermissionResponse } from '../reminders/PermissionStatus';

import type { Notifier } from './Notifier';

const CHANNEL_ID = 'alerts';

/** Android shows neither the permission prompt nor a notification until the channel exists. */
async function createChannel() {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: i18n.t('reminders.notifications.channel'),
            importance: Notifications.AndroidImportance.HIGH
        });
    }
}

export function createSystemNotifier(): Notifier {
    // Without a handler, a notification that fires while the app is in the foreground is dropped.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false
        })
    });

    return {
        getPermission: async () => convertPermissionResponse(await Notifications.getPermissionsAsync()),
        async requestPermission() {
            await createChannel();
            return convertPermissionResponse(await Notifications.requestPermissionsAsync());
        },
        listPendingIds: async () =>
            (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier),
        async scheduleNotification({ id, fireTime, title, body, path }) {
            await createChannel();
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: true, data: { path } },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.DATE,
                    date: fireTime,
                    channelId: CHANNEL_ID
                }
            });
        },
        cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
        subscribeToTaps(listener) {
            function handleResponse(response: Notifications.NotificationResponse | null) {
                const path = response?.notification.request.content.data?.path;
                if (typeof path === 'string') {
                    Notifications.clearLastNotificationResponse();
                    listener(path);
                }
            }
            handleResponse(Notifications.getLastNotificationResponse());
            const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
            return () => subscription.remove();
        }
    };
}
