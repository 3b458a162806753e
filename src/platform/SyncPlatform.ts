import type { FileStore } from './files/FileStore';
import type { Network } from './network/Network';
import type { TokenStore } from './tokens/TokenStore';

export interface SyncPlatform {
    fileStore: FileStore;
    network: Network;
    tokenStore: TokenStore;
}
