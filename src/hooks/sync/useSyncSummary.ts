import { useStore } from 'zustand';

import { countSyncBacklog, syncBacklogTables } from '@/database/sync/syncBacklogRepository';
import { findSyncPosition, syncPositionTable } from '@/database/sync/syncPositionRepository';
import { getSyncStatus, type SyncBacklog, type SyncStatus } from '@/domain/sync/getSyncStatus';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useAppServices } from '@/hooks/useAppServices';
import type { SyncProgress } from '@/services/sync/cycle/CycleContext';

import { useSession } from './useSession';

export interface SyncSummary extends SyncBacklog {
    status: SyncStatus;
    progress: SyncProgress | null;
    lastSyncTime: number | null;
}

/** Returns undefined while loading. */
export function useSyncSummary(): SyncSummary | undefined {
    const session = useSession();
    const { phase, progress } = useStore(useAppServices().sync.engine.activityStore);
    const stored = useDatabaseQuery({
        queryKey: ['syncSummary'],
        tables: [...syncBacklogTables, syncPositionTable],
        query: async (orm) => ({
            ...(await countSyncBacklog(orm)),
            lastSyncTime: (await findSyncPosition(orm))?.lastSyncTime ?? null
        })
    });
    return stored && { ...stored, progress, status: getSyncStatus(session.status, phase, stored) };
}

/** Returns the number of changes that only this device holds. */
export function useUnsyncedCount(): number {
    const summary = useSyncSummary();
    return summary ? summary.waitingCount + summary.rejectedCount : 0;
}
