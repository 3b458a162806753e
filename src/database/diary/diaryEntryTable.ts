import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { diaryEntrySchema, type Mood } from '@/schemas/diary/diaryEntry';

import { defineSyncedTable } from '../records/SyncedTable';

export const diaryEntryTable = sqliteTable('diary_entries', {
    id: text('id').primaryKey(),
    day: text('day').notNull(),
    mood: integer('mood').$type<Mood>(),
    text: text('text').notNull(),
    searchText: text('search_text').notNull()
});

export const diaryEntrySyncedTable = defineSyncedTable({
    table: diaryEntryTable,
    schema: diaryEntrySchema,
    buildRow: (entry) => ({ ...entry, searchText: normalizeSearchText(entry.text) })
});
