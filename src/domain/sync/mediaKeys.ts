import { isMediaKey } from '@protocol/media';

/** A record of any type names a media file by holding its key in one of these fields. */
export const mediaKeyFields = ['inkFileKey', 'thumbKey', 'photoKey'];

export function listMediaKeys(data: Record<string, unknown> | null): string[] {
    return mediaKeyFields.map((field) => data?.[field]).filter(isMediaKey);
}
