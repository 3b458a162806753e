import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { systemWidgetHost } from '@/widgets/systemWidgetHost';

import type { PlatformServices } from './PlatformServices';
import { unavailableBilling } from './billing/unavailableBilling';
import { createDeviceCalendarSource } from './calendars/createDeviceCalendarSource';
import { systemClock } from './clock/systemClock';
import { systemCommandSource } from './commands/systemCommandSource';
import { readAppConfig } from './config/readAppConfig';
import { getDesktopBridge } from './desktop/getDesktopBridge';
import { systemDocumentExchange } from './documents/systemDocumentExchange';
import { systemFileStore } from './files/systemFileStore';
import { systemGoogleAccess } from './google/systemGoogleAccess';
import { systemHaptics } from './haptics/systemHaptics';
import { pedometerHealth } from './health/pedometerHealth';
import { systemLifecycle } from './lifecycle/systemLifecycle';
import { readLocalePreferences } from './locale/readLocalePreferences';
import { systemNetwork } from './network/systemNetwork';
import { createSystemNotifier } from './notifications/createSystemNotifier';
import { systemPhotoPicker } from './photos/systemPhotoPicker';
import { systemPrinter } from './printing/systemPrinter';
import { createEventKitReminderStore } from './reminders/createEventKitReminderStore';
import { openSqlConnection } from './sql/openSqlConnection';
import { systemTokenStore } from './tokens/systemTokenStore';

export function createPlatform(): PlatformServices {
    // On the web the app also loads in Google's sign-in popup, where this call hands the result to the opening page.
    maybeCompleteAuthSession();
    return {
        billing: unavailableBilling,
        clock: systemClock,
        commandSource: systemCommandSource,
        config: readAppConfig(),
        desktopBridge: getDesktopBridge(),
        deviceCalendarSource: createDeviceCalendarSource(systemClock),
        documentExchange: systemDocumentExchange,
        fileStore: systemFileStore,
        generateId: randomUUID,
        google: systemGoogleAccess,
        haptics: systemHaptics,
        // Android's pedometer counts only while the app is open, so it has no daily totals.
        health: Platform.OS === 'ios' ? pedometerHealth : null,
        keyValueStore: AsyncStorage,
        lifecycle: systemLifecycle,
        localePreferences: readLocalePreferences(),
        network: systemNetwork,
        notifier: createSystemNotifier(),
        openSqlConnection,
        openSystemSettings: Platform.OS === 'web' ? null : () => void Linking.openSettings(),
        photoPicker: systemPhotoPicker,
        printer: systemPrinter,
        systemReminderStore: Platform.OS === 'ios' ? createEventKitReminderStore(systemClock) : null,
        tokenStore: systemTokenStore,
        widgetHost: systemWidgetHost
    };
}
