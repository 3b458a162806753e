import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import type { SyncStatus } from '@/domain/sync/getSyncStatus';
import { useServerAction } from '@/hooks/sync/useServerAction';
import { useSession } from '@/hooks/sync/useSession';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppServices } from '@/hooks/useAppServices';

import { formatSyncDetail } from './formatSyncDetail';

const statusIcons: Record<SyncStatus, { icon: IconName; iconColor: string }> = {
    unavailable: { icon: 'cloud-off', iconColor: palette.slate },
    signedOut: { icon: 'cloud', iconColor: palette.green },
    expired: { icon: 'log-in', iconColor: palette.amber },
    syncing: { icon: 'cloud', iconColor: palette.blue },
    offline: { icon: 'cloud-off', iconColor: palette.slate },
    failed: { icon: 'alert-triangle', iconColor: palette.amber },
    rejected: { icon: 'alert-circle', iconColor: palette.red },
    waiting: { icon: 'upload-cloud', iconColor: palette.blue },
    downloading: { icon: 'download-cloud', iconColor: palette.blue },
    synced: { icon: 'cloud', iconColor: palette.green }
};

/** The sync status with its progress, and "Sync now" while signed in. */
export function SyncStatusRows({ onPress }: { onPress?: () => void }) {
    const { t } = useTranslation();
    const { platform, sync } = useAppServices();
    const session = useSession();
    const summary = useSyncSummary();
    const { runAction: syncNow } = useServerAction(sync.engine.syncNow, { showsErrorToast: true });
    if (!summary) {
        return null;
    }
    return (
        <>
            <ListRow
                {...statusIcons[summary.status]}
                title={t(`sync.status.${summary.status}`)}
                subtitle={formatSyncDetail(summary, platform.clock.getCurrentTime())}
                onPress={onPress}
            />
            {summary.progress && (
                <View style={styles.progress}>
                    <ProgressBar
                        label={t('sync.status.syncing')}
                        progress={summary.progress.fraction}
                    />
                </View>
            )}
            {session.status === 'active' && (
                <ListRow
                    icon="refresh-cw"
                    iconColor={palette.teal}
                    title={t('sync.syncNow')}
                    tone="accentText"
                    hasChevron={false}
                    onPress={() => syncNow()}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: spacing.card, paddingBottom: spacing.card } });
