import { gt, sql } from 'drizzle-orm';

import type { BackupRecord } from '@/schemas/backup/backupFile';
import { formatRecordKey, type RecordKey } from '@protocol/sync';

import type { Orm } from '../Database';
import { dayPageTable } from '../calendar/dayPageTable';
import { diaryEntryTable } from '../diary/diaryEntryTable';
import { logEntryTable } from '../log/logEntryTable';
import { folderTable } from '../notes/folderTable';
import { noteTable } from '../notes/noteTable';
import { findLocalVersions, parseRecordData } from '../records/localVersions';
import { syncStateTable } from '../records/syncStateTable';
import { taskTable } from '../tasks/taskTable';
import { ROWS_PER_STATEMENT } from '../upsertRows';

export function countBackupRecords(orm: Orm): Promise<number> {
    return orm.$count(syncStateTable);
}

/** Returns the next page of records and tombstones, in key order. */
export async function listBackupRecords(orm: Orm, after: RecordKey = { type: '', id: '' }): Promise<BackupRecord[]> {
    const keys = await orm
        .select({ type: syncStateTable.type, id: syncStateTable.id })
        .from(syncStateTable)
        .where(sql`(${syncStateTable.type}, ${syncStateTable.id}) > (${after.type}, ${after.id})`)
        .orderBy(syncStateTable.type, syncStateTable.id)
        .limit(ROWS_PER_STATEMENT);
    const versions = await findLocalVersions(orm, keys);
    return keys
        .flatMap((key) => versions.get(formatRecordKey(key)) ?? [])
        .map(({ type, id, data, updatedAt, writeIds, unknownData }) => {
            const isUnreadable = data !== null && unknownData !== null && !parseRecordData({ type, id }, data);
            return { type, id, data, updatedAt, writeIds, unreadable: isUnreadable || undefined };
        });
}

export function listAllTasks(orm: Orm) {
    return orm.select().from(taskTable).orderBy(taskTable.day, taskTable.order);
}

export function listAllLogEntries(orm: Orm) {
    return orm.select().from(logEntryTable).orderBy(logEntryTable.day, logEntryTable.time);
}

export function listAllDiaryEntries(orm: Orm) {
    const { day, text, mood } = diaryEntryTable;
    return orm.select({ day, text, mood }).from(diaryEntryTable).orderBy(day);
}

export function listAllDayPages(orm: Orm) {
    const { day, text } = dayPageTable;
    return orm.select({ day, text }).from(dayPageTable).orderBy(day);
}

export function listAllFolders(orm: Orm) {
    return orm.select().from(folderTable);
}

/** Returns the next page of notes, in id order. */
export function listNotesAfter(orm: Orm, afterId = '') {
    const { id, title, body, tags, folderId, trashedAt } = noteTable;
    return orm
        .select({ id, title, body, tags, folderId, trashedAt })
        .from(noteTable)
        .where(gt(id, afterId))
        .orderBy(id)
        .limit(ROWS_PER_STATEMENT);
}
