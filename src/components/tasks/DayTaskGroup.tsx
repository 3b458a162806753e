import { Text } from '@/components/ui/Text';
import { findRelativeDayName, formatDate, formatShortDay, formatWeekday } from '@/domain/dates/dateLabels';
import { getWeekday } from '@/domain/dates/days';
import type { TaskGroup } from '@/hooks/tasks/useTasks';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

import { AddTaskRows } from './AddTaskRows';
import { DueItemRow } from './DueItemRow';
import { SortableTaskList } from './SortableTaskList';
import { TaskGroupFrame } from './TaskGroupFrame';
import { formatTaskProgress } from './formatTaskProgress';

interface DayTaskGroupProps {
    day: Day;
    group: TaskGroup;
    /** The category of tasks added inline. */
    categoryId: string | undefined;
}

export function DayTaskGroup({ day, group, categoryId }: DayTaskGroupProps) {
    const today = useToday();
    const relativeName = findRelativeDayName(day, today);
    const progress = formatTaskProgress(group);
    return (
        <TaskGroupFrame
            title={relativeName ?? formatWeekday(getWeekday(day))}
            subtitle={relativeName ? formatShortDay(day, today) : formatDate(day, today)}
            accessory={
                day === today && (
                    <Text
                        variant="secondary"
                        tone="textMuted"
                    >
                        {progress}
                    </Text>
                )
            }
        >
            <SortableTaskList
                key={day}
                tasks={group.tasks}
            />
            {group.dueItems.map((item) => (
                <DueItemRow
                    key={item.key}
                    item={item}
                />
            ))}
            {day === today && (
                <AddTaskRows
                    day={day}
                    categoryId={categoryId}
                    isDayEmpty={!progress}
                />
            )}
        </TaskGroupFrame>
    );
}
