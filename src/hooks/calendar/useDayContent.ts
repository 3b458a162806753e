import type { NoteSummary } from '@/database/notes/noteRepository';
import { listRemindersOfDay } from '@/database/reminders/reminderRepository';
import { allReminderTables } from '@/database/reminders/reminderTables';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { useEntriesOfDay } from '@/hooks/log/useLogEntries';
import { useNotesOfDay } from '@/hooks/notes/useNoteQueries';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useAssignmentDueItems } from '@/hooks/school/useAssignmentDueItems';
import type { DueItem } from '@/hooks/tasks/DueItem';
import { useTasksOfDay } from '@/hooks/tasks/useTasks';
import type { Day } from '@/schemas/fields';
import type { LogEntry } from '@/schemas/log/logEntry';
import type { Reminder } from '@/schemas/reminders/reminder';
import type { Task } from '@/schemas/tasks/task';

import { useCalendarItems } from './useCalendarContent';

/** What the Day page lists above the diary. */
export interface DayContent {
    items: CalendarItem[];
    tasks: Task[];
    assignments: DueItem[];
    reminders: Reminder[];
    logEntries: LogEntry[];
    notes: NoteSummary[];
}

/** Returns undefined until every part has loaded, so that the page renders once and no section jumps. */
export function useDayContent(day: Day): DayContent | undefined {
    const items = useCalendarItems({ firstDay: day, lastDay: day }, 'full');
    const tasks = useTasksOfDay(day);
    const assignments = useAssignmentDueItems(day);
    const reminders = useDatabaseQuery({
        queryKey: ['remindersOfDay', day],
        tables: allReminderTables,
        query: (orm) => listRemindersOfDay(orm, day)
    });
    const logEntries = useEntriesOfDay(day);
    const notes = useNotesOfDay(day);

    if (!items || !tasks || !assignments || !reminders || !logEntries || !notes) {
        return undefined;
    }
    return { items, tasks, assignments, reminders, logEntries, notes };
}
