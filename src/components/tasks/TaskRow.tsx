import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ChecklistRow, type RowAction } from '@/components/ui/ChecklistRow';
import { useCategoryColor } from '@/hooks/settings/useCategories';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import type { Task } from '@/schemas/tasks/task';

export interface TaskRowProps {
    task: Task;
    actions?: RowAction[];
    children?: ReactNode;
}

export function TaskRow({ task, actions, children }: TaskRowProps) {
    const navigation = useNavigation();
    const { toggleTask } = useTaskActions();
    const color = useCategoryColor(task.categoryId);
    // The checkbox changes at once; `task` replaces the toggled copy when the write has been read back.
    const [toggledTask, setToggledTask] = useState<Task | null>(null);

    async function handleToggle() {
        setToggledTask(task);
        if (!(await toggleTask(task))) {
            setToggledTask(null);
        }
    }

    return (
        <ChecklistRow
            title={task.title}
            subtitle={task.note}
            color={color}
            isDone={toggledTask === task ? !task.done : task.done}
            onToggle={() => void handleToggle()}
            onOpen={() => navigation.navigate('EditTask', { id: task.id })}
            actions={actions}
        >
            {children}
        </ChecklistRow>
    );
}
