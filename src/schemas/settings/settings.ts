import { z } from 'zod';

import { weekdaySchema } from '@/schemas/fields';

export const themePreferences = ['system', 'light', 'dark'] as const;
export const clockFormats = ['12h', '24h'] as const;
export const weightUnits = ['kg', 'lb'] as const;
export const calendarModes = ['month', 'week', 'day', 'year', 'agenda'] as const;

export type ClockFormat = (typeof clockFormats)[number];
export type WeightUnit = (typeof weightUnits)[number];
export type CalendarMode = (typeof calendarModes)[number];

/** Per-device settings, which never sync. */
export const settingsSchema = z.object({
    theme: z.enum(themePreferences),
    weekStart: weekdaySchema,
    clockFormat: z.enum(clockFormats),
    weightUnit: z.enum(weightUnits),
    calendarMode: z.enum(calendarModes),
    showWeekNumbers: z.boolean(),
    hiddenCategoryNames: z.array(z.string()),
    defaultCalendarId: z.string(),
    hiddenCalendarIds: z.array(z.string())
});

export type Settings = z.infer<typeof settingsSchema>;
