import type { AreaServices, CoreServices } from '@/services/CoreServices';

export interface SyncServices extends AreaServices {}

export async function createSyncServices(core: CoreServices): Promise<SyncServices> {
    return { startBackgroundWork: () => () => undefined };
}
