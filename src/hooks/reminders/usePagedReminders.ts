import { useState } from 'react';

import { listCompletedReminders, listOpenReminders } from '@/database/reminders/reminderRepository';
import { allReminderTables } from '@/database/reminders/reminderTables';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useToday } from '@/hooks/useClock';

const PAGE_SIZE = 50;
const initialLimits = { open: PAGE_SIZE, completed: 3 };

export function usePagedReminders(status: 'open' | 'completed') {
    const today = useToday();
    const [limit, setLimit] = useState(initialLimits[status]);
    const reminders = useDatabaseQuery({
        queryKey: ['reminders', status, today, limit],
        tables: allReminderTables,
        query: (orm) =>
            status === 'open' ? listOpenReminders(orm, today, limit + 1) : listCompletedReminders(orm, limit + 1),
        keepsPreviousResult: true
    });
    const hasMore = reminders !== undefined && reminders.length > limit;
    return { reminders: reminders?.slice(0, limit), loadMore: hasMore ? () => setLimit(limit + PAGE_SIZE) : undefined };
}
