import type { Alarm, ExpoCalendarReminder, ModifiableReminderProperties } from 'expo-calendar';

import { convertEpochToLocal, convertLocalToInstant } from '@/domain/dates/timeZones';
import { clampToMonthEnd } from '@/domain/reminders/reminderRecurrence';
import { i18n } from '@/lib/i18n';
import type { Reminder } from '@/schemas/reminders/reminder';

import type { ReminderChanges } from './ReminderStore';
import { convertFromEventKitRule, convertToEventKitRule } from './eventKitRules';

const MIDNIGHT = '00:00';

/** The native module reads `allDay` with every date, although the library's update type omits it. */
export type EventKitDetails = Partial<ModifiableReminderProperties & Pick<ExpoCalendarReminder, 'id' | 'allDay'>>;

function isDueTimeAlarm({ absoluteDate }: Alarm, { dueDate }: EventKitDetails): boolean {
    return Boolean(absoluteDate && dueDate && Date.parse(absoluteDate) === new Date(dueDate).getTime());
}

export function convertFromEventKit(details: EventKitDetails, timeZone: string): Reminder {
    const [start, due] = [details.startDate, details.dueDate].map((date) =>
        date ? convertEpochToLocal(new Date(date).getTime(), timeZone) : null
    );
    // The `allDay` getter misses date-only values, so local midnight without an alarm means that there is no time.
    const hasTime = due?.time !== MIDNIGHT || details.alarms?.some((alarm) => isDueTimeAlarm(alarm, details));
    const dueDate = due?.day ?? null;
    return {
        systemId: details.id ?? '',
        storeKind: 'system',
        title: details.title?.trim() || i18n.t('notes.untitled'),
        // Other apps can omit the start date, or leave it after the due date.
        startDate: start && (dueDate === null || start.day < dueDate) ? start.day : dueDate,
        dueDate,
        anchorDate: dueDate,
        time: due && hasTime ? due.time : null,
        repeatRule: details.recurrenceRule ? convertFromEventKitRule(details.recurrenceRule, timeZone) : null,
        done: details.completed ?? false
    };
}

/** Returns the properties that apply `changes` to `details`. Whatever the app does not edit is left out, and so kept. */
export function convertChangesToEventKit(
    changes: ReminderChanges,
    details: EventKitDetails,
    timeZone: string
): EventKitDetails {
    const { startDate, dueDate, time, repeatRule } = { ...convertFromEventKit(details, timeZone), ...changes };
    const update: EventKitDetails = { title: changes.title, completed: changes.done };
    if (dueDate && ('startDate' in changes || 'dueDate' in changes || 'time' in changes)) {
        const dueInstant = convertLocalToInstant({ day: dueDate, time: time ?? MIDNIGHT }, timeZone);
        update.startDate = convertLocalToInstant({ day: startDate ?? dueDate, time: MIDNIGHT }, timeZone);
        update.dueDate = dueInstant;
        update.allDay = time === null;
        // EventKit adds no alarm by itself.
        const otherAlarms = details.alarms?.filter((alarm) => !isDueTimeAlarm(alarm, details)) ?? [];
        update.alarms = time ? [...otherAlarms, { absoluteDate: dueInstant }] : otherAlarms;
    }
    // A monthly rule names the due date's day when it clamps to the end of the month.
    if (dueDate && ('repeatRule' in changes || 'dueDate' in changes)) {
        update.recurrenceRule =
            repeatRule === null
                ? null
                : convertToEventKitRule(clampToMonthEnd(repeatRule, dueDate), { allDay: true, timeZone });
    }
    return update;
}
