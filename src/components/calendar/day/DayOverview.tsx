import { useTranslation } from 'react-i18next';

import { DiaryCard } from '@/components/diary/DiaryCard';
import { DayLogs } from '@/components/log/DayLogs';
import { DayNotes } from '@/components/notes/DayNotes';
import { ReminderGroup } from '@/components/reminders/ReminderGroup';
import { DayTasks } from '@/components/tasks/DayTasks';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useDayContent } from '@/hooks/calendar/useDayContent';
import { useRecordEditor } from '@/hooks/records/useRecordEditor';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';

import { DayEvents } from './DayEvents';

/** Everything about one day. `day` is read once, so give the component a `key` that identifies it. */
export function DayOverview({ day }: { day: Day }) {
    const { t } = useTranslation();
    const content = useDayContent(day);
    const diaryEditor = useRecordEditor('diaryEntry', buildEmptyDiaryEntry(day));

    if (!content || !diaryEditor.isLoaded) {
        return null;
    }
    return (
        <ScrollContent>
            <DayEvents
                day={day}
                items={content.items}
            />
            <DayTasks
                day={day}
                tasks={content.tasks}
                dueItems={content.assignments}
            />
            <ReminderGroup
                title={t('reminders.title')}
                reminders={content.reminders}
            />
            <DayLogs
                day={day}
                entries={content.logEntries}
            />
            <DayNotes notes={content.notes} />
            <DiaryCard editor={diaryEditor} />
        </ScrollContent>
    );
}
