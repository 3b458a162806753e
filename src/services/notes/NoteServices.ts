import type { AreaServices, CoreServices } from '@/services/CoreServices';
import type { SyncServices } from '@/services/sync/SyncServices';

export interface NoteServices extends AreaServices {}

export async function createNoteServices(core: CoreServices, sync: SyncServices): Promise<NoteServices> {
    return { startBackgroundWork: () => () => undefined };
}
