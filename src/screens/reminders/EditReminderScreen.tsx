import type { StaticScreenProps } from '@react-navigation/native';

import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { findReminder } from '@/database/reminders/reminderRepository';
import { allReminderTables } from '@/database/reminders/reminderTables';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useFirstLoadedValue } from '@/hooks/ui/useFirstLoadedValue';

export function EditReminderScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
    const storedReminder = useDatabaseQuery({
        queryKey: ['reminder', params.id],
        tables: allReminderTables,
        query: (orm) => findReminder(orm, params.id)
    });
    const firstLoadedReminder = useFirstLoadedValue(storedReminder);
    const reminder = storedReminder ?? firstLoadedReminder;
    if (!reminder) {
        return reminder === null ? <NotFoundScreen /> : null;
    }
    const { title, startDate, dueDate, time, repeatRule } = reminder;
    return (
        <ReminderEditor
            key={reminder.systemId}
            reminder={reminder}
            initialDraft={{ title, startDate, dueDate, time, repeatRule }}
        />
    );
}
