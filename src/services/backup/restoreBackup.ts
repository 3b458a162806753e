import type { Transaction } from '@/database/Database';
import { planRestore, type RestoreOutcome, type RestorePlan } from '@/database/backup/restoreRepository';
import { insertConflictCopies, storeLocalVersions } from '@/database/records/localVersions';
import { BackupError } from '@/domain/backup/BackupError';
import type { ConflictCopies } from '@/domain/sync/buildConflictCopies';
import type { MediaContext } from '@/services/sync/media/mediaTransfers';

import { createProgressTracker, type ProgressTracker, STEPS_PER_FILE, type TaskControl } from './ProgressTracker';
import type { Backup } from './openBackup';

export type RestoreCounts = Record<RestoreOutcome, number>;

interface PagePass {
    revivesDeleted: boolean;
    trackProgress: ProgressTracker;
    applyPlan?: (plan: RestorePlan) => Promise<void>;
}

async function planPages(
    transaction: Transaction,
    { manifest, pageReaders }: Backup,
    { revivesDeleted, trackProgress, applyPlan }: PagePass
): Promise<RestoreCounts> {
    const counts = { added: 0, updated: 0, conflictCopy: 0, removed: 0, unchanged: 0, deletedSince: 0 };
    let recordCount = 0;
    for (const readPage of pageReaders) {
        const records = await readPage();
        const plan = await planRestore(transaction, records, revivesDeleted);
        await applyPlan?.(plan);
        for (const outcome of plan.outcomes) {
            counts[outcome] += 1;
        }
        recordCount += records.length;
        await trackProgress(records.length);
    }
    if (recordCount !== manifest.recordCount) {
        throw new BackupError('damaged', `Found ${recordCount} of ${manifest.recordCount} records`);
    }
    return counts;
}

/** Counts what `restoreBackup` would do, and changes nothing. */
export function previewRestore(
    { database }: Pick<MediaContext, 'database'>,
    backup: Backup,
    control: TaskControl
): Promise<RestoreCounts> {
    const trackProgress = createProgressTracker(control, backup.manifest.recordCount);
    return database.runTransaction((transaction) =>
        planPages(transaction, backup, { revivesDeleted: false, trackProgress })
    );
}

/** Merges `backup` into this device. A failure or a cancellation leaves records and files as they were. */
export function restoreBackup(
    { database, fileStore, media }: MediaContext,
    backup: Backup,
    { revivesDeleted }: { revivesDeleted: boolean },
    control: TaskControl
): Promise<RestoreCounts> {
    const { manifest, mediaFiles } = backup;
    const trackProgress = createProgressTracker(control, manifest.recordCount + mediaFiles.length * STEPS_PER_FILE);

    async function importMedia() {
        const storedKeys = new Set(await fileStore.listKeys());
        const newFiles = mediaFiles.filter(({ key }) => !storedKeys.has(key));
        const importedKeys: string[] = [];
        try {
            await trackProgress((mediaFiles.length - newFiles.length) * STEPS_PER_FILE);
            for (const { key, readFile } of newFiles) {
                await media.importFile(key, await readFile());
                importedKeys.push(key);
                await trackProgress(STEPS_PER_FILE);
            }
        } catch (error) {
            await Promise.all(importedKeys.map((key) => fileStore.deleteFile(key)));
            throw error;
        }
    }

    return database.runTransaction(async (transaction) => {
        const conflictCopies: ConflictCopies[] = [];
        const applyPlan = (plan: RestorePlan) => {
            conflictCopies.push(...plan.conflictCopies);
            return storeLocalVersions(transaction, plan.versions);
        };
        const counts = await planPages(transaction, backup, { revivesDeleted, trackProgress, applyPlan });
        // Last, because a later page can hold the same copy as the user has since edited or deleted it.
        await insertConflictCopies(transaction, conflictCopies);
        await importMedia();
        return counts;
    });
}
