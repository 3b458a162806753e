import type { PickedDocument } from '@/platform/documents/DocumentExchange';

export function createMemoryDocument(name: string, content: Uint8Array): PickedDocument {
    return {
        name,
        byteCount: content.length,
        readBytes: async (offset, length) => new Uint8Array(content.subarray(offset, offset + length))
    };
}
