/** The app's media files. A key is a uuid plus `.json`, `.png` or `.jpg`, and its content never changes. */
export interface FileStore {
    /** Resolves once the whole file is stored; a partial file is never visible under `key`. */
    writeFile: (key: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
    /** Returns null when the file is not on this device. */
    readFile: (key: string) => Promise<Uint8Array<ArrayBuffer> | null>;
    /** Returns a URI that expo-image can display, or null when the file is not on this device. */
    getFileUri: (key: string) => Promise<string | null>;
    deleteFile: (key: string) => Promise<void>;
    listKeys: () => Promise<string[]>;
}
