import { StyleSheet, View } from 'react-native';

import { ReorderHandle } from '@/components/ui/ReorderHandle';
import { SortableRows } from '@/components/ui/SortableRows';
import { spacing } from '@/constants/layout';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import type { Task } from '@/schemas/tasks/task';

import { SwipeableTaskRow } from './SwipeableTaskRow';

/** The tasks of one day, which a drag on the handle reorders. */
export function SortableTaskList({ tasks }: { tasks: Task[] }) {
    const { moveTaskTo } = useTaskActions();

    function moveTask(fromIndex: number, toIndex: number) {
        const task = tasks[fromIndex];
        const target = tasks[toIndex];
        if (task && target) {
            void moveTaskTo(task, target);
        }
    }

    if (tasks.length < 2) {
        return tasks.map((task) => (
            <SwipeableTaskRow
                key={task.id}
                task={task}
            />
        ));
    }
    return (
        <SortableRows
            items={tasks}
            getKey={(task) => task.id}
            onMove={moveTask}
            renderRow={(task, index) => (
                <SwipeableTaskRow task={task}>
                    <View style={styles.handle}>
                        <ReorderHandle
                            itemName={task.title}
                            onMove={(offset) => moveTask(index, index + offset)}
                        />
                    </View>
                </SwipeableTaskRow>
            )}
        />
    );
}

const styles = StyleSheet.create({ handle: { marginRight: -spacing.gap } });
