import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { categoryKinds, categorySchema } from '@/schemas/settings/category';

import { defineSyncedTable } from '../records/SyncedTable';

export const categoryTable = sqliteTable('categories', {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    color: text('color').notNull(),
    kind: text('kind', { enum: categoryKinds }).notNull()
});

export const categorySyncedTable = defineSyncedTable({
    table: categoryTable,
    schema: categorySchema,
    buildRow: (category) => category
});
