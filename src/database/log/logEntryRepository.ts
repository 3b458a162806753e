import { and, between, desc, eq, getTableColumns, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';

import type { DayRange } from '@/domain/dates/days';
import type { MeasuredFields } from '@/domain/log/LogTypeRule';
import { logTypeRules } from '@/domain/log/logTypeRules';
import type { Day } from '@/schemas/fields';
import { hasLogType, type LogEntry, type LogEntryOf, logEntrySchema } from '@/schemas/log/logEntry';
import { type LogType, logTypes } from '@/schemas/log/logType';

import type { Orm, Transaction } from '../Database';
import { findRecord } from '../records/recordReads';
import { deleteRecords, saveRecords } from '../records/recordWrites';

import { logEntryTable } from './logEntryTable';

/** Reading only the columns that `type` uses halves the cost of a row. */
const getEntryColumns = memoize((type: LogType) => {
    const schema = logEntrySchema.options.find(({ shape }) => shape.type.value === type);
    return pickBy<SQLiteColumn>(getTableColumns(logEntryTable), (_column, field) => schema && field in schema.shape);
});

/** False for an imported total that a manual entry of the same day overrides. */
const isNotOverridden = sql`(source = 'manual' OR NOT EXISTS (
    SELECT 1 FROM log_entries AS manual
    WHERE manual.type = log_entries.type AND manual.day = log_entries.day AND manual.source = 'manual'
))`;

const oldestFirst = [logEntryTable.day, logEntryTable.time, logEntryTable.id];
const newestFirst = oldestFirst.map((column) => desc(column));

type EntryPosition = Pick<LogEntry, 'day' | 'time' | 'id'>;

/** Compares rows with `position` in the order of `oldestFirst`. */
function comparePosition(operator: '<' | '>=', { day, time, id }: EntryPosition): SQL {
    return sql`(${sql.join(oldestFirst, sql`, `)}) ${sql.raw(operator)} (${day}, ${time}, ${id})`;
}

function selectEntriesOfType(orm: Orm, type: LogType, condition?: SQL) {
    return orm
        .select(getEntryColumns(type))
        .from(logEntryTable)
        .where(and(eq(logEntryTable.type, type), condition, isNotOverridden));
}

function parseEntries<Type extends LogType>(type: Type, rows: unknown[]): LogEntryOf<Type>[] {
    return rows.map((row) => logEntrySchema.parse(row)).filter((entry) => hasLogType(entry, type));
}

export async function listEntriesOfDay(orm: Orm, day: Day): Promise<LogEntry[]> {
    const rows = await orm
        .select()
        .from(logEntryTable)
        .where(and(eq(logEntryTable.day, day), isNotOverridden))
        .orderBy(...oldestFirst);
    return sortBy(rows, ({ type }) => logTypes.indexOf(type)).map((row) => logEntrySchema.parse(row));
}

/** Returns the entries in time order. */
export async function listEntriesInRange<Type extends LogType>(
    orm: Orm,
    type: Type,
    { firstDay, lastDay }: DayRange
): Promise<LogEntryOf<Type>[]> {
    const isInRange = between(logEntryTable.day, firstDay, lastDay);
    return parseEntries(type, await selectEntriesOfType(orm, type, isInRange).orderBy(...oldestFirst));
}

/** Like `listEntriesInRange`, but several times faster for the hundreds of rows of a year's chart. */
export function listMeasuredFields(
    orm: Orm,
    type: LogType,
    { firstDay, lastDay }: DayRange
): Promise<MeasuredFields[]> {
    return orm
        .select(pick(logEntryTable, 'day', 'time', 'unit', logTypeRules[type].valueFields))
        .from(logEntryTable)
        .where(and(eq(logEntryTable.type, type), between(logEntryTable.day, firstDay, lastDay), isNotOverridden))
        .orderBy(logEntryTable.day, logEntryTable.time);
}

/** Returns the last entry on or before `day` with those of the two weeks that lead up to it, in time order. */
export async function listRecentEntries<Type extends LogType>(
    orm: Orm,
    type: Type,
    day: Day
): Promise<LogEntryOf<Type>[]> {
    const firstDay = sql`(SELECT date(max(day), '-13 days') FROM log_entries WHERE type = ${type} AND day <= ${day})`;
    const isRecent = between(logEntryTable.day, firstDay, day);
    return parseEntries(type, await selectEntriesOfType(orm, type, isRecent).orderBy(...oldestFirst));
}

async function listNewestEntries<Type extends LogType>(
    orm: Orm,
    type: Type,
    limit: number,
    condition?: SQL
): Promise<LogEntryOf<Type>[]> {
    const rows = await selectEntriesOfType(orm, type, condition)
        .orderBy(...newestFirst)
        .limit(limit);
    return parseEntries(type, rows);
}

/** Returns the newest `limit` entries, newest first. */
export function listEntryHistory<Type extends LogType>(
    orm: Orm,
    type: Type,
    limit: number
): Promise<LogEntryOf<Type>[]> {
    return listNewestEntries(orm, type, limit);
}

/** Returns the last entry on or before `day`. */
export async function findLatestEntry(orm: Orm, type: LogType, day: Day): Promise<LogEntry | null> {
    const [entry] = await listNewestEntries(orm, type, 1, lte(logEntryTable.day, day));
    return entry ?? null;
}

export async function findPreviousEntry(orm: Orm, entry: LogEntry): Promise<LogEntry | null> {
    const [previousEntry] = await listNewestEntries(orm, entry.type, 1, comparePosition('<', entry));
    return previousEntry ?? null;
}

/** Returns the photo `id` with up to `radius` photos on each side, newest first; empty if there is no such photo. */
export async function listPhotosAround(orm: Orm, id: string, radius: number): Promise<LogEntryOf<'photo'>[]> {
    const photo = await findRecord(orm, 'logEntry', id);
    if (photo?.type !== 'photo') {
        return [];
    }
    const laterRows = await selectEntriesOfType(orm, 'photo', comparePosition('>=', photo))
        .orderBy(...oldestFirst)
        .limit(radius + 1);
    const earlierPhotos = await listNewestEntries(orm, 'photo', radius, comparePosition('<', photo));
    return [...parseEntries('photo', laterRows).reverse(), ...earlierPhotos];
}

export function listLoggedTypesByDay(
    orm: Orm,
    { firstDay, lastDay }: DayRange
): Promise<{ day: Day; type: LogType }[]> {
    return orm
        .selectDistinct({ day: logEntryTable.day, type: logEntryTable.type })
        .from(logEntryTable)
        .where(between(logEntryTable.day, firstDay, lastDay));
}

/** A daily total changes its id with its day or source. The imported original stays, so that imports do not undo the edit. */
export async function saveLogEntry(
    transaction: Transaction,
    entry: LogEntry,
    originalEntry: LogEntry | null
): Promise<void> {
    if (originalEntry?.source === 'manual' && originalEntry.id !== entry.id) {
        await deleteRecords(transaction, 'logEntry', [originalEntry.id]);
    }
    await saveRecords(transaction, 'logEntry', [entry]);
}

/** Returns the type of the latest measurement that the user entered by hand. */
export async function findLatestMeasuredType(orm: Orm): Promise<LogType | null> {
    const [entry] = await orm
        .select({ type: logEntryTable.type })
        .from(logEntryTable)
        .where(and(eq(logEntryTable.source, 'manual'), ne(logEntryTable.type, 'photo')))
        .orderBy(...newestFirst)
        .limit(1);
    return entry?.type ?? null;
}
