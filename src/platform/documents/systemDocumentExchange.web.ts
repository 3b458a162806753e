import { getDocumentAsync } from 'expo-document-picker';

import { MINUTE_MS } from '@/constants/time';

import type { DocumentExchange } from './DocumentExchange';

export const systemDocumentExchange: DocumentExchange = {
    async pickDocument(extension) {
        const file = (await getDocumentAsync({ type: extension, base64: false })).assets?.[0]?.file;
        if (!file) {
            return null;
        }
        return {
            name: file.name,
            byteCount: file.size,
            readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer())
        };
    },
    async exportDocument({ name, mimeType, writeContent }) {
        // The browser keeps blobs outside the JavaScript heap and moves large ones to disk.
        const parts: Blob[] = [];
        await writeContent((chunk) => parts.push(new Blob([chunk])));
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        link.download = name;
        link.click();
        setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
    },
    shareText: null,
    copyText: (text) => navigator.clipboard.writeText(text)
};
