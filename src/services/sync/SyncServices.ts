import { type JobQueue, loadJobQueue } from './jobs/JobQueue';
import { createMediaLibrary, type MediaLibrary } from './media/MediaLibrary';

import type { AreaServices, CoreServices } from '@/services/CoreServices';

export interface SyncServices extends AreaServices {
    jobQueue: JobQueue;
    media: MediaLibrary;
}

export async function createSyncServices({ platform }: CoreServices): Promise<SyncServices> {
    const jobQueue = await loadJobQueue(platform);
    const media = createMediaLibrary(platform, () => undefined);
    return { jobQueue, media, startBackgroundWork: jobQueue.startQueue };
}
