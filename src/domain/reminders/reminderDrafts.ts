import { reanchorRule } from '@/domain/events/recurrence/repeatPattern';
import type { Day } from '@/schemas/fields';
import type { ReminderDraft, ReminderPrefill } from '@/schemas/reminders/reminder';

import { buildRuleAnchor } from './reminderRecurrence';

export function buildReminderDraft(prefill: ReminderPrefill, today: Day): ReminderDraft {
    const { title = '', startDate = today, dueDate = startDate, time = null, repeatRule = null } = prefill;
    return { title, startDate, dueDate, time, repeatRule };
}

/** The rule follows the due date, so that "every Monday" becomes "every Tuesday". */
export function changeDueDate(draft: ReminderDraft, dueDate: Day): ReminderDraft {
    const repeatRule =
        draft.repeatRule &&
        reanchorRule(draft.repeatRule, buildRuleAnchor(draft.dueDate ?? dueDate), buildRuleAnchor(dueDate));
    return { ...draft, startDate: draft.startDate ?? dueDate, dueDate, repeatRule };
}

/** A start date that passes the due date takes it along. */
export function changeStartDate(draft: ReminderDraft, startDate: Day): ReminderDraft {
    const passesDueDate = draft.dueDate !== null && draft.dueDate < startDate;
    return { ...(passesDueDate ? changeDueDate(draft, startDate) : draft), startDate };
}
