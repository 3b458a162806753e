import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { logEntrySchema, logSources, workoutKinds } from '@/schemas/log/logEntry';
import { logTypes } from '@/schemas/log/logType';
import { weightUnits } from '@/schemas/settings/settings';

import { defineSyncedTable } from '../records/SyncedTable';

/** A column that an entry's type does not use is null. */
export const logEntryTable = sqliteTable('log_entries', {
    id: text('id').primaryKey(),
    type: text('type', { enum: logTypes }).notNull(),
    day: text('day').notNull(),
    time: text('time'),
    source: text('source', { enum: logSources }).notNull(),
    valueNum: real('value_num'),
    unit: text('unit', { enum: weightUnits }),
    systolic: integer('systolic'),
    diastolic: integer('diastolic'),
    pulse: integer('pulse'),
    sleepStart: text('sleep_start'),
    sleepEnd: text('sleep_end'),
    timeZone: text('time_zone'),
    durationMin: integer('duration_min'),
    workoutKind: text('workout_kind', { enum: workoutKinds }),
    photoKey: text('photo_key'),
    note: text('note').notNull(),
    searchText: text('search_text').notNull()
});

export const logEntrySyncedTable = defineSyncedTable({
    table: logEntryTable,
    schema: logEntrySchema,
    buildRow: (entry) => ({ ...entry, searchText: normalizeSearchText(entry.note) })
});
