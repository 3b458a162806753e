export interface SyncBacklog {
    /** Records and files that wait to be sent. */
    waitingCount: number;
    downloadCount: number;
    /** Records and files that the server refused. */
    rejectedCount: number;
}

/** What the sync engine is doing, or why its last cycle failed. */
export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'failed';

/** `unavailable` means that the app was built without a server address. */
export type SessionStatus = 'unavailable' | 'signedOut' | 'expired' | 'active';

export type SyncStatus =
    Exclude<SessionStatus, 'active'> | Exclude<SyncPhase, 'idle'> | 'rejected' | 'waiting' | 'downloading' | 'synced';

/** Returns the one state that matters most to the user. */
export function getSyncStatus(sessionStatus: SessionStatus, phase: SyncPhase, backlog: SyncBacklog): SyncStatus {
    if (sessionStatus !== 'active') {
        return sessionStatus;
    }
    if (phase !== 'idle') {
        return phase;
    }
    if (backlog.rejectedCount > 0) {
        return 'rejected';
    }
    if (backlog.waitingCount > 0) {
        return 'waiting';
    }
    return backlog.downloadCount > 0 ? 'downloading' : 'synced';
}
