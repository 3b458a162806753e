import { z } from 'zod';

import { epochSchema, opaqueDataSchema, uuidSchema } from './fields';
import { uploadQuerySchema } from './media';

export const MAX_RECORDS_PER_BATCH = 500;
export const MAX_WRITE_IDS = 100;
/** The limit on one record's JSON. The longest body fits even when every character needs a six-byte escape. */
export const MAX_RECORD_BYTES = 2 * 1024 * 1024;
/** A request or reply takes no further record once it holds this much. */
export const BATCH_BYTE_BUDGET = 2 * 1024 * 1024;

export const recordTypeSchema = z.string().regex(/^[a-z][a-zA-Z0-9]{0,63}$/, 'must be a camelCase name');

/** The ids of a record's most recent writes, the current one last. */
export const writeIdsSchema = z.array(uuidSchema).min(1).max(MAX_WRITE_IDS);

const versionSchema = z.int().min(0);
const recordKeySchema = z.object({ type: recordTypeSchema, id: uuidSchema });

export type RecordKey = z.infer<typeof recordKeySchema>;

export function formatRecordKey({ type, id }: RecordKey): string {
    return `${type}/${id}`;
}

const wireRecordSchema = recordKeySchema.extend({
    data: opaqueDataSchema.nullable(),
    deleted: z.boolean(),
    updatedAt: epochSchema,
    writeIds: writeIdsSchema
});

const pushedRecordSchema = wireRecordSchema
    .extend({ baseVersion: versionSchema })
    .refine(({ data, deleted }) => deleted === (data === null), 'data must be null exactly when deleted is true');

export type PushedRecord = z.infer<typeof pushedRecordSchema>;

const serverRecordSchema = wireRecordSchema.extend({ version: versionSchema });

export type ServerRecord = z.infer<typeof serverRecordSchema>;

export const pushRequestSchema = z.object({
    /** The last checkpoint that the client received, or null after a reset. */
    checkpoint: uuidSchema.nullable(),
    // The length is checked first, so that an oversized list is refused without validating each element.
    records: z.array(z.unknown()).max(MAX_RECORDS_PER_BATCH).pipe(z.array(pushedRecordSchema))
});

export type PushRequest = z.infer<typeof pushRequestSchema>;

/** A pushed record that is in none of the lists is a conflict that did not fit; the client pushes it again. */
export const pushReplySchema = z.object({
    checkpoint: uuidSchema,
    acceptedRecords: z.array(recordKeySchema.extend({ version: versionSchema })),
    conflictingRecords: z.array(serverRecordSchema),
    rejectedRecords: z.array(recordKeySchema.extend({ code: z.string() }))
});

export type PushReply = z.infer<typeof pushReplySchema>;

export const pullQuerySchema = uploadQuerySchema.extend({
    cursor: z.coerce.number().pipe(versionSchema).default(0),
    checkpoint: uuidSchema.optional()
});

export type PullQuery = z.infer<typeof pullQuerySchema>;

/** More pages follow while `cursor` is below `latestVersion`. */
export const pullReplySchema = z.object({
    checkpoint: uuidSchema,
    records: z.array(serverRecordSchema),
    cursor: versionSchema,
    latestVersion: versionSchema
});

export type PullReply = z.infer<typeof pullReplySchema>;

/** Returns the leading items up to and including the one that exhausts `BATCH_BYTE_BUDGET`. */
export function takeWithinByteBudget<Item extends { byteCount: number }>(items: Item[]): Item[] {
    let totalBytes = 0;
    const lastIndex = items.findIndex(({ byteCount }) => {
        totalBytes += byteCount;
        return totalBytes >= BATCH_BYTE_BUDGET;
    });
    return lastIndex === -1 ? items : items.slice(0, lastIndex + 1);
}
