export type ReminderPlatform = Record<never, never>;
