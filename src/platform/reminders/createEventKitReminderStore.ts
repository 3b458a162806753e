import {
    EntityTypes,
    ExpoCalendarReminder,
    getCalendars,
    getRemindersPermissions,
    ReminderStatus,
    requestRemindersPermissions
} from 'expo-calendar';
// Only the legacy function can create a reminder in the user's default list.
import { createReminderAsync } from 'expo-calendar/legacy';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { Clock } from '@/platform/clock/Clock';

import { convertPermissionResponse } from './PermissionStatus';
import type { SystemReminderStore } from './ReminderStore';
import { convertChangesToEventKit, convertFromEventKit, type EventKitDetails } from './eventKitReminders';

const COMPLETED_HISTORY_MS = 30 * DAY_MS;

async function listAllReminders(status: ReminderStatus, completedAfter: Date | null = null) {
    const calendars = await getCalendars(EntityTypes.REMINDER);
    const lists = await Promise.all(calendars.map((calendar) => calendar.listReminders(completedAfter, null, status)));
    return lists.flat();
}

/** The reminders store of iOS. */
export function createEventKitReminderStore({ getTimeZone, getCurrentTime }: Clock): SystemReminderStore {
    /** The properties of a native object are live, so Undo needs a copy. */
    function copyDetails(reminder: ExpoCalendarReminder): EventKitDetails {
        const { title, notes, location, url, alarms, recurrenceRule, startDate, dueDate, completed } = reminder;
        const allDay = convertFromEventKit(reminder, getTimeZone()).time === null;
        return { title, notes, location, url, alarms, recurrenceRule, startDate, dueDate, completed, allDay };
    }

    /** Completing a repeating reminder advances it, and leaves the completed occurrence under a new id. */
    async function deleteCompletedCopy(systemId: string, { title, dueDate }: EventKitDetails, completionTime: number) {
        const candidates = await listAllReminders(ReminderStatus.COMPLETED, new Date(completionTime - MINUTE_MS));
        await candidates
            .find((other) => other.id !== systemId && other.title === title && other.dueDate === dueDate)
            ?.delete();
    }

    return {
        getPermission: async () => convertPermissionResponse(await getRemindersPermissions()),
        requestPermission: async () => convertPermissionResponse(await requestRemindersPermissions()),
        async listReminders() {
            const reminders = [
                ...(await listAllReminders(ReminderStatus.INCOMPLETE)),
                ...(await listAllReminders(ReminderStatus.COMPLETED, new Date(getCurrentTime() - COMPLETED_HISTORY_MS)))
            ];
            return reminders.map((reminder) => convertFromEventKit(reminder, getTimeZone()));
        },
        async createReminder(draft) {
            const systemId = await createReminderAsync(null, convertChangesToEventKit(draft, {}, getTimeZone()));
            return async () => (await ExpoCalendarReminder.get(systemId)).delete();
        },
        async updateReminder(systemId, changes) {
            const reminder = await ExpoCalendarReminder.get(systemId);
            await reminder.update(convertChangesToEventKit(changes, reminder, getTimeZone()));
        },
        async completeReminder(systemId, expectedDueDate) {
            const reminder = await ExpoCalendarReminder.get(systemId);
            if (reminder.completed || convertFromEventKit(reminder, getTimeZone()).dueDate !== expectedDueDate) {
                return null;
            }
            const details = copyDetails(reminder);
            const completionTime = getCurrentTime();
            await reminder.update({ completed: true });
            if (!details.recurrenceRule) {
                return () => reminder.update({ completed: false });
            }
            return async () => {
                await (await ExpoCalendarReminder.get(systemId)).update(details);
                await deleteCompletedCopy(systemId, details, completionTime);
            };
        },
        async deleteReminder(systemId) {
            const reminder = await ExpoCalendarReminder.get(systemId);
            const { calendarId = null } = reminder;
            const details = copyDetails(reminder);
            await reminder.delete();
            return async () => void (await createReminderAsync(calendarId, details));
        }
    };
}
