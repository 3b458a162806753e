import type { AreaServices, CoreServices } from '@/services/CoreServices';
import type { SyncServices } from '@/services/sync/SyncServices';

export interface SharingServices extends AreaServices {}

export async function createSharingServices(core: CoreServices, sync: SyncServices): Promise<SharingServices> {
    return { startBackgroundWork: () => () => undefined };
}
