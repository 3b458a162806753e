import {
    and,
    between,
    desc,
    eq,
    getTableColumns,
    gt,
    inArray,
    isNull,
    lt,
    max,
    notInArray,
    or,
    type SQL
} from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import { selectRows } from '@/database/selectRows';
import type { DayRange } from '@/domain/dates/days';
import { convertEpochToInstant } from '@/domain/dates/timeZones';
import type { Day } from '@/schemas/fields';
import type { Task, TaskDraft } from '@/schemas/tasks/task';

import type { Orm, Transaction } from '../Database';
import { findRecord } from '../records/recordReads';
import { saveRecords, updateRecord } from '../records/recordWrites';
import { categoryTable } from '../settings/categoryTable';

import { taskTable } from './taskTable';

export interface TaskFilter {
    /** Selects one category, even a hidden one. */
    categoryId?: string;
    hiddenCategoryNames?: string[];
}

const { searchText, ...taskColumns } = getTableColumns(taskTable);

function matchFilter(orm: Orm, { categoryId, hiddenCategoryNames = [] }: TaskFilter): SQL | undefined {
    if (categoryId) {
        return eq(taskTable.categoryId, categoryId);
    }
    const hiddenCategoryIds = orm
        .select({ id: categoryTable.id })
        .from(categoryTable)
        .where(inArray(categoryTable.name, hiddenCategoryNames));
    return or(isNull(taskTable.categoryId), notInArray(taskTable.categoryId, hiddenCategoryIds));
}

function matchOverdue(today: Day): SQL | undefined {
    return and(eq(taskTable.done, false), lt(taskTable.day, today));
}

function selectTasks(orm: Orm, condition: SQL | undefined, filter: TaskFilter) {
    return orm
        .select(taskColumns)
        .from(taskTable)
        .where(and(condition, matchFilter(orm, filter)));
}

// Two devices can assign the same order; the id breaks the tie identically on both.
const orderFields = ['order', 'id'] as const;
const orderWithinDay = orderFields.map((field) => taskTable[field]);

export async function listTasksInRange(
    orm: Orm,
    { firstDay, lastDay }: DayRange,
    filter: TaskFilter = {}
): Promise<Task[]> {
    const condition = and(between(taskTable.day, firstDay, lastDay), matchFilter(orm, filter));
    return sortBy(await selectRows(orm, taskTable, taskColumns, condition), 'day', ...orderFields);
}

export function listTasksOfDay(orm: Orm, day: Day): Promise<Task[]> {
    return listTasksInRange(orm, { firstDay: day, lastDay: day });
}

/** Returns the undone tasks before `today`, the most recent day first. */
export function listOverdueTasks(orm: Orm, today: Day, filter: TaskFilter, limit: number): Promise<Task[]> {
    return selectTasks(orm, matchOverdue(today), filter)
        .orderBy(desc(taskTable.day), ...orderWithinDay)
        .limit(limit);
}

export function listUpcomingTasks(orm: Orm, today: Day, filter: TaskFilter, limit: number): Promise<Task[]> {
    return selectTasks(orm, gt(taskTable.day, today), filter)
        .orderBy(taskTable.day, ...orderWithinDay)
        .limit(limit);
}

async function getNextOrder(orm: Orm, day: Day): Promise<number> {
    const [row] = await orm
        .select({ lastOrder: max(taskTable.order) })
        .from(taskTable)
        .where(eq(taskTable.day, day));
    return (row?.lastOrder ?? -1) + 1;
}

/** Adds a task at the end of its day. */
export async function createTask(transaction: Transaction, draft: TaskDraft): Promise<void> {
    const order = await getNextOrder(transaction.orm, draft.day);
    await saveRecords(transaction, 'task', [
        { ...draft, id: transaction.generateId(), order, done: false, doneAt: null }
    ]);
}

/** A task whose day changes goes to the end of its new day. */
export async function updateTask(transaction: Transaction, id: string, fields: Partial<TaskDraft>): Promise<void> {
    const task = await findRecord(transaction.orm, 'task', id);
    if (!task) {
        return;
    }
    const day = fields.day ?? task.day;
    const order = day === task.day ? task.order : await getNextOrder(transaction.orm, day);
    await saveRecords(transaction, 'task', [{ ...task, ...fields, order }]);
}

export function setTaskDone(transaction: Transaction, id: string, done: boolean): Promise<void> {
    const doneAt = done ? convertEpochToInstant(transaction.currentTime) : null;
    return updateRecord(transaction, 'task', id, { done, doneAt });
}

export async function moveOverdueTasks(transaction: Transaction, today: Day, filter: TaskFilter): Promise<void> {
    const { orm } = transaction;
    const overdueTasks = await selectTasks(orm, matchOverdue(today), filter).orderBy(taskTable.day, ...orderWithinDay);
    const firstOrder = await getNextOrder(orm, today);
    const movedTasks = overdueTasks.map((task, index) => ({ ...task, day: today, order: firstOrder + index }));
    await saveRecords(transaction, 'task', movedTasks);
}

/** Moves `task` to the index that the task `targetId` has in the same day, shifting the tasks between them. */
export async function reorderTask(transaction: Transaction, task: Task, targetId: string): Promise<void> {
    const tasks = await listTasksOfDay(transaction.orm, task.day);
    const fromIndex = tasks.findIndex(({ id }) => id === task.id);
    const toIndex = tasks.findIndex(({ id }) => id === targetId);
    if (fromIndex === -1 || toIndex === -1) {
        return;
    }
    const movedTasks = tasks.splice(fromIndex, 1);
    tasks.splice(toIndex, 0, ...movedTasks);
    await saveRecords(
        transaction,
        'task',
        tasks.map((orderedTask, order) => ({ ...orderedTask, order }))
    );
}
