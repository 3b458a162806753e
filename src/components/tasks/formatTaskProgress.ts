import type { TaskGroup } from '@/hooks/tasks/useTasks';
import { i18n } from '@/lib/i18n';

/** Returns "1 of 3 done", or undefined for a day without tasks. */
export function formatTaskProgress({ tasks, dueItems }: Omit<TaskGroup, 'day'>): string | undefined {
    const totalCount = tasks.length + dueItems.length;
    const doneCount = tasks.filter((task) => task.done).length + dueItems.filter((item) => item.isDone).length;
    return totalCount > 0 ? i18n.t('tasks.progress', { doneCount, totalCount }) : undefined;
}
