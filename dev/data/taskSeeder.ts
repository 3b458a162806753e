import { saveRecords } from '@/database/records/recordWrites';
import { addDays } from '@/domain/dates/days';
import { type DefaultCategoryKey, getDefaultCategoryId } from '@/domain/settings/defaultCategories';
import type { Task } from '@/schemas/tasks/task';

import { distributeOverDays, type SeedContext, type Seeder } from './Seeder';

const TEN_YEAR_TASK_COUNT = 15_000;

const sampleTasks: { offset: number; title: string; category: DefaultCategoryKey; done: boolean }[] = [
    { offset: -4, title: 'Order printer ink', category: 'work', done: true },
    { offset: -2, title: 'Return library books', category: 'school', done: false },
    { offset: -1, title: 'Book train tickets', category: 'personal', done: false },
    { offset: 0, title: 'Send the budget draft', category: 'work', done: false },
    { offset: 0, title: 'Pick up parcel', category: 'personal', done: false },
    { offset: 0, title: 'Water the plants', category: 'personal', done: true },
    { offset: 1, title: 'Read chapter 6', category: 'school', done: false },
    { offset: 1, title: 'Prepare demo notes', category: 'work', done: false },
    { offset: 4, title: 'Collect prescription', category: 'health', done: false },
    { offset: 6, title: 'Wax the skis', category: 'personal', done: false },
    { offset: 13, title: 'Pay rent', category: 'personal', done: false }
];

function saveTasks(
    { transaction }: SeedContext,
    tasks: (Pick<Task, 'title' | 'day' | 'done'> & { category: DefaultCategoryKey })[]
) {
    const records = tasks.map(({ title, day, done, category }, order) => ({
        id: transaction.generateId(),
        title,
        day,
        order,
        done,
        doneAt: done ? `${day}T12:00:00.000Z` : null,
        categoryId: getDefaultCategoryId('task', category),
        note: ''
    }));
    return saveRecords(transaction, 'task', records);
}

export const taskSeeder: Seeder = {
    seedSample: (context) =>
        saveTasks(
            context,
            sampleTasks.map((task) => ({ ...task, day: addDays(context.today, task.offset) }))
        ),
    seedHistory(context, days) {
        const yesterday = addDays(context.today, -1);
        const tasks = distributeOverDays(days, TEN_YEAR_TASK_COUNT).map((day) => ({
            ...context.random.pickItem(sampleTasks),
            day,
            done: day < yesterday
        }));
        return saveTasks(context, tasks);
    }
};
