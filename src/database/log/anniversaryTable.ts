import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { getMonthOfYear } from '@/domain/log/anniversaries';
import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { anniversarySchema } from '@/schemas/log/anniversary';

import { defineSyncedTable } from '../records/SyncedTable';

export const anniversaryTable = sqliteTable('anniversaries', {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    date: text('date').notNull(),
    yearly: integer('yearly', { mode: 'boolean' }).notNull(),
    monthOfYear: integer('month_of_year').notNull(),
    searchText: text('search_text').notNull()
});

export const anniversarySyncedTable = defineSyncedTable({
    table: anniversaryTable,
    schema: anniversarySchema,
    buildRow: (anniversary) => ({
        ...anniversary,
        monthOfYear: getMonthOfYear(anniversary.date),
        searchText: normalizeSearchText(anniversary.title)
    })
});
