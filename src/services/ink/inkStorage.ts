import { decodeInkFile, encodeInkFile } from '@/domain/ink/inkFile';
import { logError } from '@/lib/logError';
import type { DayPage } from '@/schemas/calendar/dayPage';
import type { InkDocument, Stroke } from '@/schemas/ink/inkDocument';
import type { MediaLibrary } from '@/services/sync/media/MediaLibrary';

/** Why an ink file cannot be shown: it has not arrived, has a later format version, or is damaged. */
export type InkFileProblem = 'missing' | 'newer' | 'corrupt';

export type RenderThumbnail = (strokes: Stroke[]) => Uint8Array<ArrayBuffer>;

export async function readInkDocument(media: MediaLibrary, key: string): Promise<InkDocument | InkFileProblem> {
    const bytes = await media.readFile(key);
    if (!bytes) {
        return 'missing';
    }
    try {
        return decodeInkFile(bytes) ?? 'newer';
    } catch (error) {
        logError(`Decoding ink file ${key}`, error);
        return 'corrupt';
    }
}

/** Stores `document` and its thumbnail under new keys. A page without strokes has no files. */
export async function writeInkFiles(
    media: MediaLibrary,
    document: InkDocument,
    renderThumbnail: RenderThumbnail
): Promise<Pick<DayPage, 'inkFileKey' | 'thumbKey'>> {
    if (document.strokes.length === 0) {
        return { inkFileKey: null, thumbKey: null };
    }
    return {
        inkFileKey: await media.saveFile(encodeInkFile(document), 'json'),
        thumbKey: await media.saveFile(renderThumbnail(document.strokes), 'png')
    };
}
