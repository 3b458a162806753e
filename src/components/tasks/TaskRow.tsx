import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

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
    return (
        <ChecklistRow
            title={task.title}
            subtitle={task.note}
            color={color}
            isDone={task.done}
            onToggle={() => void toggleTask(task)}
            onOpen={() => navigation.navigate('EditTask', { id: task.id })}
            actions={actions}
        >
            {children}
        </ChecklistRow>
    );
}
