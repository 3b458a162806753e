import { listEntriesOfDay, listRecentEntries } from '@/database/log/logEntryRepository';
import { logEntryTable } from '@/database/log/logEntryTable';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { Day } from '@/schemas/fields';
import type { LogEntry, LogEntryOf } from '@/schemas/log/logEntry';
import type { LogType } from '@/schemas/log/logType';

const tables = [logEntryTable];

export function useEntriesOfDay(day: Day): LogEntry[] | undefined {
    return useDatabaseQuery({ queryKey: ['logEntriesOfDay', day], tables, query: (orm) => listEntriesOfDay(orm, day) });
}

/** Returns the result of `listRecentEntries`. */
export function useRecentEntries<Type extends LogType>(type: Type, day: Day): LogEntryOf<Type>[] | undefined {
    return useDatabaseQuery({
        queryKey: ['recentLogEntries', type, day],
        tables,
        query: (orm) => listRecentEntries(orm, type, day),
        keepsPreviousResult: true
    });
}
