import { integer, sqliteTable, sqliteView, text } from 'drizzle-orm/sqlite-core';

import type { Reminder } from '@/schemas/reminders/reminder';

const commonColumns = {
    title: text('title').notNull(),
    startDate: text('start_date'),
    dueDate: text('due_date'),
    anchorDate: text('anchor_date'),
    time: text('time'),
    repeatRule: text('repeat_rule'),
    done: integer('done', { mode: 'boolean' }).notNull(),
    searchText: text('search_text').notNull()
};

/** The app's own store, which syncs. */
export const reminderTable = sqliteTable('reminders', {
    ...commonColumns,
    id: text('id').primaryKey(),
    startDate: text('start_date').notNull(),
    dueDate: text('due_date').notNull(),
    anchorDate: text('anchor_date').notNull()
});

/** A copy of the system's store, which never syncs. */
export const systemReminderCacheTable = sqliteTable('system_reminder_cache', {
    ...commonColumns,
    systemId: text('id').primaryKey()
});

export const allRemindersView = sqliteView('all_reminders', {
    ...commonColumns,
    systemId: text('id').notNull(),
    storeKind: text('store_kind').$type<Reminder['storeKind']>().notNull()
}).existing();

/** The tables behind `allRemindersView`. */
export const allReminderTables = [reminderTable, systemReminderCacheTable];
