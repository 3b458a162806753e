import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type LogTabConfig, logTabConfigSchema } from '@/schemas/log/logTabConfig';

import { defineSyncedTable } from '../records/SyncedTable';

export const logTabConfigTable = sqliteTable('log_tab_configs', {
    id: text('id').primaryKey(),
    cards: text('cards', { mode: 'json' }).$type<LogTabConfig['cards']>().notNull()
});

export const logTabConfigSyncedTable = defineSyncedTable({
    table: logTabConfigTable,
    schema: logTabConfigSchema,
    buildRow: (config) => config
});
