import { z } from 'zod';

import { uuidSchema } from './fields';

export const MAX_MEDIA_BYTES = 20 * 1024 * 1024;
export const MEDIA_CONTENT_TYPE = 'application/octet-stream';

export type MediaExtension = 'json' | 'png' | 'jpg';

/** A valid key is also a safe file name: it holds no path separator. */
export const mediaKeySchema = z
    .string()
    .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(json|png|jpg)$/, 'must be a uuid plus .json, .png or .jpg');

/** Each upload adds a checkpoint, so that its device notices a restore from a backup that lacks the file. */
export const uploadReplySchema = z.object({ uploadCheckpoint: uuidSchema });

/** Carries the checkpoint of the device's previous upload. */
export const uploadQuerySchema = uploadReplySchema.partial();

export function isMediaKey(value: unknown): value is string {
    return typeof value === 'string' && mediaKeySchema.safeParse(value).success;
}
