import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { taskSchema } from '@/schemas/tasks/task';

import { defineSyncedTable } from '../records/SyncedTable';

export const taskTable = sqliteTable('tasks', {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    day: text('day').notNull(),
    order: integer('order').notNull(),
    done: integer('done', { mode: 'boolean' }).notNull(),
    doneAt: text('done_at'),
    categoryId: text('category_id'),
    note: text('note').notNull(),
    searchText: text('search_text').notNull()
});

export const taskSyncedTable = defineSyncedTable({
    table: taskTable,
    schema: taskSchema,
    buildRow: (task) => ({ ...task, searchText: normalizeSearchText(task.title, task.note) })
});
