import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { DocumentExchange } from './DocumentExchange';

function readFileRange(file: File, offset: number, length: number): Uint8Array<ArrayBuffer> {
    const handle = file.open();
    try {
        handle.offset = offset;
        return handle.readBytes(length);
    } finally {
        handle.close();
    }
}

export const systemDocumentExchange: DocumentExchange = {
    async pickDocument() {
        // File providers disagree on MIME types, so a filter would hide valid files.
        const asset = (await getDocumentAsync()).assets?.[0];
        if (!asset) {
            return null;
        }
        const file = new File(asset.uri);
        return {
            name: asset.name,
            byteCount: file.size,
            readBytes: async (offset, length) => readFileRange(file, offset, length)
        };
    },
    async exportDocument({ name, mimeType, writeContent }) {
        // The receiving app can read the file after `shareAsync` resolves, so it stays until the system clears the cache.
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        const handle = file.open();
        try {
            await writeContent((chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
        } catch (error) {
            file.delete();
            throw error;
        }
        await shareAsync(file.uri, { mimeType });
    },
    async shareText(text) {
        await Share.share({ message: text });
    },
    async copyText(text) {
        await setStringAsync(text);
    }
};
