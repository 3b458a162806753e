import { z } from 'zod';

/** The last millisecond of the year 9999, beyond which an ISO 8601 instant needs more than four year digits. */
const MAX_EPOCH_MS = 253_402_300_799_999;

/** Lower case only: PostgreSQL would return an upper-case uuid in a different spelling. */
export const uuidSchema = z.uuid().lowercase();

export const epochSchema = z.int().min(0).max(MAX_EPOCH_MS);

/** A JSON object that the server stores without reading. */
export const opaqueDataSchema = z.record(z.string(), z.unknown());

export type OpaqueData = z.infer<typeof opaqueDataSchema>;
