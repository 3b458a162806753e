import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TaskEditor } from '@/components/tasks/TaskEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { pickChangedFields } from '@/domain/records/pickChangedFields';
import { useRecord } from '@/hooks/records/useRecord';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import { useFirstLoadedValue } from '@/hooks/ui/useFirstLoadedValue';
import { taskDraftSchema } from '@/schemas/tasks/task';

export function EditTaskScreen({ route }: StaticScreenProps<{ id: string }>) {
    const { t } = useTranslation();
    const task = useFirstLoadedValue(useRecord('task', route.params.id));
    const { editTask, deleteTask } = useTaskActions();
    if (!task) {
        return task === null ? <NotFoundScreen /> : null;
    }
    return (
        <TaskEditor
            key={task.id}
            title={t('tasks.edit')}
            initialDraft={taskDraftSchema.parse(task)}
            onSave={(draft, initialDraft) => editTask(task.id, pickChangedFields(draft, initialDraft))}
            onDelete={() => deleteTask(task.id)}
        />
    );
}
