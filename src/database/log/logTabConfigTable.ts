import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineSyncedTable } from '../records/SyncedTable';

import { type LogTabConfig, logTabConfigSchema } from '@/schemas/log/logTabConfig';

export const logTabConfigTable = sqliteTable('log_tab_configs', {
    id: text('id').primaryKey(),
    cards: text('cards', { mode: 'json' }).$type<LogTabConfig['cards']>().notNull()
});

export const logTabConfigSyncedTable = defineSyncedTable({
    table: logTabConfigTable,
    schema: logTabConfigSchema,
    buildRow: (config) => config
});
