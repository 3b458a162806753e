import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type { PlatformServices } from './PlatformServices';
import { createDeviceCalendarSource } from './calendars/createDeviceCalendarSource';
import { systemClock } from './clock/systemClock';
import { systemCommandSource } from './commands/systemCommandSource';
import { readAppConfig } from './config/readAppConfig';
import { createLogPlatform } from './createLogPlatform';
import { createPremiumPlatform } from './createPremiumPlatform';
import { createReminderPlatform } from './createReminderPlatform';
import { createSyncPlatform } from './createSyncPlatform';
import { systemDocumentExchange } from './documents/systemDocumentExchange';
import { systemGoogleAccess } from './google/systemGoogleAccess';
import { systemHaptics } from './haptics/systemHaptics';
import { systemLifecycle } from './lifecycle/systemLifecycle';
import { readLocalePreferences } from './locale/readLocalePreferences';
import { openSqlConnection } from './sql/openSqlConnection';

export function createPlatform(): PlatformServices {
    // On the web the app also loads in Google's sign-in popup, where this call hands the result to the opening page.
    maybeCompleteAuthSession();
    return {
        config: readAppConfig(),
        clock: systemClock,
        commandSource: systemCommandSource,
        deviceCalendarSource: createDeviceCalendarSource(systemClock),
        google: systemGoogleAccess,
        documentExchange: systemDocumentExchange,
        generateId: randomUUID,
        haptics: systemHaptics,
        keyValueStore: AsyncStorage,
        lifecycle: systemLifecycle,
        localePreferences: readLocalePreferences(),
        openSqlConnection,
        openSystemSettings: Platform.OS === 'web' ? null : () => void Linking.openSettings(),
        ...createSyncPlatform(),
        ...createLogPlatform(),
        ...createReminderPlatform(),
        ...createPremiumPlatform()
    };
}
