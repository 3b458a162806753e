import type { Database } from '@/database/Database';
import { saveRecords } from '@/database/records/recordWrites';
import { logError } from '@/lib/logError';
import type { PickedPhoto } from '@/platform/photos/PhotoPicker';
import type { LogEntryOf } from '@/schemas/log/logEntry';

import type { MediaLibrary } from '../sync/media/MediaLibrary';

export type PhotoDetails = Pick<LogEntryOf<'photo'>, 'day' | 'time' | 'note'>;

/** Stores each photo with its own entry, so that one unreadable file does not discard the others. */
export async function addPhotos(database: Database, media: MediaLibrary, photos: PickedPhoto[], details: PhotoDetails) {
    let addedCount = 0;
    for (const photo of photos) {
        try {
            const photoKey = await media.saveFile(await photo.readJpeg(), 'jpg');
            await database.runTransaction((transaction) =>
                saveRecords(transaction, 'logEntry', [
                    { ...details, id: transaction.generateId(), type: 'photo', source: 'manual', photoKey }
                ])
            );
            addedCount++;
        } catch (error) {
            logError('Adding a photo', error);
        }
    }
    return { addedCount, failedCount: photos.length - addedCount };
}
