import { formatRelativeDay, formatTime } from '@/domain/dates/dateLabels';
import { describeRule } from '@/domain/events/recurrence/describeRule';
import { joinDetails } from '@/lib/joinDetails';
import type { Day } from '@/schemas/fields';
import type { Reminder } from '@/schemas/reminders/reminder';
import type { ClockFormat } from '@/schemas/settings/settings';

import { buildRuleAnchor } from './reminderRecurrence';

export const reminderSections = ['overdue', 'today', 'upcoming', 'undated'] as const;

export function getReminderSection({ dueDate }: Reminder, today: Day): (typeof reminderSections)[number] {
    if (dueDate === null) {
        return 'undated';
    }
    if (dueDate === today) {
        return 'today';
    }
    return dueDate < today ? 'overdue' : 'upcoming';
}

/** "Tomorrow · 09:00 · Every day". */
export function describeReminder(
    { dueDate, time, repeatRule, anchorDate }: Reminder,
    today: Day,
    clockFormat: ClockFormat
): string {
    return joinDetails(
        dueDate && formatRelativeDay(dueDate, today),
        time && formatTime(time, clockFormat),
        repeatRule && anchorDate && describeRule(repeatRule, buildRuleAnchor(anchorDate))
    );
}
