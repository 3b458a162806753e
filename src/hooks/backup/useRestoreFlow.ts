import { useRunAction } from '@/hooks/ui/useRunAction';
import { useAppServices } from '@/hooks/useAppServices';
import { type Backup, openBackup } from '@/services/backup/openBackup';
import { previewRestore, restoreBackup, type RestoreCounts } from '@/services/backup/restoreBackup';

import { useBackupTask } from './useBackupTask';

/** Choosing a file starts `previewTask`; confirming its result starts `restoreTask`. */
export function useRestoreFlow() {
    const { database, platform, sync } = useAppServices();
    const runAction = useRunAction();
    const preview = useBackupTask<{ backup: Backup; counts: RestoreCounts }>();
    const restore = useBackupTask<RestoreCounts>();
    const context = { database, fileStore: platform.fileStore, media: sync.media };

    async function pickBackup() {
        const document = await platform.documentExchange.pickDocument('.zip');
        if (document) {
            restore.resetTask();
            preview.startTask(async (control) => {
                const backup = await openBackup(document);
                return { backup, counts: await previewRestore(context, backup, control) };
            });
        }
    }

    return {
        previewTask: preview.task,
        restoreTask: restore.task,
        cancelRestore: restore.cancelTask,
        chooseFile: () => runAction('Choosing a backup', pickBackup),
        startRestore: (backup: Backup, revivesDeleted: boolean) =>
            restore.startTask(async (control) => {
                const counts = await restoreBackup(context, backup, { revivesDeleted }, control);
                sync.engine.scheduleCycle();
                return revivesDeleted ? counts : { ...counts, deletedSince: 0 };
            }),
        closeFlow: () => [preview, restore].forEach(({ resetTask }) => resetTask())
    };
}
