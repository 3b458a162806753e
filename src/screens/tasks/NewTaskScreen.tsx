import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TaskEditor } from '@/components/tasks/TaskEditor';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import { useToday } from '@/hooks/useClock';
import { type Day, daySchema, idSchema } from '@/schemas/fields';

export function NewTaskScreen({
    route: { params }
}: StaticScreenProps<{ title?: string; day?: Day; categoryId?: string } | undefined>) {
    const { t } = useTranslation();
    const today = useToday();
    const { addTask } = useTaskActions();
    const initialDraft = {
        title: params?.title ?? '',
        day: daySchema.safeParse(params?.day).data ?? today,
        categoryId: idSchema.safeParse(params?.categoryId).data ?? null,
        note: ''
    };
    return (
        <TaskEditor
            title={t('tasks.new')}
            initialDraft={initialDraft}
            onSave={addTask}
        />
    );
}
