import { deleteRecords } from '@/database/records/recordWrites';
import { createTask, moveOverdueTasks, reorderTask, setTaskDone, updateTask } from '@/database/tasks/taskRepository';
import { formatShortDay } from '@/domain/dates/dateLabels';
import { getPostponedDay } from '@/domain/tasks/getPostponedDay';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useSetting } from '@/hooks/settings/useSetting';
import { useToday } from '@/hooks/useClock';
import { i18n } from '@/lib/i18n';
import type { Task, TaskDraft } from '@/schemas/tasks/task';

export function useTaskActions() {
    const today = useToday();
    const hiddenCategoryNames = useSetting('hiddenCategoryNames');
    const runWrite = useDatabaseWrite();

    return {
        addTask: (draft: TaskDraft) => runWrite((transaction) => createTask(transaction, draft)),

        editTask: (id: string, fields: Partial<TaskDraft>) =>
            runWrite((transaction) => updateTask(transaction, id, fields)),

        deleteTask: (id: string) =>
            runWrite((transaction) => deleteRecords(transaction, 'task', [id]), { undoText: i18n.t('tasks.deleted') }),

        toggleTask: ({ id, done }: Task) =>
            runWrite((transaction) => setTaskDone(transaction, id, !done), {
                undoText: done ? undefined : i18n.t('tasks.completed')
            }),

        moveTaskTo: (task: Task, target: Task) => runWrite((transaction) => reorderTask(transaction, task, target.id)),

        postponeTask: (task: Task) => {
            const day = getPostponedDay(task.day, today);
            const undoText =
                task.day > today
                    ? i18n.t('tasks.movedTo', { day: formatShortDay(day, today) })
                    : i18n.t('tasks.movedToTomorrow');
            return runWrite((transaction) => updateTask(transaction, task.id, { day }), { undoText });
        },

        moveOverdueToToday: (categoryId: string | undefined) =>
            runWrite((transaction) => moveOverdueTasks(transaction, today, { categoryId, hiddenCategoryNames }), {
                undoText: i18n.t('tasks.movedToToday')
            })
    };
}
