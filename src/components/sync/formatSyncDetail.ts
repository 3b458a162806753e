import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { SyncSummary } from '@/hooks/sync/useSyncSummary';
import { i18n } from '@/lib/i18n';

const timeUnits = [
    { name: 'days', durationMs: DAY_MS },
    { name: 'hours', durationMs: HOUR_MS },
    { name: 'minutes', durationMs: MINUTE_MS }
] as const;

function formatLastSync(lastSyncTime: number | null, currentTime: number): string {
    if (lastSyncTime === null) {
        return i18n.t('sync.lastSync.never');
    }
    const elapsedMs = currentTime - lastSyncTime;
    const unit = timeUnits.find(({ durationMs }) => elapsedMs >= durationMs);
    return unit
        ? i18n.t(`sync.lastSync.${unit.name}`, { count: Math.floor(elapsedMs / unit.durationMs) })
        : i18n.t('sync.lastSync.justNow');
}

/** Returns the line below the sync status. */
export function formatSyncDetail(summary: SyncSummary, currentTime: number): string {
    const { status, progress, waitingCount } = summary;
    const waitingText = waitingCount > 0 ? i18n.t('sync.detail.waiting', { count: waitingCount }) : null;
    switch (status) {
        case 'unavailable':
        case 'signedOut':
            return i18n.t(`sync.detail.${status}`);
        case 'expired':
            return waitingText ?? i18n.t('sync.detail.expired');
        case 'syncing':
            return progress
                ? i18n.t(`sync.detail.${progress.direction}`, { percentage: Math.round(progress.fraction * 100) })
                : (waitingText ?? i18n.t('sync.detail.checking'));
        case 'failed':
            return waitingText ?? i18n.t('sync.detail.retrying');
        case 'rejected':
            return i18n.t('sync.detail.rejected', { count: summary.rejectedCount });
        case 'downloading':
            return i18n.t('sync.detail.files', { count: summary.downloadCount });
        case 'offline':
        case 'waiting':
        case 'synced':
            return waitingText ?? formatLastSync(summary.lastSyncTime, currentTime);
    }
}
