import type { z } from 'zod';

import { dayPageSyncedTable } from '../calendar/dayPageTable';
import { diaryEntrySyncedTable } from '../diary/diaryEntryTable';
import { eventSyncedTable } from '../events/eventTable';
import { inkConflictSyncedTable } from '../ink/inkConflictTable';
import { logSyncedTables } from '../log/logSyncedTables';
import { folderSyncedTable } from '../notes/folderTable';
import { noteSyncedTable } from '../notes/noteTable';
import { reminderSyncedTables } from '../reminders/reminderSyncedTables';
import { schoolSyncedTables } from '../school/schoolSyncedTables';
import { categorySyncedTable } from '../settings/categoryTable';
import { taskSyncedTable } from '../tasks/taskTable';

import type { SyncedTable } from './SyncedTable';

/** Every record type that syncs. The keys are stored on devices and on the server, so they never change. */
const definitions = {
    category: categorySyncedTable,
    dayPage: dayPageSyncedTable,
    diaryEntry: diaryEntrySyncedTable,
    event: eventSyncedTable,
    folder: folderSyncedTable,
    inkConflict: inkConflictSyncedTable,
    note: noteSyncedTable,
    task: taskSyncedTable,
    ...logSyncedTables,
    ...reminderSyncedTables,
    ...schoolSyncedTables
};

export type RecordType = keyof typeof definitions;

type RecordsByType = { [Type in RecordType]: z.output<(typeof definitions)[Type]['schema']> };

export type RecordOf<Type extends RecordType> = RecordsByType[Type];

/** The mapped type lets `syncedTables[type]` keep its record type in functions that are generic over `type`. */
export const syncedTables: { [Type in RecordType]: SyncedTable<RecordOf<Type>> } = definitions;

export function isRecordType(type: string): type is RecordType {
    return Object.hasOwn(syncedTables, type);
}

export const recordTypes = Object.keys(syncedTables).filter(isRecordType);
