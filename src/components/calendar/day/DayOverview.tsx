import { useDeferredValue } from 'react';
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

/** About as many rows as fill a phone's screen. */
const FIRST_FRAME_ROW_COUNT = 9;

/** Everything about one day. `day` is read once, so give the component a `key` that identifies it. */
export function DayOverview({ day }: { day: Day }) {
    const { t } = useTranslation();
    const content = useDayContent(day);
    const diaryEditor = useRecordEditor('diaryEntry', buildEmptyDiaryEntry(day));
    const isLoaded = content !== undefined && diaryEditor.isLoaded;
    const isPastFirstFrame = useDeferredValue(isLoaded, false);

    if (!isLoaded) {
        return null;
    }
    const fillsScreen = content.items.length + content.tasks.length >= FIRST_FRAME_ROW_COUNT;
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
            {(isPastFirstFrame || !fillsScreen) && (
                <>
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
                </>
            )}
        </ScrollContent>
    );
}
