import { and, between, count, desc, eq, getTableColumns, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';
import orderBy from 'lodash/orderBy';

import { DAY_MS } from '@/constants/time';
import type { DayRange } from '@/domain/dates/days';
import { convertEpochToInstant, convertInstantToLocal } from '@/domain/dates/timeZones';
import { EXCERPT_LENGTH, extractPlainText } from '@/domain/notes/extractPlainText';
import { TRASH_RETENTION_DAYS } from '@/domain/notes/trash';
import type { SearchResult } from '@/domain/search/SearchResult';
import type { Day } from '@/schemas/fields';
import type { Note } from '@/schemas/notes/note';
import type { NoteOrder } from '@/schemas/notes/notePreferences';

import type { Orm, Transaction } from '../Database';
import { findRecord } from '../records/recordReads';
import { deleteRecords, updateRecord } from '../records/recordWrites';
import type { SearchQuery } from '../search/SearchQuery';
import { matchSearchTerms } from '../search/matchSearchTerms';

import { noteTable } from './noteTable';

/** A note as lists show it. `excerpt` is the start of the body, or all of it when the list is searched. */
export type NoteSummary = Omit<Note, 'body'> & { excerpt: string };

export interface NoteFilter {
    folderId?: string;
    tag?: string;
    /** Normalized search terms. */
    terms?: string[];
}

const { body, searchText, sortTitle, ...summaryColumns } = getTableColumns(noteTable);

const isActive = isNull(noteTable.trashedAt);
const isTrashed = isNotNull(noteTable.trashedAt);
const sortKeys = { newest: desc(noteTable.updatedAt), oldest: noteTable.updatedAt, title: sortTitle };

function selectSummaries(orm: Orm, condition: SQL | undefined, terms: string[] = []) {
    const excerpt = terms.length > 0 ? sql<string>`${body}` : sql<string>`substr(${body}, 1, ${EXCERPT_LENGTH})`;
    return orm
        .select({ ...summaryColumns, excerpt })
        .from(noteTable)
        .where(and(condition, matchSearchTerms(searchText, terms)));
}

/** Returns the notes outside the trash, pinned ones first. */
export function listNotes(
    orm: Orm,
    { folderId, tag, terms }: NoteFilter,
    order: NoteOrder,
    limit: number
): Promise<NoteSummary[]> {
    const isInFolder = folderId ? eq(noteTable.folderId, folderId) : undefined;
    const hasTag = tag ? sql`${tag} IN (SELECT value FROM json_each(${noteTable.tags}))` : undefined;
    return selectSummaries(orm, and(isActive, isInFolder, hasTag), terms)
        .orderBy(desc(noteTable.pinned), sortKeys[order])
        .limit(limit);
}

export function listNotesOfDay(orm: Orm, day: Day): Promise<NoteSummary[]> {
    return selectSummaries(orm, and(isActive, eq(noteTable.day, day))).orderBy(sortKeys.newest);
}

export function listTrashedNotes(orm: Orm, limit: number): Promise<NoteSummary[]> {
    return selectSummaries(orm, isTrashed).orderBy(desc(noteTable.trashedAt)).limit(limit);
}

export async function searchNotes(orm: Orm, { terms, limit, timeZone }: SearchQuery): Promise<SearchResult[]> {
    const notes = await listNotes(orm, { terms }, 'newest', limit);
    return notes.map((note) => ({
        id: note.id,
        title: note.title,
        text: [extractPlainText(note.excerpt, terms), ...note.tags.map((tag) => `#${tag}`)].join(' '),
        day: note.day ?? convertInstantToLocal(note.updatedAt, timeZone).day,
        path: `/notes/${note.id}`
    }));
}

export async function listDaysWithNotes(orm: Orm, { firstDay, lastDay }: DayRange): Promise<Day[]> {
    const rows = await orm
        .selectDistinct({ day: noteTable.day })
        .from(noteTable)
        .where(and(isActive, between(noteTable.day, firstDay, lastDay)));
    return rows.flatMap(({ day }) => day ?? []);
}

/** Returns the tags of the notes outside the trash, the most used first. */
export async function listTags(orm: Orm, folderId?: string): Promise<string[]> {
    const rows = await orm
        .select({ tags: noteTable.tags, noteCount: count() })
        .from(noteTable)
        .where(and(isActive, folderId ? eq(noteTable.folderId, folderId) : undefined))
        .groupBy(noteTable.tags);
    const noteCounts = new Map<string, number>();
    for (const { tags, noteCount } of rows) {
        tags.forEach((tag) => noteCounts.set(tag, (noteCounts.get(tag) ?? 0) + noteCount));
    }
    return orderBy([...noteCounts.keys()], [(tag) => noteCounts.get(tag), (tag) => tag.toLowerCase()], ['desc']);
}

export function countNotesByFolder(orm: Orm): Promise<{ folderId: string | null; noteCount: number }[]> {
    return orm
        .select({ folderId: noteTable.folderId, noteCount: count() })
        .from(noteTable)
        .where(isActive)
        .groupBy(noteTable.folderId);
}

export async function countTrashedNotes(orm: Orm): Promise<number> {
    const [row] = await orm.select({ noteCount: count() }).from(noteTable).where(isTrashed);
    return row?.noteCount ?? 0;
}

export function trashNote(transaction: Transaction, id: string): Promise<void> {
    return updateRecord(transaction, 'note', id, { trashedAt: convertEpochToInstant(transaction.currentTime) });
}

async function deleteNotes(transaction: Transaction, condition: SQL): Promise<void> {
    const notes = await transaction.orm.select({ id: noteTable.id }).from(noteTable).where(condition);
    const ids = notes.map((note) => note.id);
    await deleteRecords(transaction, 'note', ids);
}

export function emptyTrash(transaction: Transaction): Promise<void> {
    return deleteNotes(transaction, isTrashed);
}

export function purgeExpiredNotes(transaction: Transaction): Promise<void> {
    const cutoff = convertEpochToInstant(transaction.currentTime - TRASH_RETENTION_DAYS * DAY_MS);
    return deleteNotes(transaction, lte(noteTable.trashedAt, cutoff));
}

export async function deleteNoteIfBlank(transaction: Transaction, id: string): Promise<void> {
    const note = await findRecord(transaction.orm, 'note', id);
    if (note && (note.title + note.body).trim() === '') {
        await deleteRecords(transaction, 'note', [id]);
    }
}
