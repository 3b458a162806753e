import { useNavigation } from '@react-navigation/native';

import { palette } from '@/constants/palette';
import { describeReminder } from '@/domain/reminders/describeReminder';
import { useSetting } from '@/hooks/settings/useSetting';
import type { DueItem } from '@/hooks/tasks/DueItem';
import { useToday } from '@/hooks/useClock';
import type { Reminder } from '@/schemas/reminders/reminder';

import { useReminderActions } from './useReminderActions';

/** Returns a function that turns a reminder into a row of a checklist. */
export function useReminderItemBuilder(): (reminder: Reminder) => DueItem {
    const navigation = useNavigation();
    const today = useToday();
    const clockFormat = useSetting('clockFormat');
    const { toggleReminder } = useReminderActions();
    return (reminder) => ({
        key: reminder.systemId,
        title: reminder.title,
        subtitle: describeReminder(reminder, today, clockFormat),
        day: reminder.dueDate && reminder.dueDate < today ? reminder.dueDate : today,
        isDone: reminder.done,
        color: palette.orange,
        onToggle: () => void toggleReminder(reminder),
        onOpen: () => navigation.navigate('EditReminder', { id: reminder.systemId })
    });
}
