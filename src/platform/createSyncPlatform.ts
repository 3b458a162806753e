import type { SyncPlatform } from './SyncPlatform';

export function createSyncPlatform(): SyncPlatform {
    return {};
}
