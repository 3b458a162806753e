import { deflateSync, strToU8, Zip, type ZipInputFile } from 'fflate';

import { calculateCrc32 } from './calculateCrc32';

export const zipMethods = { stored: 0, deflated: 8 };

type Bytes = Uint8Array<ArrayBuffer>;

export interface ZipWriter {
    addFile: (path: string, bytes: Bytes, method: keyof typeof zipMethods) => void;
    addText: (path: string, text: string) => void;
    endArchive: () => void;
}

/** Passes each entry to `writeChunk` as it is added, and keeps only its name and size. */
export function createZipWriter(writeChunk: (chunk: Bytes) => void): ZipWriter {
    const zip = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }
        writeChunk(chunk);
    });

    // fflate's ZipDeflate would keep a compressor's buffers alive for every entry until the archive ends.
    const addFile: ZipWriter['addFile'] = (filename, bytes, method) => {
        const entry: ZipInputFile = {
            filename,
            size: bytes.length,
            crc: calculateCrc32(bytes),
            compression: zipMethods[method]
        };
        zip.add(entry);
        entry.ondata?.(null, method === 'deflated' ? deflateSync(bytes, { level: 1 }) : bytes, true);
    };

    return { addFile, addText: (path, text) => addFile(path, strToU8(text), 'deflated'), endArchive: () => zip.end() };
}
