import type { WidgetHost } from '@/widgets/WidgetHost';
import type { DesktopBridge } from '@protocol/desktop';

import type { Billing } from './billing/Billing';
import type { DeviceCalendarSource } from './calendars/CalendarSource';
import type { Clock } from './clock/Clock';
import type { CommandSource } from './commands/CommandSource';
import type { AppConfig } from './config/AppConfig';
import type { DocumentExchange } from './documents/DocumentExchange';
import type { FileStore } from './files/FileStore';
import type { GoogleAccess } from './google/GoogleAccess';
import type { Haptics } from './haptics/Haptics';
import type { Health } from './health/Health';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { LocalePreferences } from './locale/LocalePreferences';
import type { Network } from './network/Network';
import type { Notifier } from './notifications/Notifier';
import type { PhotoPicker } from './photos/PhotoPicker';
import type { Printer } from './printing/Printer';
import type { SystemReminderStore } from './reminders/ReminderStore';
import type { SqlConnection } from './sql/SqlConnection';
import type { KeyValueStore } from './storage/KeyValueStore';
import type { TokenStore } from './tokens/TokenStore';

/** Everything that the app needs from the device. Each entry point builds one and hands it to `App`. */
export interface PlatformServices {
    billing: Billing;
    clock: Clock;
    /** Null on phones and tablets. */
    commandSource: CommandSource | null;
    config: AppConfig;
    /** Null outside the desktop shell. */
    desktopBridge: DesktopBridge | null;
    /** Null on the desktop. */
    deviceCalendarSource: DeviceCalendarSource | null;
    documentExchange: DocumentExchange;
    fileStore: FileStore;
    /** Returns a random uuid. */
    generateId: () => string;
    google: GoogleAccess;
    haptics: Haptics;
    /** Null where the system keeps no step history. */
    health: Health | null;
    keyValueStore: KeyValueStore;
    lifecycle: AppLifecycle;
    localePreferences: LocalePreferences;
    network: Network;
    notifier: Notifier;
    openSqlConnection: () => Promise<SqlConnection>;
    /** Opens this app's page in the system settings. Null where there is none. */
    openSystemSettings: (() => void) | null;
    photoPicker: PhotoPicker;
    printer: Printer;
    /** Null everywhere but on iOS. */
    systemReminderStore: SystemReminderStore | null;
    tokenStore: TokenStore;
    /** Null where the system has no widgets. */
    widgetHost: WidgetHost | null;
}
