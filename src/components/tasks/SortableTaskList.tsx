import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { RowAction } from '@/components/ui/ChecklistRow';
import { Icon } from '@/components/ui/Icon';
import { sizes, spacing } from '@/constants/layout';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import { useHaptics } from '@/hooks/ui/useHaptics';
import type { Task } from '@/schemas/tasks/task';

import { SwipeableTaskRow } from './SwipeableTaskRow';

/** The tasks of one day, which a drag on the handle reorders. */
export function SortableTaskList({ tasks }: { tasks: Task[] }) {
    const { t } = useTranslation();
    const haptics = useHaptics();
    const { moveTaskTo } = useTaskActions();

    function moveTask(fromIndex: number, toIndex: number) {
        const task = tasks[fromIndex];
        const target = tasks[toIndex];
        if (task && target) {
            void moveTaskTo(task, target);
        }
    }

    function listMoveActions(index: number): RowAction[] {
        return [
            { label: t('tasks.moveUp'), onActivate: () => moveTask(index, index - 1) },
            { label: t('tasks.moveDown'), onActivate: () => moveTask(index, index + 1) }
        ];
    }

    return (
        <Sortable.Grid
            customHandle
            data={tasks}
            activeItemScale={1}
            inactiveItemOpacity={1}
            dragActivationDelay={0}
            enableActiveItemSnap={false}
            itemEntering={null}
            itemExiting={null}
            overDrag="none"
            onDragStart={() => haptics.playImpact()}
            onDragEnd={({ fromIndex, toIndex }) => moveTask(fromIndex, toIndex)}
            renderItem={({ item, index }) => (
                <SwipeableTaskRow
                    task={item}
                    actions={listMoveActions(index)}
                >
                    <Sortable.Handle>
                        <View
                            testID={`reorder-${item.title}`}
                            style={styles.handle}
                        >
                            <Icon name="drag-horizontal-variant" />
                        </View>
                    </Sortable.Handle>
                </SwipeableTaskRow>
            )}
        />
    );
}

const styles = StyleSheet.create({
    handle: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        marginRight: -spacing.gap
    }
});
