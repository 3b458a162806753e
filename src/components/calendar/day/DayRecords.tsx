import { useTranslation } from 'react-i18next';

import { DiaryCard } from '@/components/diary/DiaryCard';
import { DayLogs } from '@/components/log/DayLogs';
import { DayNotes } from '@/components/notes/DayNotes';
import { ReminderGroup } from '@/components/reminders/ReminderGroup';
import { listRemindersOfDay } from '@/database/reminders/reminderRepository';
import { allReminderTables } from '@/database/reminders/reminderTables';
import { useEntriesOfDay } from '@/hooks/log/useLogEntries';
import { useNotesOfDay } from '@/hooks/notes/useNoteQueries';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useRecordEditor } from '@/hooks/records/useRecordEditor';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';

/** The sections of the Day page below its tasks. They appear together. */
export function DayRecords({ day }: { day: Day }) {
    const { t } = useTranslation();
    const reminders = useDatabaseQuery({
        queryKey: ['remindersOfDay', day],
        tables: allReminderTables,
        query: (orm) => listRemindersOfDay(orm, day)
    });
    const logEntries = useEntriesOfDay(day);
    const notes = useNotesOfDay(day);
    const diaryEditor = useRecordEditor('diaryEntry', buildEmptyDiaryEntry(day));

    if (!reminders || !logEntries || !notes || !diaryEditor.isLoaded) {
        return null;
    }
    return (
        <>
            <ReminderGroup
                title={t('reminders.title')}
                reminders={reminders}
            />
            <DayLogs
                day={day}
                entries={logEntries}
            />
            <DayNotes notes={notes} />
            <DiaryCard editor={diaryEditor} />
        </>
    );
}
