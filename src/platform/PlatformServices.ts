import type { LogPlatform } from './LogPlatform';
import type { PremiumPlatform } from './PremiumPlatform';
import type { ReminderPlatform } from './ReminderPlatform';
import type { SyncPlatform } from './SyncPlatform';
import type { DeviceCalendarSource } from './calendars/CalendarSource';
import type { Clock } from './clock/Clock';
import type { CommandSource } from './commands/CommandSource';
import type { AppConfig } from './config/AppConfig';
import type { DocumentExchange } from './documents/DocumentExchange';
import type { GoogleAccess } from './google/GoogleAccess';
import type { Haptics } from './haptics/Haptics';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { LocalePreferences } from './locale/LocalePreferences';
import type { SqlConnection } from './sql/SqlConnection';
import type { KeyValueStore } from './storage/KeyValueStore';

/** Everything that the app needs from the device. Each entry point builds one and hands it to `App`. */
export interface PlatformServices extends SyncPlatform, LogPlatform, ReminderPlatform, PremiumPlatform {
    config: AppConfig;
    clock: Clock;
    /** Null on phones and tablets. */
    commandSource: CommandSource | null;
    /** Null on the desktop. */
    deviceCalendarSource: DeviceCalendarSource | null;
    google: GoogleAccess;
    documentExchange: DocumentExchange;
    /** Returns a random uuid. */
    generateId: () => string;
    haptics: Haptics;
    keyValueStore: KeyValueStore;
    lifecycle: AppLifecycle;
    localePreferences: LocalePreferences;
    openSqlConnection: () => Promise<SqlConnection>;
    /** Opens this app's page in the system settings. Null where there is none. */
    openSystemSettings: (() => void) | null;
}
