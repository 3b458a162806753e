import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { type ConflictOrigin, noteSchema } from '@/schemas/notes/note';

import { defineSyncedTable } from '../records/SyncedTable';

export const noteTable = sqliteTable('notes', {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    folderId: text('folder_id'),
    tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
    pinned: integer('pinned', { mode: 'boolean' }).notNull(),
    categoryId: text('category_id'),
    day: text('day'),
    updatedAt: text('updated_at').notNull(),
    trashedAt: text('trashed_at'),
    conflictOrigin: text('conflict_origin', { mode: 'json' }).$type<ConflictOrigin>(),
    sortTitle: text('sort_title').notNull(),
    searchText: text('search_text').notNull(),
    body: text('body').notNull()
});

export const noteSyncedTable = defineSyncedTable({
    table: noteTable,
    schema: noteSchema,
    buildRow: (note) => ({
        ...note,
        sortTitle: normalizeSearchText(note.title.trim()),
        searchText: normalizeSearchText(note.title, note.body, ...note.tags)
    })
});
