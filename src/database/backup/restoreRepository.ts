import isEqual from 'lodash/isEqual';

import { resolveBackupRecord } from '@/domain/backup/resolveBackupRecord';
import type { RecordData } from '@/domain/sync/RecordVersion';
import type { ConflictCopies } from '@/domain/sync/buildConflictCopies';
import type { BackupRecord } from '@/schemas/backup/backupFile';
import { formatRecordKey } from '@protocol/sync';

import type { Orm, Transaction } from '../Database';
import { findLocalVersions, type LocalVersion } from '../records/localVersions';
import { appendLocalWrite } from '../records/recordWrites';
import { buildInitialSyncState } from '../records/syncStateTable';

/** `deletedSince` is live in the backup and deleted here. `removed` is the reverse, with the deletion newer. */
export const restoreOutcomes = ['added', 'updated', 'conflictCopy', 'removed', 'unchanged', 'deletedSince'] as const;

export type RestoreOutcome = (typeof restoreOutcomes)[number];

export interface RestorePlan {
    versions: LocalVersion[];
    conflictCopies: ConflictCopies[];
    /** One entry per record that the user can see before or after the restore. */
    outcomes: RestoreOutcome[];
}

function classifyChange(before: RecordData | null, after: RecordData | null): RestoreOutcome[] {
    if (after === null) {
        return before === null ? [] : ['removed'];
    }
    if (before === null) {
        return ['added'];
    }
    return [isEqual(before, after) ? 'unchanged' : 'updated'];
}

async function classifyCopies(orm: Orm, copies: ConflictCopies[]): Promise<RestoreOutcome[]> {
    const keys = copies.flatMap(({ notes, inkConflicts }) => [
        ...notes.map(({ id }) => ({ type: 'note', id })),
        ...inkConflicts.map(({ id }) => ({ type: 'inkConflict', id }))
    ]);
    const existingCopies = await findLocalVersions(orm, keys);
    return keys.filter((key) => !existingCopies.has(formatRecordKey(key))).map(() => 'conflictCopy');
}

/** Returns what restoring `records` would write, without writing it. */
export async function planRestore(
    transaction: Transaction,
    records: BackupRecord[],
    revivesDeleted: boolean
): Promise<RestorePlan> {
    const localVersions = await findLocalVersions(transaction.orm, records);
    const plan: RestorePlan = { versions: [], conflictCopies: [], outcomes: [] };
    for (const record of records) {
        const local = localVersions.get(formatRecordKey(record));
        const syncState = local ?? buildInitialSyncState(record.type, record.id);
        const { version, conflictCopies } = resolveBackupRecord(local, record, transaction.generateId);
        if (record.data !== null && version.data === null) {
            plan.outcomes.push('deletedSince');
            if (revivesDeleted) {
                plan.versions.push({ ...appendLocalWrite(transaction, syncState, false), data: record.data });
            }
            continue;
        }
        plan.outcomes.push(...classifyChange(local?.data ?? null, version.data));
        if (conflictCopies) {
            plan.conflictCopies.push(conflictCopies);
        }
        if (version !== local) {
            const { data, updatedAt, writeIds } = version;
            plan.versions.push({ ...syncState, data, updatedAt, writeIds, dirty: true, rejection: null });
        }
    }
    plan.outcomes.push(...(await classifyCopies(transaction.orm, plan.conflictCopies)));
    return plan;
}
