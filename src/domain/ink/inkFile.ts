import { z } from 'zod';

import { INK_FORMAT_VERSION, type InkDocument, inkDocumentSchema } from '@/schemas/ink/inkDocument';

const versionSchema = z.object({ version: z.int().positive() });

export function encodeInkFile(document: InkDocument): Uint8Array<ArrayBuffer> {
    return new TextEncoder().encode(JSON.stringify({ version: INK_FORMAT_VERSION, ...document }));
}

/** Returns null for a file of a later format version. Throws if `bytes` is not an ink file. */
export function decodeInkFile(bytes: Uint8Array): InkDocument | null {
    const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
    return versionSchema.parse(json).version > INK_FORMAT_VERSION ? null : inkDocumentSchema.parse(json);
}
