import type { AreaServices, CoreServices } from '@/services/CoreServices';
import type { SyncServices } from '@/services/sync/SyncServices';

export interface LogServices extends AreaServices {}

export async function createLogServices(core: CoreServices, sync: SyncServices): Promise<LogServices> {
    return { startBackgroundWork: () => () => undefined };
}
