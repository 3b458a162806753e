import { randomUUID } from 'node:crypto';

import type { LocalReminder } from '@/schemas/reminders/reminder';

/** The start and anchor dates default to the due date. */
export function buildReminder({ dueDate = '2027-01-14', ...fields }: Partial<LocalReminder> = {}): LocalReminder {
    return {
        id: randomUUID(),
        title: 'Renew passport',
        startDate: dueDate,
        dueDate,
        anchorDate: dueDate,
        time: null,
        repeatRule: null,
        done: false,
        ...fields
    };
}
