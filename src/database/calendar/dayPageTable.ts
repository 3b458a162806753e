import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { dayPageSchema } from '@/schemas/calendar/dayPage';

import { defineSyncedTable } from '../records/SyncedTable';

export const dayPageTable = sqliteTable('day_pages', {
    id: text('id').primaryKey(),
    day: text('day').notNull(),
    inkFileKey: text('ink_file_key'),
    thumbKey: text('thumb_key'),
    text: text('text').notNull(),
    searchText: text('search_text').notNull()
});

export const dayPageSyncedTable = defineSyncedTable({
    table: dayPageTable,
    schema: dayPageSchema,
    buildRow: (page) => ({ ...page, searchText: normalizeSearchText(page.text) })
});
