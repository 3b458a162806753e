// Replaces expo-calendar's reminder functions with a model of EventKit, written from the library's iOS source.
import { randomUUID } from 'node:crypto';

import omitBy from 'lodash/omitBy';

import { DAY_MS, DAYS_PER_WEEK } from '@/constants/time';
import type { PermissionStatus } from '@/platform/reminders/PermissionStatus';
import type { EventKitDetails } from '@/platform/reminders/eventKitReminders';

export const EntityTypes = { REMINDER: 'reminder' };
export const Frequency = { DAILY: 'daily', WEEKLY: 'weekly', MONTHLY: 'monthly', YEARLY: 'yearly' };
export const ReminderStatus = { COMPLETED: 'completed', INCOMPLETE: 'incomplete' };

type MockReminder = EventKitDetails & {
    update: (details: EventKitDetails) => Promise<void>;
    delete: () => Promise<void>;
};

export const eventKit: { permission: PermissionStatus; reminders: MockReminder[] } = {
    permission: 'granted',
    reminders: []
};

export function resetEventKit(): void {
    eventKit.permission = 'granted';
    eventKit.reminders = [];
}

function addWeek(date: string | Date | undefined): string | undefined {
    return date && new Date(new Date(date).getTime() + DAYS_PER_WEEK * DAY_MS).toISOString();
}

/** Completing a repeating reminder keeps its id and leaves a completed copy. Every rule counts as weekly. */
async function updateReminder(reminder: MockReminder, details: EventKitDetails) {
    if (details.completed && reminder.recurrenceRule) {
        await createReminderAsync(null, { ...reminder, recurrenceRule: null, completed: true });
        Object.assign(reminder, { startDate: addWeek(reminder.startDate), dueDate: addWeek(reminder.dueDate) });
    } else {
        Object.assign(
            reminder,
            omitBy(details, (value) => value === undefined)
        );
    }
}

export async function createReminderAsync(_calendarId: string | null, details: EventKitDetails): Promise<string> {
    const id = randomUUID().toUpperCase();
    const reminder: MockReminder = {
        ...details,
        id,
        update: (changes) => updateReminder(reminder, changes),
        async delete() {
            eventKit.reminders = eventKit.reminders.filter((other) => other !== reminder);
        }
    };
    eventKit.reminders.push(reminder);
    return id;
}

export const ExpoCalendarReminder = {
    async get(id: string) {
        const reminder = eventKit.reminders.find((candidate) => candidate.id === id);
        if (!reminder) {
            throw new Error(`Reminder with id ${id} could not be found`);
        }
        return reminder;
    }
};

export const getCalendars = jest.fn(async () => [
    {
        listReminders: async (_start: Date | null, _end: Date | null, status: string) =>
            eventKit.reminders.filter(({ completed = false }) => completed === (status === ReminderStatus.COMPLETED))
    }
]);

export async function getRemindersPermissions() {
    return { granted: eventKit.permission === 'granted', canAskAgain: eventKit.permission !== 'denied' };
}

export function requestRemindersPermissions() {
    eventKit.permission = eventKit.permission === 'denied' ? 'denied' : 'granted';
    return getRemindersPermissions();
}
