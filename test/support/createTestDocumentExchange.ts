import type { DocumentExchange, PickedDocument } from '@/platform/documents/DocumentExchange';

import { createMemoryDocument } from '../../dev/node/createMemoryDocument';

/** Records what the app exports, and answers the file picker with the file given to `setPickedFile`. */
export function createTestDocumentExchange() {
    let pickedDocument: PickedDocument | null = null;
    const exportedFiles: { name: string; content: Buffer }[] = [];
    const sharedTexts: string[] = [];
    const copiedTexts: string[] = [];

    const exchange: DocumentExchange = {
        pickDocument: async () => pickedDocument,
        async exportDocument({ name, writeContent }) {
            const chunks: Uint8Array[] = [];
            await writeContent((chunk) => chunks.push(chunk));
            exportedFiles.push({ name, content: Buffer.concat(chunks) });
        },
        shareText: async (text) => void sharedTexts.push(text),
        copyText: async (text) => void copiedTexts.push(text)
    };

    function setPickedFile(name: string, content: Uint8Array) {
        pickedDocument = createMemoryDocument(name, content);
    }

    return { ...exchange, exportedFiles, sharedTexts, copiedTexts, setPickedFile };
}
