import type { SyncPlatform } from './SyncPlatform';
import { systemFileStore } from './files/systemFileStore';
import { systemNetwork } from './network/systemNetwork';
import { systemTokenStore } from './tokens/systemTokenStore';

export function createSyncPlatform(): SyncPlatform {
    return { fileStore: systemFileStore, network: systemNetwork, tokenStore: systemTokenStore };
}
