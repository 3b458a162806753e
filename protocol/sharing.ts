import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import { INVITE_CODE_LENGTH } from './account';
import { epochSchema, opaqueDataSchema, uuidSchema } from './fields';

export const MAX_SHARE_BYTES = 1024 * 1024;

/** Ignores letter case, spaces and hyphens, which people add when they write a code down. */
export const inviteCodeSchema = z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .length(INVITE_CODE_LENGTH)
    .regex(/^[A-Z0-9]*$/, 'must contain only letters and digits');

/** A connection as one of its two accounts sees it. A removed connection is deleted. */
export const connectionSchema = z.object({
    id: uuidSchema,
    peerId: uuidSchema,
    displayName: z.string(),
    status: z.enum(['pending', 'accepted']),
    inviteDirection: z.enum(['sent', 'received'])
});

export type Connection = z.infer<typeof connectionSchema>;

export const connectionsReplySchema = z.object({ connections: z.array(connectionSchema) });
export const inviteRequestSchema = z.object({ inviteCode: inviteCodeSchema });
export const acceptRequestSchema = z.object({ connectionId: uuidSchema });
export const idParametersSchema = z.object({ id: uuidSchema });

const itemTypeSchema = z.enum(['event', 'timetable']);

export type SharedItemType = z.infer<typeof itemTypeSchema>;

const shareContentSchema = z.object({
    itemType: itemTypeSchema,
    itemId: uuidSchema,
    peerId: uuidSchema,
    payload: opaqueDataSchema,
    updatedAt: epochSchema
});

export const putShareRequestSchema = shareContentSchema.extend({
    /** Refuses to create the share, so that an update cannot bring back one that was revoked. */
    updateOnly: z.boolean().optional()
});

export type PutShareRequest = z.infer<typeof putShareRequestSchema>;

export const shareSchema = shareContentSchema.extend({ id: uuidSchema, ownerId: uuidSchema });

export type Share = z.infer<typeof shareSchema>;

export type SharedItemKey = Pick<Share, 'itemType' | 'itemId'>;

export const sharesReplySchema = z.object({ receivedShares: z.array(shareSchema), sentShares: z.array(shareSchema) });

export type SharesReply = z.infer<typeof sharesReplySchema>;

/** Every device of the owner derives the same id, and no other account can derive it as its own. */
export function deriveShareId(ownerId: string, { itemType, itemId }: SharedItemKey, peerId: string): string {
    return createNameBasedUuid(`${itemType}/${itemId}/${peerId}`, ownerId);
}
