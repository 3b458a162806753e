import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { palette } from '@/constants/palette';
import { useBackupTask } from '@/hooks/backup/useBackupTask';
import { useAppServices } from '@/hooks/useAppServices';
import { formatNumber } from '@/lib/numbers';
import { exportBackup, type ExportResult } from '@/services/backup/exportBackup';

import { TaskProgress } from './TaskProgress';

function ExportIntroduction({ hasFailed }: { hasFailed: boolean }) {
    const { t } = useTranslation();
    return (
        <>
            <Text tone="textMuted">{t('backup.export.message')}</Text>
            <RowCard>
                <ListRow
                    icon="archive"
                    iconColor={palette.green}
                    title={t('backup.export.everything')}
                    subtitle={t('backup.export.everythingDetail')}
                />
                <ListRow
                    icon="file-text"
                    iconColor={palette.blue}
                    title={t('backup.export.readable')}
                    subtitle={t('backup.export.readableDetail')}
                />
            </RowCard>
            {hasFailed ? (
                <Notice
                    isError
                    text={t('backup.export.failed')}
                />
            ) : (
                <Notice
                    icon="unlock"
                    text={t('backup.export.privacy')}
                />
            )}
        </>
    );
}

function ExportOutcome({ fileName, itemCount, mediaCount, missingMediaCount }: ExportResult) {
    const { t } = useTranslation();
    return (
        <>
            <Text tone="textMuted">{fileName}</Text>
            <RowCard>
                <ListRow
                    icon="check"
                    iconColor={palette.green}
                    title={t('backup.export.items')}
                    value={formatNumber(itemCount)}
                />
                <ListRow
                    icon="image"
                    iconColor={palette.orange}
                    title={t('backup.export.files')}
                    value={formatNumber(mediaCount)}
                />
            </RowCard>
            {missingMediaCount > 0 && (
                <Notice
                    isError
                    text={t('backup.export.missing', { count: missingMediaCount })}
                />
            )}
        </>
    );
}

export function ExportSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    const services = useAppServices();
    const { task, startTask, cancelTask } = useBackupTask<ExportResult>();
    return (
        <Sheet
            title={t(task.status === 'done' ? 'backup.export.done' : 'backup.export.title')}
            onClose={onClose}
        >
            {(task.status === 'idle' || task.status === 'failed') && (
                <>
                    <ExportIntroduction hasFailed={task.status === 'failed'} />
                    <Button
                        icon="download"
                        label={t('backup.export.start')}
                        onPress={() => startTask((control) => exportBackup(services, control))}
                    />
                </>
            )}
            {task.status === 'running' && (
                <TaskProgress
                    label={t('backup.export.progress')}
                    progress={task.progress}
                    onCancel={cancelTask}
                />
            )}
            {task.status === 'done' && (
                <>
                    <ExportOutcome {...task.result} />
                    <Button
                        label={t('common.done')}
                        onPress={onClose}
                    />
                </>
            )}
        </Sheet>
    );
}
