import { useTranslation } from 'react-i18next';

import { ShowMoreRow } from '@/components/ui/ShowMoreRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { findRelativeDayName, formatDate } from '@/domain/dates/dateLabels';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import type { TaskGroup } from '@/hooks/tasks/useTasks';
import { useToday } from '@/hooks/useClock';

import { DueItemRow } from './DueItemRow';
import { SwipeableTaskRow } from './SwipeableTaskRow';
import { TaskGroupFrame } from './TaskGroupFrame';

interface OverdueTaskGroupProps {
    group: TaskGroup;
    /** Limits "Move all to today" to the category on screen. */
    categoryId: string | undefined;
    onLoadMore: (() => void) | undefined;
}

export function OverdueTaskGroup({ group: { tasks, dueItems }, categoryId, onLoadMore }: OverdueTaskGroupProps) {
    const { t } = useTranslation();
    const today = useToday();
    const { moveOverdueToToday } = useTaskActions();
    return (
        <TaskGroupFrame
            title={t('tasks.overdue')}
            tone="danger"
            accessory={
                tasks.length > 0 && (
                    <TextButton
                        variant="secondary"
                        label={t('tasks.moveAllToToday')}
                        onPress={() => void moveOverdueToToday(categoryId)}
                    />
                )
            }
        >
            {tasks.map((task) => (
                <SwipeableTaskRow
                    key={task.id}
                    task={task}
                >
                    <Text
                        isCompact
                        variant="secondary"
                        tone="danger"
                    >
                        {findRelativeDayName(task.day, today) ?? formatDate(task.day, today)}
                    </Text>
                </SwipeableTaskRow>
            ))}
            {dueItems.map((item) => (
                <DueItemRow
                    key={item.key}
                    item={item}
                />
            ))}
            {onLoadMore && <ShowMoreRow onPress={onLoadMore} />}
        </TaskGroupFrame>
    );
}
