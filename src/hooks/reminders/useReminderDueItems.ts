import { useTranslation } from 'react-i18next';

import { listCurrentReminders } from '@/database/reminders/reminderRepository';
import { allReminderTables } from '@/database/reminders/reminderTables';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { DueItem } from '@/hooks/tasks/DueItem';
import { useToday } from '@/hooks/useClock';

import { useReminderItemBuilder } from './useReminderItemBuilder';

/** Returns the reminders that the Tasks tab lists under Today or Overdue. */
export function useReminderDueItems(): DueItem[] | undefined {
    const { t } = useTranslation();
    const today = useToday();
    const buildItem = useReminderItemBuilder();
    const reminders = useDatabaseQuery({
        queryKey: ['currentReminders', today],
        tables: allReminderTables,
        query: (orm) => listCurrentReminders(orm, today),
        keepsPreviousResult: true
    });
    return reminders?.map((reminder) => ({ ...buildItem(reminder), tag: t('reminders.tag') }));
}
