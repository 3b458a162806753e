/** A file that the user chose, readable in parts so that a large one need not fit in memory. */
export interface PickedDocument {
    name: string;
    byteCount: number;
    readBytes: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
}

export interface OutgoingDocument {
    name: string;
    mimeType: string;
    /** Produces the content in order. If it rejects, nothing is exported. */
    writeContent: (writeChunk: (chunk: Uint8Array<ArrayBuffer>) => void) => Promise<void>;
}

/** Moves files and text between the app and other apps. */
export interface DocumentExchange {
    /** Returns null when the user cancels. `extension`, such as `.ics`, narrows the choice where possible. */
    pickDocument: (extension: string) => Promise<PickedDocument | null>;
    /** Opens the share sheet on a phone, and downloads the file on the desktop. */
    exportDocument: (document: OutgoingDocument) => Promise<void>;
    /** Opens the share sheet. Null where there is none. */
    shareText: ((text: string) => Promise<void>) | null;
    copyText: (text: string) => Promise<void>;
}
