import { randomUUID } from 'node:crypto';

import { convertLocalToInstant } from '@/domain/dates/timeZones';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { AppConfig } from '@/platform/config/AppConfig';
import type { LocalePreferences } from '@/platform/locale/LocalePreferences';
import type { PickedPhoto } from '@/platform/photos/PhotoPicker';
import type { Day, Instant, Time } from '@/schemas/fields';
import type { WidgetSnapshot } from '@/schemas/widgets/widgetSnapshot';

import { openNodeSqlConnection } from '../../dev/node/openNodeSqlConnection';
import { createRecordingNotifier } from '../../dev/standIns/createRecordingNotifier';

import { createFakeCalendarSource } from './createFakeCalendarSource';
import { createTestBilling } from './createTestBilling';
import { createTestDocumentExchange } from './createTestDocumentExchange';
import { createTestNetwork } from './createTestNetwork';
import { createMemoryFileStore, createMemoryKeyValueStore, createMemoryTokenStore } from './memoryStores';

export interface TestClockOptions {
    currentDate?: Day;
    currentTime?: Time;
    timeZone?: string;
}

/** A clock that stands still until a test calls `setClock`. It starts on Thursday 14 January 2027. */
export function createTestClock(options: TestClockOptions = {}) {
    const state = { currentDate: '2027-01-14', currentTime: '09:41', timeZone: 'Europe/London', ...options };
    return {
        getCurrentTime: () =>
            Date.parse(convertLocalToInstant({ day: state.currentDate, time: state.currentTime }, state.timeZone)),
        getTimeZone: () => state.timeZone,
        setClock: (changes: TestClockOptions) => void Object.assign(state, changes)
    };
}

function createTestLifecycle() {
    const listeners = new Set<(isForeground: boolean) => void>();
    return {
        subscribeToForeground: (listener: (isForeground: boolean) => void) => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        setForeground: (isForeground: boolean) => listeners.forEach((listener) => listener(isForeground))
    };
}

/** One simulated device. Its storage outlives an app, so rendering the app on it again is a restart. */
export function createTestPlatform(clockOptions: TestClockOptions = {}) {
    const sqlConnection = openNodeSqlConnection();
    const config: AppConfig = {};
    const localePreferences: LocalePreferences = {
        weekStart: 1,
        clockFormat: '24h',
        weightUnit: 'kg',
        isMonthFirst: false
    };
    const platform = {
        config,
        clock: createTestClock(clockOptions),
        commandSource: null,
        desktopBridge: null,
        deviceCalendarSource: createFakeCalendarSource(),
        google: {
            endpoints: {
                authorizationUrl: 'https://accounts.example.com',
                calendarApiUrl: 'https://calendar.example.com'
            },
            requestAuthorization: async () => ({ code: 'code', codeVerifier: 'v'.repeat(43) })
        },
        documentExchange: createTestDocumentExchange(),
        generateId: (): string => randomUUID(),
        haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
        keyValueStore: createMemoryKeyValueStore(),
        lifecycle: createTestLifecycle(),
        localePreferences,
        notifier: createRecordingNotifier(),
        openSqlConnection: async () => sqlConnection,
        openSystemSettings: jest.fn(),
        systemReminderStore: null as PlatformServices['systemReminderStore'],
        fileStore: createMemoryFileStore(),
        network: createTestNetwork(),
        tokenStore: createMemoryTokenStore(),
        billing: createTestBilling(),
        widgetHost: { publishSnapshot: jest.fn<Promise<void>, [WidgetSnapshot]>(async () => undefined) },
        health: {
            checkAvailability: jest.fn(async (): Promise<boolean> => true),
            checkPermission: jest.fn(async (): Promise<boolean> => true),
            requestPermission: jest.fn(async (): Promise<boolean> => true),
            getStepCount: jest.fn<Promise<number>, [Instant, Instant]>(async () => 0)
        },
        photoPicker: {
            pickFromLibrary: jest.fn(async (): Promise<PickedPhoto[]> => []),
            takePhoto: jest.fn(async (): Promise<PickedPhoto[] | 'denied'> => [])
        },
        printer: {
            printHtml: jest.fn<Promise<void>, [string]>(async () => undefined),
            sharePdf: jest.fn<Promise<void>, [string, string]>(async () => undefined)
        }
    } satisfies PlatformServices;
    return { ...platform, sqlConnection };
}

export type TestPlatform = ReturnType<typeof createTestPlatform>;
