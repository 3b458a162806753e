import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { inkConflictSchema } from '@/schemas/ink/inkConflict';

import { defineSyncedTable } from '../records/SyncedTable';

export const inkConflictTable = sqliteTable('ink_conflicts', {
    id: text('id').primaryKey(),
    day: text('day').notNull(),
    inkFileKey: text('ink_file_key').notNull(),
    thumbKey: text('thumb_key')
});

export const inkConflictSyncedTable = defineSyncedTable({
    table: inkConflictTable,
    schema: inkConflictSchema,
    buildRow: (inkConflict) => inkConflict
});
