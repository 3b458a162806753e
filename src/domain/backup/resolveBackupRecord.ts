import isEqual from 'lodash/isEqual';

import { descendsFrom, joinAncestries, rankVersions, type RecordVersion } from '@/domain/sync/RecordVersion';
import type { ConflictCopies } from '@/domain/sync/buildConflictCopies';
import { mergeRecords } from '@/domain/sync/mergeRecords';
import type { BackupRecord } from '@/schemas/backup/backupFile';

export interface BackupResolution {
    /** What the device holds after the restore. It is `local` itself when nothing changes. */
    version: RecordVersion;
    conflictCopies?: ConflictCopies;
}

/** Applies the rules of sync to a record from a backup, which has no base in common with the device. */
export function resolveBackupRecord(
    local: RecordVersion | undefined,
    backup: BackupRecord,
    generateId: () => string
): BackupResolution {
    if (local && descendsFrom(local, backup)) {
        return { version: local };
    }
    if (!local || descendsFrom(backup, local)) {
        return { version: backup };
    }
    const { winner, loser } = rankVersions(local, backup);
    const { data, conflictCopies } = mergeRecords({ type: backup.type, baseData: null, winner, loser });
    // A long editing session outruns the ancestry, so text that has only grown since the backup also arrives here.
    const keptText = data?.body ?? data?.text;
    const notes = conflictCopies.notes.filter(({ body }) => typeof keptText !== 'string' || !keptText.includes(body));
    const version = isEqual(data, local.data)
        ? local
        : { data, updatedAt: winner.updatedAt, writeIds: joinAncestries(local, backup, generateId()) };
    return { version, conflictCopies: { ...conflictCopies, notes } };
}
