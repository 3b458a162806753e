import { z } from 'zod';

import { timeSchema } from '@/schemas/fields';

export const notificationTopics = ['events', 'reminders', 'assignments', 'exams', 'logPrompt'] as const;
export type NotificationTopic = (typeof notificationTopics)[number];

export const notificationPreferencesSchema = z.object({
    disabledTopics: z.array(z.enum(notificationTopics)),
    logPromptTime: timeSchema,
    /** The app asks by itself only once; after that, the user asks from Settings. */
    hasRequestedPermission: z.boolean()
});

export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const defaultNotificationPreferences: NotificationPreferences = {
    disabledTopics: ['logPrompt'],
    logPromptTime: '21:00',
    hasRequestedPermission: false
};
