import { useNavigation } from '@react-navigation/native';

import { buildReminderDraft } from '@/domain/reminders/reminderDrafts';
import type { QuickAddEntry, QuickAddTarget } from '@/hooks/calendar/QuickAddTarget';
import type { ReminderPrefill } from '@/schemas/reminders/reminder';

import { useReminderActions } from './useReminderActions';

/** A range of days gives the start and due dates. A time belongs to the first day. */
function convertEntry({ title, startDay, startTime, endDay = startDay, repeatRule }: QuickAddEntry): ReminderPrefill {
    return { title, startDate: startDay, dueDate: startTime ? startDay : endDay, time: startTime, repeatRule };
}

export function useReminderQuickAdd(): QuickAddTarget {
    const navigation = useNavigation();
    const { addReminder } = useReminderActions();
    return {
        addEntry: (entry) => addReminder(buildReminderDraft(convertEntry(entry), entry.startDay)),
        openEditor: (entry) => navigation.navigate('NewReminder', convertEntry(entry))
    };
}
