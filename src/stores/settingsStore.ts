import type { StoreApi } from 'zustand/vanilla';

import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import type { PlatformServices } from '@/platform/PlatformServices';
import { type Settings, settingsSchema } from '@/schemas/settings/settings';

import { loadPersistedStore } from './loadPersistedStore';

export type SettingsStore = StoreApi<Settings>;

export function loadSettingsStore({ keyValueStore, localePreferences }: PlatformServices): Promise<SettingsStore> {
    return loadPersistedStore<Settings>(keyValueStore, {
        key: 'settings',
        schema: settingsSchema,
        defaults: {
            theme: 'system',
            weekStart: localePreferences.weekStart,
            clockFormat: localePreferences.clockFormat,
            weightUnit: localePreferences.weightUnit,
            calendarMode: 'month',
            showWeekNumbers: false,
            hiddenCategoryNames: [],
            defaultCalendarId: LOCAL_CALENDAR_ID,
            hiddenCalendarIds: []
        }
    });
}
