import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { ReorderHandle } from '@/components/ui/ReorderHandle';
import { spacing } from '@/constants/layout';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import { useHaptics } from '@/hooks/ui/useHaptics';
import type { Task } from '@/schemas/tasks/task';

import { SwipeableTaskRow } from './SwipeableTaskRow';

/** The tasks of one day, which a drag on the handle reorders. */
export function SortableTaskList({ tasks }: { tasks: Task[] }) {
    const haptics = useHaptics();
    const { moveTaskTo } = useTaskActions();

    function moveTask(fromIndex: number, toIndex: number) {
        const task = tasks[fromIndex];
        const target = tasks[toIndex];
        if (task && target) {
            void moveTaskTo(task, target);
        }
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
                <SwipeableTaskRow task={item}>
                    <View style={styles.handle}>
                        <ReorderHandle
                            itemName={item.title}
                            onMove={(offset) => moveTask(index, index + offset)}
                        />
                    </View>
                </SwipeableTaskRow>
            )}
        />
    );
}

const styles = StyleSheet.create({ handle: { marginRight: -spacing.gap } });
