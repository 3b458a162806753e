import { useTranslation } from 'react-i18next';

import { listRemindersOfDay } from '@/database/reminders/reminderRepository';
import { allReminderTables } from '@/database/reminders/reminderTables';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { Day } from '@/schemas/fields';

import { ReminderGroup } from './ReminderGroup';

export function DayReminders({ day }: { day: Day }) {
    const { t } = useTranslation();
    const reminders = useDatabaseQuery({
        queryKey: ['remindersOfDay', day],
        tables: allReminderTables,
        query: (orm) => listRemindersOfDay(orm, day)
    });
    return (
        <ReminderGroup
            title={t('reminders.title')}
            reminders={reminders ?? []}
        />
    );
}
