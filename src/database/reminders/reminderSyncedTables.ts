import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { localReminderSchema } from '@/schemas/reminders/reminder';

import { defineSyncedTable } from '../records/SyncedTable';

import { reminderTable } from './reminderTables';

export const reminderSyncedTables = {
    reminder: defineSyncedTable({
        table: reminderTable,
        schema: localReminderSchema,
        buildRow: (reminder) => ({ ...reminder, searchText: normalizeSearchText(reminder.title) })
    })
};
