export interface PickedPhoto {
    /** Decodes and resizes the photo. Call it for one photo at a time, to bound memory. */
    readJpeg: () => Promise<Uint8Array<ArrayBuffer>>;
}

/** Both functions return an empty list when the user cancels. */
export interface PhotoPicker {
    /** The system's picker needs no permission. */
    pickFromLibrary: () => Promise<PickedPhoto[]>;
    /** Null where there is no camera interface. */
    takePhoto: (() => Promise<PickedPhoto[] | 'denied'>) | null;
}
