import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { folderSchema } from '@/schemas/notes/folder';

import { defineSyncedTable } from '../records/SyncedTable';

export const folderTable = sqliteTable('folders', {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    parentId: text('parent_id')
});

export const folderSyncedTable = defineSyncedTable({
    table: folderTable,
    schema: folderSchema,
    buildRow: (folder) => folder
});
