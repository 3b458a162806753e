import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { CourseAssignment } from '@/database/school/assignmentRepository';
import { useAssignmentItemBuilder } from '@/hooks/school/useAssignmentItemBuilder';
import type { Day } from '@/schemas/fields';
import type { Task } from '@/schemas/tasks/task';

import { AddTaskRows } from './AddTaskRows';
import { DueItemRow } from './DueItemRow';
import { TaskRow } from './TaskRow';
import { formatTaskProgress } from './formatTaskProgress';

/** The task section of the Day page. Its rows do not swipe, because a swipe there changes the day. */
export function DayTasks({ day, tasks, assignments }: { day: Day; tasks: Task[]; assignments: CourseAssignment[] }) {
    const { t } = useTranslation();
    const buildItem = useAssignmentItemBuilder();
    const dueItems = assignments.map(buildItem);
    const progress = formatTaskProgress({ tasks, dueItems });
    return (
        <>
            <SectionTitle
                title={t('tasks.title')}
                detail={progress}
            />
            <RowCard>
                {tasks.map((task) => (
                    <TaskRow
                        key={task.id}
                        task={task}
                    />
                ))}
                {dueItems.map((item) => (
                    <DueItemRow
                        key={item.key}
                        item={item}
                    />
                ))}
                <AddTaskRows
                    day={day}
                    isDayEmpty={!progress}
                />
            </RowCard>
        </>
    );
}
