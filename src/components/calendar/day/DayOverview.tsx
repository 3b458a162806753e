import { useDeferredValue } from 'react';

import { DayTasks } from '@/components/tasks/DayTasks';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useItemsWithClasses } from '@/hooks/calendar/useCalendarContent';
import { useAssignmentDueItems } from '@/hooks/school/useAssignmentDueItems';
import { useTasksOfDay } from '@/hooks/tasks/useTasks';
import type { Day } from '@/schemas/fields';

import { DayEvents } from './DayEvents';
import { DayRecords } from './DayRecords';

/** Everything about one day. `day` is read once, so give the component a `key` that identifies it. */
export function DayOverview({ day }: { day: Day }) {
    const items = useItemsWithClasses({ firstDay: day, lastDay: day });
    const tasks = useTasksOfDay(day);
    const assignments = useAssignmentDueItems(day);
    const hasShownPlans = useDeferredValue(Boolean(items && tasks && assignments), false);

    // The plans appear together, and the records then load below them, so that nothing on screen moves.
    if (!items || !tasks || !assignments) {
        return null;
    }
    return (
        <ScrollContent>
            <DayEvents
                day={day}
                items={items}
            />
            <DayTasks
                day={day}
                tasks={tasks}
                dueItems={assignments}
            />
            {hasShownPlans && <DayRecords day={day} />}
        </ScrollContent>
    );
}
