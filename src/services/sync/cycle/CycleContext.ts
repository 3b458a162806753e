import type { Database } from '@/database/Database';
import type { ApiClient } from '@/lib/apiClient';

export interface SyncProgress {
    direction: 'upload' | 'download';
    /** 1 or more once this direction is complete. */
    fraction: number;
}

export interface CycleContext {
    database: Database;
    api: ApiClient;
    userId: string;
    onProgress: (progress: SyncProgress) => void;
}
