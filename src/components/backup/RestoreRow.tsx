import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { palette } from '@/constants/palette';
import { useRestoreFlow } from '@/hooks/backup/useRestoreFlow';

import { RestoreCountRows } from './RestoreCountRows';
import { RestorePreview } from './RestorePreview';
import { TaskProgress } from './TaskProgress';

function RestoreStep({ previewTask, restoreTask, ...flow }: ReturnType<typeof useRestoreFlow>) {
    const { t } = useTranslation();
    const failedTask = [previewTask, restoreTask].find((task) => task.status === 'failed');
    if (failedTask) {
        return (
            <>
                <Notice
                    isError
                    text={t(`backup.restore.problems.${failedTask.problem}`)}
                />
                <Button
                    label={t('backup.restore.chooseAnother')}
                    onPress={flow.chooseFile}
                />
            </>
        );
    }
    if (restoreTask.status === 'done') {
        return (
            <>
                <RowCard>
                    <RestoreCountRows counts={restoreTask.result} />
                </RowCard>
                <Button
                    label={t('common.done')}
                    onPress={flow.closeFlow}
                />
            </>
        );
    }
    if (restoreTask.status === 'running') {
        return (
            <TaskProgress
                label={t('backup.restore.progress')}
                progress={restoreTask.progress}
                onCancel={flow.cancelRestore}
            />
        );
    }
    if (previewTask.status === 'running') {
        return (
            <TaskProgress
                label={t('backup.restore.checking')}
                progress={previewTask.progress}
                onCancel={flow.closeFlow}
            />
        );
    }
    return (
        previewTask.status === 'done' && (
            <RestorePreview
                exportedAt={previewTask.result.backup.manifest.exportedAt}
                counts={previewTask.result.counts}
                onRestore={(revivesDeleted) => flow.startRestore(previewTask.result.backup, revivesDeleted)}
                onCancel={flow.closeFlow}
            />
        )
    );
}

export function RestoreRow() {
    const { t } = useTranslation();
    const flow = useRestoreFlow();
    return (
        <>
            <ListRow
                icon="upload"
                iconColor={palette.purple}
                title={t('backup.restore.title')}
                onPress={flow.chooseFile}
            />
            {flow.previewTask.status !== 'idle' && (
                <Sheet
                    title={t(flow.restoreTask.status === 'done' ? 'backup.restore.done' : 'backup.restore.title')}
                    onClose={flow.closeFlow}
                >
                    <RestoreStep {...flow} />
                </Sheet>
            )}
        </>
    );
}
