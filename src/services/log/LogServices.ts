import type { PickedPhoto } from '@/platform/photos/PhotoPicker';

import type { AreaServices, CoreServices } from '../CoreServices';
import type { SyncServices } from '../sync/SyncServices';

import { createStepImport, type StepImport } from './StepImport';
import { addPhotos, type PhotoDetails } from './addPhotos';

export interface LogServices extends AreaServices {
    stepImport: StepImport;
    addPhotos: (photos: PickedPhoto[], details: PhotoDetails) => Promise<{ addedCount: number; failedCount: number }>;
}

export async function createLogServices(core: CoreServices, sync: SyncServices): Promise<LogServices> {
    const stepImport = await createStepImport(core);
    return {
        stepImport,
        addPhotos: (photos, details) => addPhotos(core.database, sync.media, photos, details),
        startBackgroundWork: stepImport.startImporting
    };
}
